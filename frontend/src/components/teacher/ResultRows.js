import { dateOf } from '@scorer/core/session/calendar';
import { pointsIfCounted } from '@scorer/core/session/listedResults';
import { REFUSALS } from '@scorer/core/session/refusals';
import { resultOf } from '@scorer/core/session/state';
import { useMemo } from 'react';
import { useAction } from '../../hooks/useAction';
import { decideListedResults, deleteResult } from '../../stores/teacher.actions';
import { dotted, duration, moment, signed } from '../../text/format';
import { courtLabel, matchLine, tabletName } from '../../text/labels';
import { ResultLine } from '../board/ResultLine';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { EditResultDialog } from './EditResultDialog';

/** No real rally is this quick, so the score was tapped in afterwards, or made up. */
const QUICKEST_POINT_MS = 2000;
const WORDS = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };

function Origin({ state, result }) {
  const took = result.endedAt - result.startedAt;
  return (
    <Row wrap gap={0.5}>
      <Type variant="small" color="muted">
        {dotted(
          courtLabel(result.courtNumber),
          moment(dateOf(state, result.endedAt)),
          tabletName(state, result.deviceId),
          `took ${duration(took)}`,
        )}
      </Type>
      {took < (result.scoreA + result.scoreB) * QUICKEST_POINT_MS && <Pill tone="warning" label="Very quick" />}
    </Row>
  );
}

export function CountedResult({ state, result, open }) {
  const question = {
    title: 'Delete this result?',
    message: `${matchLine(state, result)}. All points are worked out again.`,
    confirm: { label: 'Delete result', kind: 'danger', run: () => deleteResult(result.id) },
  };
  return (
    <Card testID="counted-result">
      <Row wrap gap={0.6}>
        <Stack gap={0.2} style={WORDS}>
          <ResultLine state={state} result={result} />
          <Origin state={state} result={result} />
        </Stack>
        <Button label="Edit" onPress={() => open(EditResultDialog, { result })} />
        <Button kind="danger" label="Delete" onPress={() => open(Dialog, question)} />
      </Row>
    </Card>
  );
}

export function RefusedResult({ state, result, open }) {
  const { run, problem } = useAction();
  const line = matchLine(state, result);
  const { deltaA, deltaB } = useMemo(() => pointsIfCounted(state, result), [state, result]);
  const standing = resultOf(state, result.id);
  const decide = (counted) => decideListedResults([result], counted);
  const question = {
    title: 'Dismiss this result?',
    message: `${line} will not count.`,
    confirm: { label: 'Dismiss result', kind: 'danger', run: () => decide(false) },
  };
  return (
    <Card testID="refused-result">
      <Row wrap gap={0.6}>
        <Stack gap={0.2} style={WORDS}>
          <Type variant="strong">{line}</Type>
          <Type variant="strong" color="warning">
            {REFUSALS[result.reason]}
          </Type>
          <Type variant="small">
            Worth {signed(deltaA)} and {signed(deltaB)} if counted.
          </Type>
          {standing?.status === 'submitted' && (
            <Type variant="small">Counting it replaces {matchLine(state, standing)}.</Type>
          )}
          <Origin state={state} result={result} />
        </Stack>
        <Button label="Dismiss" onPress={() => open(Dialog, question)} />
        <Button kind="primary" label="Count it" onPress={() => run(() => decide(true))} />
      </Row>
      <Problem message={problem} />
    </Card>
  );
}
