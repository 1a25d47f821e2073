import { LIMITS } from '@scorer/core/limits';
import { fullName } from '@scorer/core/rules/names';
import { GENERAL_POOL, poolLabel } from '@scorer/core/rules/pools';
import { playersByName } from '@scorer/core/session/state';
import { View } from 'react-native';
import { DraggedChip, usePoolDragging } from '../../components/setup/poolDragging';
import { PoolCard } from '../../components/setup/PoolCard';
import { Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ChoiceGrid } from '../../components/ui/ChoiceGrid';
import { Dialog } from '../../components/ui/Dialog';
import { Scroller } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { Type } from '../../components/ui/Type';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { done } from '../../stores/outcome';
import { useStateBetweenTaps } from '../../stores/session.store';
import { addPool, changePlayer } from '../../stores/roster.actions';
import { layout } from '../../styles/theme';

function MovePlayerDialog({ player, pools, onMove, onClose }) {
  const choices = pools.map((pool) => ({ id: pool.id, title: poolLabel(pool), disabled: pool.id === player.poolId }));
  function choose(poolId) {
    onMove(player, poolId);
    onClose();
  }
  return (
    <Dialog title={`Move ${fullName(player)} to`} onClose={onClose}>
      <ChoiceGrid inDialog choices={choices} onChoose={choose} />
    </Dialog>
  );
}

export function PoolsTab() {
  const state = useStateBetweenTaps();
  const [dialog, open] = useDialog();
  const { run, problem } = useAction();
  const move = (player, poolId) => run(() => (poolId === player.poolId ? done() : changePlayer(player.id, { poolId })));
  const dragging = usePoolDragging(move);
  const pools = [...state.pools, GENERAL_POOL];
  const players = playersByName(state);
  return (
    <View ref={dragging.rootRef} collapsable={false} style={layout.fill}>
      <Stack grow>
        <Row>
          <Button
            icon="add"
            label="Add pool"
            disabled={state.pools.length >= LIMITS.pools}
            onPress={() => run(addPool)}
          />
          <Type variant="small" color="muted" style={layout.grow}>
            Players meet only others in their pool. To move a name, hold and drag it, or tap it.
          </Type>
        </Row>
        <Problem message={problem} />
        <Scroller {...dragging.listProps}>
          <Row wrap align="stretch">
            {pools.map((pool) => (
              <PoolCard
                key={String(pool.id)}
                pool={pool}
                players={players.filter(({ poolId }) => poolId === pool.id)}
                dragging={dragging}
                open={open}
                onTap={(player) => open(MovePlayerDialog, { player, pools, onMove: move })}
              />
            ))}
          </Row>
        </Scroller>
      </Stack>
      <DraggedChip dragging={dragging} />
      {dialog}
    </View>
  );
}
