import { useAction } from '../../hooks/useAction';
import { bringTabletsTo } from '../../stores/classChange.actions';
import { plural } from '../../text/format';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Asks before the teacher leaves `shared` (see `classWithTablets`), for the place that the action `prepare` gives. */
export function ClassChangeDialog({ shared, prepare, onPrepared, onClose }) {
  const { run, problem } = useAction();

  async function prepareAndBring() {
    const prepared = await prepare();
    return prepared.value ? bringTabletsTo(prepared.value) : prepared;
  }

  function leave(outcome) {
    onClose();
    onPrepared(outcome);
  }

  return (
    <Dialog
      title={`Leave ${shared.name}?`}
      message={`It has ${plural(shared.tablets, 'tablet')} connected. Scoring stops there until you open it again. Tablets that you bring along join the next class by themselves.`}
      onClose={onClose}
    >
      <Button kind="primary" label="Bring the tablets along" onPress={() => run(prepareAndBring, leave)} />
      <Button label="Go without them" onPress={() => run(prepare, leave)} />
      <Problem message={problem} />
    </Dialog>
  );
}
