import { LIMITS } from '@scorer/core/limits';
import { fullName } from '@scorer/core/rules/names';
import { useState } from 'react';
import { setScore } from '../../stores/match.actions';
import { themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { NumberPad } from '../ui/NumberPad';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';
import { PaneDialog } from './PaneDialog';
import { useOwnMatch } from './useOwnMatch';

const HEIGHT_WITH_PAD = 500;

const useStyles = themedStyles(({ colors }) => ({
  score: {
    flex: 1,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.infoSoft },
}));

/** A score that is not typed over stays as it is. */
export function SetScoreDialog({ matchId, players, onClose }) {
  const styles = useStyles();
  const match = useOwnMatch(matchId);
  const [side, setSide] = useState('A');
  const [typed, setTyped] = useState({ A: '', B: '' });
  const scoreOf = (one) => (typed[one] === '' ? match[`score${one}`] : Number(typed[one]));
  const confirm = { label: 'Set the score', run: () => setScore(matchId, scoreOf('A'), scoreOf('B')) };
  return (
    <PaneDialog
      title="Tap a player, then type their score"
      leastHeight={HEIGHT_WITH_PAD}
      confirm={confirm}
      onClose={onClose}
    >
      <Row align="stretch" role="radiogroup" aria-label="Whose score">
        {['A', 'B'].map((one, index) => (
          <Touchable
            key={one}
            role="radio"
            aria-checked={one === side}
            testID={`set-score-${one.toLowerCase()}`}
            onPress={() => setSide(one)}
            style={[styles.score, one === side && styles.chosen]}
          >
            <Type variant="strong" centre numberOfLines={2}>
              {fullName(players[index])}
            </Type>
            <Type variant="figure" color={typed[one] === '' ? 'muted' : 'text'}>
              {scoreOf(one)}
            </Type>
          </Touchable>
        ))}
      </Row>
      <NumberPad
        value={typed[side]}
        maxLength={String(LIMITS.score).length}
        onChange={(digits) => setTyped({ ...typed, [side]: digits })}
      />
    </PaneDialog>
  );
}
