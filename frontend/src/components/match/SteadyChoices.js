import { useState } from 'react';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { EmptyState } from '../ui/EmptyState';

const availableFirst = (choices) => [
  ...choices.filter(({ disabled }) => !disabled),
  ...choices.filter(({ disabled }) => disabled),
];

/**
 * One step's choices, with those that can be chosen first unless `keepOrder` is set. The places are settled when the
 * step opens, so that nobody moves under a finger: a newcomer goes last, and one who leaves is only disabled.
 */
export function SteadyChoices({ choices, keepOrder, onChoose }) {
  const [opening] = useState(() => (keepOrder ? choices : availableFirst(choices)));
  if (choices.length === 0) {
    return (
      <EmptyState icon="players" title="There is nothing to choose" detail="Go back a step, or ask the teacher." />
    );
  }
  const present = new Map(choices.map((choice) => [choice.id, choice]));
  const placed = new Set(opening.map(({ id }) => id));
  const gone = (choice) => ({ ...choice, disabled: true, [choice.note ? 'note' : 'detail']: 'Not available' });
  const shown = [
    ...opening.map((choice) => present.get(choice.id) ?? gone(choice)),
    ...choices.filter(({ id }) => !placed.has(id)),
  ];
  return <ChoiceGrid choices={shown} onChoose={onChoose} />;
}
