import { memo } from 'react';
import { useAction } from '../../hooks/useAction';
import { useBriefly } from '../../hooks/useBriefly';
import { useSize } from '../../hooks/useSize';
import { ownMatch, scorePoint } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';
import { layout, themedStyles } from '../../styles/theme';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';
import { LINE, zoneSizes } from './zoneSizes';

const UNMEASURED = { width: 320, height: 260 };

const useStyles = themedStyles(({ colors }) => ({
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
  stopped: { backgroundColor: colors.sunken, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
}));

const font = (fontSize) => ({ maxWidth: '100%', fontSize, lineHeight: fontSize * LINE });

/** One player's half of a match. All of it is the button, and it alone follows that player's score. */
export const ScoreZone = memo(function ScoreZone({ matchId, side, name, note, isStopped }) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const score = useView((view) => ownMatch(view, matchId)?.match[`score${side}`]);
  const { run, outcome, problem } = useAction();
  const refusal = useBriefly(problem && outcome)?.message;
  const { nameSize, scoreSize, hasHint } = zoneSizes(size ?? UNMEASURED, name, score);
  const ink = isStopped ? 'text' : 'onSolid';
  return (
    <Touchable
      repeats
      testID={`score-${side.toLowerCase()}`}
      disabled={isStopped}
      onLayout={onLayout}
      onPress={() => run(() => scorePoint(matchId, side))}
      style={[styles.zone, layout.centred, isStopped ? styles.stopped : styles[side]]}
    >
      <Type variant="figure" color={ink} centre maxFontSizeMultiplier={1.1} style={font(nameSize)}>
        {name}
      </Type>
      <Type variant={refusal ? 'strong' : 'body'} color={ink} centre numberOfLines={2} aria-live="polite">
        {refusal ?? note}
      </Type>
      <Type
        variant="figure"
        color={ink}
        testID={`points-${side.toLowerCase()}`}
        allowFontScaling={false}
        style={font(scoreSize)}
      >
        {score}
      </Type>
      {hasHint && (
        <Type color={ink} centre>
          {isStopped ? 'Scoring has stopped' : 'Tap to add a point'}
        </Type>
      )}
    </Touchable>
  );
});
