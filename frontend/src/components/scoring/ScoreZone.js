import { fullName } from '@scorer/core/rules/names';
import { memo } from 'react';
import { useSize } from '../../hooks/useSize';
import { layout, themedStyles } from '../../styles/theme';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

const useStyles = themedStyles(({ colors, phone, scaled }) => ({
  zone: {
    flex: 1,
    minWidth: 0,
    padding: 8,
    borderRadius: 24,
    overflow: 'hidden',
    userSelect: 'none',
    touchAction: 'manipulation',
  },
  A: { backgroundColor: colors.sideA },
  B: { backgroundColor: colors.sideB },
  name: { maxWidth: '100%', fontSize: scaled(phone ? 24 : 38), lineHeight: scaled(phone ? 30 : 46) },
}));

/** One player's half of the Scoring screen. All of it is the button. */
export const ScoreZone = memo(function ScoreZone({ side, player, score, note, locked, onPoint }) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const digits = Math.max(2, String(score).length);
  const fontSize = size
    ? Math.round(Math.max(40, Math.min((size.width * 1.15) / digits, (size.height - 110) * 0.62)))
    : 80;
  return (
    <Touchable
      repeats
      testID={`score-${side.toLowerCase()}`}
      disabled={locked}
      onLayout={onLayout}
      onPress={() => onPoint(side)}
      style={[styles.zone, layout.centred, styles[side]]}
    >
      <Type variant="figure" color="onSolid" numberOfLines={1} style={styles.name}>
        {fullName(player)}
      </Type>
      <Type color="onSolid" centre numberOfLines={2}>
        {note}
      </Type>
      <Type
        variant="figure"
        color="onSolid"
        testID={`points-${side.toLowerCase()}`}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {score}
      </Type>
      <Type color="onSolid">{locked ? 'Scoring has stopped' : 'Tap to add a point'}</Type>
    </Touchable>
  );
});
