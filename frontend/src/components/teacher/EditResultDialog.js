import { LIMITS } from '@scorer/core/limits';
import { fullName } from '@scorer/core/rules/names';
import { playersOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { FIELDS_INVALID } from '../../stores/outcome';
import { currentState } from '../../stores/session.store';
import { editResult } from '../../stores/teacher.actions';
import { readNumber } from '../../text/numbers';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

export function EditResultDialog({ result, onClose }) {
  const [texts, setTexts] = useState([String(result.scoreA), String(result.scoreB)]);
  const scores = texts.map((text) => readNumber(text, { min: 0, max: LIMITS.score }));
  const run = () =>
    scores.some(({ error }) => error) ? FIELDS_INVALID : editResult(result.id, scores[0].value, scores[1].value);
  return (
    <Dialog
      title="Edit the score"
      message="All points are worked out again."
      confirm={{ label: 'Save score', run }}
      onClose={onClose}
    >
      {(submit) =>
        playersOf(currentState(), result).map((player, side) => (
          <Field
            key={player.id}
            label={fullName(player)}
            inputMode="numeric"
            selectTextOnFocus
            value={texts[side]}
            error={scores[side].error}
            onChangeText={(text) => setTexts(texts.map((old, index) => (index === side ? text : old)))}
            onSubmitEditing={submit}
          />
        ))
      }
    </Dialog>
  );
}
