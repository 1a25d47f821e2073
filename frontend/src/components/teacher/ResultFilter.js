import { talliesOf } from '@scorer/core/marks/tallies';
import { byName, fullName } from '@scorer/core/rules/names';
import { playerOf } from '@scorer/core/session/state';
import { layout } from '../../styles/theme';
import { dotted } from '../../text/format';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';

const recordLine = ({ won, lost }) => `${won} won, ${lost} lost`;

function PupilDialog({ state, onChoose, onClose }) {
  const tallies = talliesOf(state);
  const choices = [...state.players].sort(byName).map((player) => ({
    id: player.id,
    title: fullName(player),
    detail: dotted(recordLine(tallies.get(player.id)), player.removed && 'deleted'),
    testID: 'pick-player',
  }));
  function choose(id) {
    onClose();
    onChoose(id);
  }
  return (
    <Dialog roomy title="Whose results?" onClose={onClose}>
      <ChoiceGrid choices={choices} onChoose={choose} />
    </Dialog>
  );
}

/** Chooses whose results are shown: a player's id, or null for everybody's. Children stand at the end of its row. */
export function ResultFilter({ state, playerId, onChoose, open, children }) {
  const player = playerOf(state, playerId);
  return (
    <Row gap={0.6} justify="space-between">
      {player ? (
        <>
          <Button label="Show all" onPress={() => onChoose(null)} />
          <Stack gap={0} style={layout.grow}>
            <Type variant="strong" numberOfLines={1}>
              {fullName(player)}
            </Type>
            <Type variant="small" color="muted" numberOfLines={1}>
              {recordLine(talliesOf(state).get(player.id))}
            </Type>
          </Stack>
        </>
      ) : (
        <Button icon="players" label="Filter by pupil" onPress={() => open(PupilDialog, { state, onChoose })} />
      )}
      {children}
    </Row>
  );
}
