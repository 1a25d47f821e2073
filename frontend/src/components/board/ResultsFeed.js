import { countedResults, resultOf } from '@scorer/core/session/state';
import { useEffect, useReducer } from 'react';
import { View } from 'react-native';
import { currentView, timeSince, useStateBetweenTaps, useView } from '../../stores/session.store';
import { layout, useTheme } from '../../styles/theme';
import { age, dotted } from '../../text/format';
import { courtLabel } from '../../text/labels';
import { Card, useCardStyles } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Type } from '../ui/Type';
import { ResultLine } from './ResultLine';

const AGE_REFRESH_MS = 30_000;

export function ResultsFeed({ count }) {
  const { divided } = useCardStyles();
  const { phone } = useTheme();
  const state = useStateBetweenTaps();
  const queued = useView((view) => view.queuedResults ?? 0);
  const [, refresh] = useReducer((round) => round + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, AGE_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  const latest = countedResults(state).slice(-count).reverse();
  const when = (result) =>
    queued > 0 && !resultOf(currentView().confirmed, result.id) ? 'queued' : age(timeSince(result.endedAt));
  return (
    <Card title="Latest results" gap={0.4}>
      {latest.length === 0 && <Type color="muted">No results yet. Tap a free court to play the first match.</Type>}
      <View>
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
              numberOfLines={phone ? 2 : 1}
              style={phone ? { width: '100%' } : layout.grow}
            />
            <Type variant="small" color="muted">
              {dotted(courtLabel(result.courtNumber), when(result))}
            </Type>
          </Row>
        ))}
      </View>
    </Card>
  );
}
