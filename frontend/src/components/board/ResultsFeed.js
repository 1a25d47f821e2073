import { countedResults, isTyped, resultOf } from '@scorer/core/session/state';
import { useEffect, useReducer } from 'react';
import { View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { currentView, timeSince, useStateBetweenTaps, useView } from '../../stores/session.store';
import { layout, useTheme } from '../../styles/theme';
import { age, dotted } from '../../text/format';
import { courtLabel } from '../../text/labels';
import { Card, useCardStyles } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { ResultLine } from './ResultLine';

const AGE_REFRESH_MS = 30_000;
/** The part of a row that its score, changes, court and age take, in ems. */
const BESIDE_THE_NAMES = 16;
const LEAST_NAME_ROOM = 9;

const placeOf = (result) => (isTyped(result) ? 'Typed' : courtLabel(result.courtNumber));

export function ResultsFeed({ count }) {
  const { divided } = useCardStyles();
  const { phone, wide, scaled } = useTheme();
  const [size, onLayout] = useSize();
  const state = useStateBetweenTaps();
  const queued = useView((view) => view.queuedResults ?? 0);
  const [, refresh] = useReducer((round) => round + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, AGE_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  // A row that wraps would take its second line from the courts, where the board does not scroll.
  const nameRoom =
    wide && size ? Math.max(LEAST_NAME_ROOM, (size.width / scaled(16) - BESIDE_THE_NAMES) / 2) : Infinity;
  const latest = countedResults(state).slice(-count).reverse();
  const when = (result) =>
    queued > 0 && !resultOf(currentView().confirmed, result.id) ? 'queued' : age(timeSince(result.endedAt));
  return (
    <Card title="Latest results" gap={0.4}>
      {latest.length === 0 && <Type color="muted">No results yet. Tap a free court to play the first match.</Type>}
      <View onLayout={onLayout}>
        {latest.map((result) => (
          <Row
            key={result.id}
            testID="result-row"
            gap={phone ? 0 : 1}
            wrap={phone}
            style={[divided, { paddingVertical: 4 }]}
          >
            <ResultLine
              state={state}
              result={result}
              nameRoom={nameRoom}
              style={phone ? layout.fullWidth : layout.grow}
            />
            <Type variant="small" color="muted">
              {dotted(placeOf(result), result.isEdited && 'edited', when(result))}
            </Type>
          </Row>
        ))}
      </View>
    </Card>
  );
}
