import { poolLabel } from '@scorer/core/rules/pools';
import { useDialog } from '../../hooks/useDialog';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Segments } from '../ui/Segments';

const MOST_TABS = 3;

function PoolTabs({ pools, pool, onChoose }) {
  const options = pools.map((each) => ({ value: each.id, label: poolLabel(each) }));
  return <Segments tabs label="Ranking by pool" value={pool.id} onChange={onChoose} options={options} />;
}

function PoolDialog({ pools, pool, onChoose, onClose }) {
  function chooseAndClose(poolId) {
    onChoose(poolId);
    onClose();
  }
  return (
    <Dialog title="Show the ranking of" onClose={onClose}>
      <PoolTabs pools={pools} pool={pool} onChoose={chooseAndClose} />
    </Dialog>
  );
}

/** Tabs for a few pools. More would push the ranking off the screen, so they fold into one button. */
export function PoolChooser({ pools, pool, onChoose }) {
  const [dialog, open] = useDialog();
  if (pools.length <= MOST_TABS) return <PoolTabs pools={pools} pool={pool} onChoose={onChoose} />;
  return (
    <>
      <Button
        testID="choose-pool"
        icon="unfold"
        label={`${poolLabel(pool)} · ${pools.indexOf(pool) + 1} of ${pools.length} pools`}
        onPress={() => open(PoolDialog, { pools, pool, onChoose })}
      />
      {dialog}
    </>
  );
}
