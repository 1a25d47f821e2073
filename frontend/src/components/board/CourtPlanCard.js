import { useCallback } from 'react';
import { Platform, View } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { useSize } from '../../hooks/useSize';
import { CourtControlDialog } from '../../navigation/teacherScreens';
import { useSessionPart } from '../../stores/session.store';
import { layout, useTheme } from '../../styles/theme';
import { Card } from '../ui/Card';
import { CourtTile } from './CourtTile';
import { layOutPlan, smallestPlanHeight } from './planLayout';

/** In a browser, a changed score then lays out and paints its own tile and no more. */
const SLOT = { position: 'absolute', ...Platform.select({ web: { contain: 'strict', willChange: 'transform' } }) };

/** The courts where the teacher put them. With `fill`, the plan fits the card; otherwise the card fits the plan. */
export function CourtPlanCard({ navigation, fill }) {
  const { short } = useTheme();
  const plan = useSessionPart((state) => state.plan);
  const playing = useSessionPart((state) => state.live.length);
  const [size, onLayout] = useSize();
  const [dialog, open] = useDialog();

  const onPress = useCallback(
    ({ courtId, matchId, mine }) => {
      if (!matchId) navigation.navigate('NewMatch', { courtId });
      else if (mine) navigation.navigate('Scoring', { matchId });
      else open(CourtControlDialog, { matchId, navigation });
    },
    [navigation, open],
  );

  const { tiles, height } = size ? layOutPlan(plan, fill ? size : { width: size.width }) : { tiles: [], height: 120 };
  return (
    <Card
      title={fill && short ? null : 'Courts'}
      aside={`${playing} playing · ${plan.length - playing} free`}
      style={fill && layout.stretch}
    >
      <View
        testID="hall"
        onLayout={onLayout}
        style={fill ? [layout.stretch, { minHeight: smallestPlanHeight(plan) }] : { height }}
      >
        {tiles.map(({ court, box }) => (
          <View key={court.id} style={[SLOT, box]}>
            <CourtTile
              courtId={court.id}
              number={court.number}
              width={box.width}
              height={box.height}
              onPress={onPress}
            />
          </View>
        ))}
      </View>
      {dialog}
    </Card>
  );
}
