import { fullName } from '@scorer/core/rules/names';
import { dateOf } from '@scorer/core/session/calendar';
import { clashOf, pointsIfCounted } from '@scorer/core/session/listedResults';
import { REFUSALS } from '@scorer/core/session/refusals';
import { courtOf, liveMatchOf, playersOf } from '@scorer/core/session/state';
import { useMemo } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSessionPart } from '../../stores/session.store';
import { decideListedResults } from '../../stores/teacher.actions';
import { moment, signed } from '../../text/format';
import { matchLine } from '../../text/labels';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { ResultOrigin } from './ResultOrigin';

/** The ways to count a result, each `{label, effect, clash}`. `other` is the match that it clashes with, or null. */
function waysToCount(other) {
  if (!other) return [{ label: 'Count it', effect: 'If counted' }];
  const effects =
    other.status === 'inProgress'
      ? ['Replacing ends that match, and counts this score', 'Counting both lets that match go on']
      : ['Replacing counts this one only', 'Counting both makes two matches'];
  return [
    { label: 'Replace it', effect: effects[0], clash: { matchId: other.id, isReplaced: true } },
    { label: 'Count both', effect: effects[1], clash: { matchId: other.id, isReplaced: false } },
  ];
}

function stakes(state, result, clash) {
  const { deltaA, deltaB } = pointsIfCounted(state, result, clash);
  const [a, b] = playersOf(state, result, result.unknownPlayers).map(fullName);
  return deltaA === 0 && deltaB === 0 ? 'no change in points' : `${a} ${signed(deltaA)}, ${b} ${signed(deltaB)}`;
}

function Clash({ state, other }) {
  const live = useSessionPart((current) => liveMatchOf(current, other.id));
  const where = live
    ? `now on court ${courtOf(state, live.courtId)?.number}`
    : other.endedAt && `counted ${moment(dateOf(state, other.endedAt))}`;
  return (
    <Type>
      It may be the same match as <Type variant="strong">{matchLine(state, live ?? other)}</Type>, {where}.
    </Type>
  );
}

/** A result that waits for the teacher, with what each decision would do. */
export function ListedResult({ state, result, open }) {
  const { run, problem } = useAction();
  const line = matchLine(state, result);
  const { other, ways } = useMemo(() => {
    const found = clashOf(state, result);
    return {
      other: found,
      ways: waysToCount(found).map((way) => ({ ...way, points: stakes(state, result, way.clash) })),
    };
  }, [state, result]);
  const question = {
    title: 'Dismiss this result?',
    message: `${line} will not count.`,
    confirm: { label: 'Dismiss result', kind: 'danger', run: () => decideListedResults([result], false) },
  };
  return (
    <Card testID="refused-result" gap={0.4}>
      <Type variant="strong">{line}</Type>
      <Type variant="strong" color="warning">
        {REFUSALS[result.reason]}
      </Type>
      <ResultOrigin state={state} result={result} />
      {other && <Clash state={state} other={other} />}
      {ways.map(({ label, effect, points }) => (
        <Type key={label} variant="small">
          {effect}: {points}.
        </Type>
      ))}
      <Row wrap gap={0.6} justify="flex-end">
        <Button label="Dismiss" onPress={() => open(Dialog, question)} />
        {ways.map(({ label, clash }) => (
          <Button
            key={label}
            kind={clash ? 'secondary' : 'primary'}
            label={label}
            onPress={() => run(() => decideListedResults([result], true, clash))}
          />
        ))}
      </Row>
      <Problem message={problem} />
    </Card>
  );
}
