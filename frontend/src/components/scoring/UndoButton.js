import { fullName } from '@scorer/core/rules/names';
import { useEffect } from 'react';
import { useAction } from '../../hooks/useAction';
import { isLastPointUnknown, ownMatch, takeBackPoint, undoLastStep } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';
import { stepsTo, useTrails } from '../../stores/trails.store';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { PaneDialog } from './PaneDialog';
import { useOwnMatch } from './useOwnMatch';

function WhosePointDialog({ matchId, players, onClose }) {
  const match = useOwnMatch(matchId);
  const { run, problem } = useAction();
  const choices = ['A', 'B'].map((side, index) => ({
    id: side,
    title: fullName(players[index]),
    detail: `From ${match[`score${side}`]} to ${match[`score${side}`] - 1}`,
    testID: `take-back-${side.toLowerCase()}`,
  }));
  return (
    <PaneDialog
      title="Take back whose point?"
      message="This tablet does not know who won the last one."
      onClose={onClose}
    >
      <ChoiceGrid inDialog choices={choices} onChoose={(side) => run(() => takeBackPoint(matchId, side), onClose)} />
      <Problem message={problem} />
    </PaneDialog>
  );
}

/** `open` shows a dialog over the match. */
export function UndoButton({ matchId, players, large, open }) {
  const { run, outcome, problem } = useAction();
  const isLoveAll = useView((view) => {
    const match = ownMatch(view, matchId)?.match;
    return !match || match.scoreA + match.scoreB === 0;
  });
  const wasSetToLoveAll = useTrails((trails) => stepsTo({ id: matchId, scoreA: 0, scoreB: 0 }, trails).length > 0);
  useEffect(() => {
    if (problem) open(PaneDialog, { title: 'Nothing was undone', message: problem, closeLabel: 'OK' });
  }, [outcome, problem, open]);

  function onPress() {
    if (isLastPointUnknown(matchId)) open(WhosePointDialog, { matchId, players });
    else run(() => undoLastStep(matchId));
  }
  return <Button grow repeats large={large} label="Undo" disabled={isLoveAll && !wasSetToLoveAll} onPress={onPress} />;
}
