import { memo } from 'react';
import { useDialog } from '../../hooks/useDialog';
import { abandonMatch, moveMatch, restartMatch } from '../../stores/match.actions';
import { useTrails } from '../../stores/memory.store';
import { useTheme } from '../../styles/theme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Stack';
import { MoveCourtDialog } from './MoveCourtDialog';

/** `rolledBack` is the match, if the host no longer has it: moving starts it again at its score. */
export const ScoringControls = memo(function ScoringControls({
  matchId,
  rolledBack,
  navigation,
  onUndo,
  onConfirming,
}) {
  const { phone } = useTheme();
  const [dialog, open] = useDialog();
  const canUndo = useTrails(({ trails }) => Boolean(trails[matchId])) && !rolledBack;

  const abandon = {
    title: 'Abandon this match?',
    message: 'Its score is discarded, and nobody wins or loses points.',
    closeLabel: 'Keep playing',
    confirm: {
      label: 'Abandon match',
      kind: 'danger',
      run: () => abandonMatch(matchId),
    },
  };
  const move = (courtId) => (rolledBack ? restartMatch(rolledBack, courtId) : moveMatch(matchId, courtId));
  return (
    <Row wrap justify="space-between">
      <Row align="stretch" style={phone && { flexGrow: 1 }}>
        <Button grow large={!phone} kind="danger" label="Abandon" onPress={() => open(Dialog, abandon)} />
        <Button grow label="Move court" onPress={() => open(MoveCourtDialog, { onChoose: move })} />
        <Button grow label="Board" onPress={() => navigation.popTo('Board')} />
      </Row>
      <Row style={{ flexGrow: 1, flexBasis: 260, maxWidth: 520 }}>
        <Button grow large repeats label="Undo" disabled={!canUndo} onPress={onUndo} />
        <Button grow large kind="primary" label="End match" onPress={() => onConfirming(true)} />
      </Row>
      {dialog}
    </Row>
  );
});
