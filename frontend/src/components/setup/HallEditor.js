import { HALL } from '@scorer/core/session/courtPlan';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLoaded } from '../../hooks/useLoaded';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { dotted } from '../../text/format';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Touchable } from '../ui/Touchable';
import { CourtNumber, courtBox } from './CourtNumber';
import { loadDrawings } from './loadDrawings';

const useStyles = themedStyles(({ colors }) => ({
  hall: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outline}`,
    overflow: 'hidden',
  },
  // The outline keeps the plan usable where Skia cannot draw: before it has loaded, or without WebGL.
  handle: { flex: 1, margin: 2, borderRadius: 10, borderWidth: 2, borderColor: colors.primary },
  selected: { borderWidth: 4, borderColor: colors.caution },
}));

function CourtHandle({ court, shown, cell, selected, onSelect, onDrag, onDrop }) {
  const styles = useStyles();
  const placeOf = ({ translationX, translationY }) => ({
    x: court.x + translationX / cell,
    y: court.y + translationY / cell,
  });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onStart(() => onSelect(court.id))
    .onUpdate((event) => onDrag({ id: court.id, ...placeOf(event) }))
    .onEnd((event, completed) => completed && onDrop(court.id, placeOf(event)))
    .onFinalize(() => onDrag(null));
  const label = dotted(
    `Court ${court.number}`,
    court.rotation === 90 && 'turned',
    court.occupiedByMatchId && 'in use',
    selected && 'selected',
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={courtBox(shown, cell)}>
        <Touchable
          testID={`plan-court-${court.number}`}
          aria-label={label}
          onPress={() => onSelect(court.id)}
          style={[styles.handle, layout.centred, selected && styles.selected]}
        >
          <CourtNumber number={court.number} cell={cell} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The hall's grid, `cell` pixels a cell, with courts that can be dragged and selected. */
export function HallEditor({ courts, cell, selectedId, onSelect, onDrop }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const drawings = useLoaded(loadDrawings, 'hall drawing');
  const [dragged, setDragged] = useState(null);
  const shown = useMemo(
    () => courts.map((court) => (court.id === dragged?.id ? { ...court, ...dragged } : court)),
    [courts, dragged],
  );
  return (
    <View style={[styles.hall, { width: HALL.width * cell, height: HALL.height * cell }]}>
      <ErrorBoundary where="hall drawing" fallback={null}>
        {drawings && <drawings.HallCanvas courts={shown} cell={cell} colors={colors} />}
      </ErrorBoundary>
      {courts.map((court, index) => (
        <CourtHandle
          key={court.id}
          court={court}
          shown={shown[index]}
          cell={cell}
          selected={court.id === selectedId}
          onSelect={onSelect}
          onDrag={setDragged}
          onDrop={onDrop}
        />
      ))}
    </View>
  );
}
