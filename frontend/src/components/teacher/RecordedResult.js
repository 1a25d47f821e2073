import { useAction } from '../../hooks/useAction';
import { deleteResult, restoreResult } from '../../stores/teacher.actions';
import { matchLine } from '../../text/labels';
import { ResultLine } from '../board/ResultLine';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { EditResultDialog } from './EditResultDialog';
import { ResultOrigin } from './ResultOrigin';

const WORDS = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };

function CountedResult({ state, result, open }) {
  const question = {
    title: 'Delete this result?',
    message: `${matchLine(state, result)}. All points are worked out again. You can restore it here.`,
    confirm: { label: 'Delete result', kind: 'danger', run: () => deleteResult(result.id) },
  };
  return (
    <Card testID="counted-result">
      <Row wrap gap={0.6}>
        <Stack gap={0.2} style={WORDS}>
          <ResultLine state={state} result={result} />
          <ResultOrigin state={state} result={result} />
        </Stack>
        <Button label="Edit" onPress={() => open(EditResultDialog, { result })} />
        <Button kind="danger" label="Delete" onPress={() => open(Dialog, question)} />
      </Row>
    </Card>
  );
}

function DeletedResult({ state, result }) {
  const { run, problem } = useAction();
  return (
    <Card testID="deleted-result">
      <Row wrap gap={0.6}>
        <Stack gap={0.2} style={WORDS}>
          <Type color="muted">Deleted: {matchLine(state, result)}</Type>
          <ResultOrigin state={state} result={result} />
        </Stack>
        <Button label="Restore" onPress={() => run(() => restoreResult(result.id))} />
      </Row>
      <Problem message={problem} />
    </Card>
  );
}

/** A result of the history. A deleted one keeps its place. */
export const RecordedResult = (props) =>
  props.result.status === 'deleted' ? <DeletedResult {...props} /> : <CountedResult {...props} />;
