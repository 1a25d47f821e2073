import { LIMITS } from '@scorer/core/limits';
import { drawRefusal } from '@scorer/core/rules/eligibility';
import { byName, fullName } from '@scorer/core/rules/names';
import { editedPlayersRefusal } from '@scorer/core/session/decide/corrections';
import { playerOf, resultOf, rosterAt } from '@scorer/core/session/state';
import { useState } from 'react';
import { FIELDS_INVALID, explain } from '../../stores/outcome';
import { useStateBetweenTaps } from '../../stores/session.store';
import { editResult } from '../../stores/teacher.actions';
import { layout } from '../../styles/theme';
import { poolLabelOf } from '../../text/labels';
import { readNumber } from '../../text/numbers';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Row, Stack } from '../ui/Stack';

const replaced = (list, place, value) => list.map((old, index) => (index === place ? value : old));

/** Everybody who was in the class at the time, by today's name, with the pool that they were in then. */
const choicesFrom = (state, roster) =>
  roster
    .map(({ id, poolId }) => ({ player: playerOf(state, id), poolId }))
    .sort((a, b) => byName(a.player, b.player))
    .map(({ player, poolId }) => ({
      id: player.id,
      title: fullName(player),
      detail: state.pools.length > 0 && poolLabelOf(state.pools, poolId),
      testID: 'pick-player',
    }));

function problemWith(state, result, [playerAId, playerBId], scores) {
  const [scoreA, scoreB] = scores.map(({ value }) => value);
  if (!scores.some(({ error }) => error) && drawRefusal({ scoreA, scoreB })) return 'editedDraw';
  return editedPlayersRefusal(state, result, { playerAId, playerBId });
}

export function EditResultDialog({ result, onClose }) {
  const state = useStateBetweenTaps();
  const [texts, setTexts] = useState([String(result.scoreA), String(result.scoreB)]);
  const [playerIds, setPlayerIds] = useState([result.playerAId, result.playerBId]);
  const [changingSide, setChangingSide] = useState(null);
  const roster = rosterAt(state, resultOf(state, result.id));
  const names = playerIds.map((id) => fullName(playerOf(state, id)));
  const scores = texts.map((text) => readNumber(text, { min: 0, max: LIMITS.score }));
  const problem = problemWith(state, resultOf(state, result.id), playerIds, scores);

  function save() {
    if (problem || scores.some(({ error }) => error)) return FIELDS_INVALID;
    const [[playerAId, playerBId], [scoreA, scoreB]] = [playerIds, scores.map(({ value }) => value)];
    return editResult({ matchId: result.id, playerAId, playerBId, scoreA, scoreB });
  }

  function choose(id) {
    setPlayerIds(replaced(playerIds, changingSide, id));
    setChangingSide(null);
  }

  if (changingSide !== null) {
    return (
      <Dialog
        roomy
        title={`Who played in place of ${names[changingSide]}?`}
        closeLabel="Back"
        onClose={() => setChangingSide(null)}
      >
        <ChoiceGrid inDialog choices={choicesFrom(state, roster)} onChoose={choose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Edit the result"
      message="All points are worked out again."
      confirm={{ label: 'Save score', run: save }}
      onClose={onClose}
    >
      {(submit) => (
        <>
          {names.map((name, side) => (
            <Row key={side} align="flex-end">
              <Stack style={layout.grow}>
                <Field
                  label={name}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={texts[side]}
                  error={scores[side].error}
                  onChangeText={(text) => setTexts(replaced(texts, side, text))}
                  onSubmitEditing={submit}
                />
              </Stack>
              <Button label="Change player" aria-label={`Change ${name}`} onPress={() => setChangingSide(side)} />
            </Row>
          ))}
          <Problem message={explain(problem)} />
        </>
      )}
    </Dialog>
  );
}
