import { HALL } from '@scorer/core/session/courtPlan';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLoaded } from '../../hooks/useLoaded';
import { useSize } from '../../hooks/useSize';
import { layout, themedStyles, useTheme } from '../../styles/theme';
import { RADIUS, TARGET } from '../../styles/tokens';
import { dotted } from '../../text/format';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';
import { CourtNumber, courtBox } from './CourtNumber';
import { loadDrawings } from './loadDrawings';

/** A court's short side is two cells. */
const SMALLEST_CELL = TARGET / 2;
const COMFORTABLE_CELL = 28;

/** The cell, in pixels, with which the hall fits an area. Where courts would be hard to hit, it scrolls instead. */
function cellFor({ width, height }) {
  const byWidth = Math.max(SMALLEST_CELL, width / HALL.width);
  const byHeight = Math.max(COMFORTABLE_CELL, height / HALL.height);
  return Math.floor(Math.min(byWidth, byHeight));
}

const useStyles = themedStyles(({ colors }) => ({
  across: { flexGrow: 1, justifyContent: 'center' },
  hall: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    overflow: 'hidden',
  },
  // The outline keeps the plan usable where Skia cannot draw: before it has loaded, or without WebGL.
  outline: { flex: 1, margin: 2, borderWidth: 2, borderColor: colors.primary },
  inUse: { borderColor: colors.outline, backgroundColor: colors.navy },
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
  const inUse = Boolean(court.occupiedByMatchId);
  const label = dotted(
    `Court ${court.number}`,
    court.rotation === 90 && 'turned',
    inUse && 'in use',
    selected && 'selected',
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={courtBox(shown, cell)}>
        <Touchable
          testID={`plan-court-${court.number}`}
          aria-label={label}
          onPress={() => onSelect(court.id)}
          style={layout.fill}
        >
          <View
            style={[
              styles.outline,
              { borderRadius: cell / 6 },
              layout.centred,
              inUse && styles.inUse,
              selected && styles.selected,
            ]}
          >
            <CourtNumber number={court.number} cell={cell} />
            {inUse && (
              <Type variant="tag" color="onNavy" centre allowFontScaling={false}>
                In use
              </Type>
            )}
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The hall's grid, `cell` pixels a cell, with courts that can be dragged and selected. */
function Hall({ courts, cell, selectedId, onSelect, onDrop }) {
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

/** The hall, in whatever room its parent has left. */
export function HallEditor(props) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  return (
    <View testID="hall-area" onLayout={onLayout} style={layout.fill}>
      <ScrollView bounces={false} tabIndex={0} style={layout.fill}>
        <ScrollView bounces={false} tabIndex={0} horizontal contentContainerStyle={styles.across}>
          {size && <Hall {...props} cell={cellFor(size)} />}
        </ScrollView>
      </ScrollView>
    </View>
  );
}
