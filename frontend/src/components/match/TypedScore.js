import { LIMITS } from '@scorer/core/limits';
import { fullName } from '@scorer/core/rules/names';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { submitTypedResult, unforeseenProblem, useTypedForecast } from '../../stores/results.actions';
import { layout, themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { signed } from '../../text/format';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { NumberPad } from '../ui/NumberPad';
import { Scroller } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';
import { ResultNotes, canSubmit } from './ResultNotes';

const digitsOf = (number) => String(number).length;

const useStyles = themedStyles(({ colors, phone }) => ({
  boxes: { flexGrow: 3, flexShrink: 1, flexBasis: 400 },
  pad: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
  box: { flex: 1, padding: 6, borderRadius: RADIUS.card, borderWidth: 2, backgroundColor: colors.surface },
  A: { borderColor: colors.sideA },
  B: { borderColor: colors.sideB },
  activeA: { backgroundColor: colors.sideA },
  activeB: { backgroundColor: colors.sideB },
  score: { fontSize: phone ? 44 : 88, lineHeight: phone ? 52 : 104 },
}));

function ScoreBox({ side, player, digits, delta, active, onPress }) {
  const styles = useStyles();
  const color = active ? 'onSolid' : 'text';
  const hint = active ? 'Type the score' : 'Tap to type';
  return (
    <Touchable
      testID={`typed-score-${side.toLowerCase()}`}
      role="radio"
      aria-checked={active}
      onPress={onPress}
      style={[styles.box, layout.centred, styles[side], active && styles[`active${side}`]]}
    >
      <Type variant="strong" color={color} centre>
        {fullName(player)}
      </Type>
      <Type variant="figure" color={color} style={styles.score} maxFontSizeMultiplier={1}>
        {digits || '–'}
      </Type>
      <Type variant={delta === null ? 'body' : 'strong'} color={color} numberOfLines={1}>
        {delta === null ? hint : `${signed(delta)} points`}
      </Type>
    </Touchable>
  );
}

/** The last step of Enter a result. `scores` holds the digits typed so far, by player id. */
export function TypedScore({ session, players, bonuses, scores, onScores, onSubmitted }) {
  const styles = useStyles();
  const [active, setActive] = useState(0);
  const [hasMovedOn, setHasMovedOn] = useState(false);
  // A second press can arrive before the screen has gone.
  const submitted = useRef(false);
  const { run, outcome } = useAction();
  const digits = players.map(({ id }) => scores[id] ?? '');
  const [scoreA, scoreB] = digits.map(Number);
  const choices = { playerAId: players[0].id, playerBId: players[1].id, scoreA, scoreB, ...bonuses };
  const forecast = useTypedForecast(digits.includes('') ? null : choices);

  /** A first score of the usual length moves on to the second, once: a longer one can be finished by tapping it. */
  function type(typed) {
    const score = typed && String(Number(typed));
    onScores({ ...scores, [players[active].id]: score });
    const isFull = score === '0' || score.length >= Math.max(2, digitsOf(session.winningScore));
    if (active === 0 && isFull && !hasMovedOn && digits[1] === '') {
      setActive(1);
      setHasMovedOn(true);
    }
  }

  function submit() {
    if (submitted.current) return;
    run(
      () => submitTypedResult(choices),
      () => {
        submitted.current = true;
        onSubmitted();
      },
    );
  }

  return (
    <>
      <Scroller>
        <Row wrap align="stretch">
          <Row align="stretch" role="radiogroup" aria-label="Whose score to type" style={styles.boxes}>
            {['A', 'B'].map((side, index) => (
              <ScoreBox
                key={side}
                side={side}
                player={players[index]}
                digits={digits[index]}
                delta={forecast?.[`delta${side}`] ?? null}
                active={index === active}
                onPress={() => setActive(index)}
              />
            ))}
          </Row>
          <View style={styles.pad}>
            <NumberPad value={digits[active]} maxLength={digitsOf(LIMITS.score)} onChange={type} />
          </View>
        </Row>
      </Scroller>
      {forecast && <ResultNotes isTyped forecast={forecast} scores={choices} winningScore={session.winningScore} />}
      <Problem message={unforeseenProblem(outcome)} />
      <Button kind="primary" large label="Submit" disabled={!forecast || !canSubmit(forecast)} onPress={submit} />
    </>
  );
}
