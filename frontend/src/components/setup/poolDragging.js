import { fullName } from '@scorer/core/rules/names';
import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Pill } from '../ui/Pill';

/** A browser sends a click after a drag, and that must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 200;

const inside = ({ absoluteX: x, absoluteY: y }, box) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

/** Dragging a player onto a pool's card. It starts sideways, which leaves up and down to scrolling. */
export function usePoolDragging(onDrop) {
  const rootRef = useRef(null);
  const cards = useRef(new Map()).current;
  const drag = useRef({ boxes: new Map(), root: { x: 0, y: 0 }, endedAt: 0, playerId: null }).current;
  const position = useSharedValue({ x: 0, y: 0 });
  const [player, setPlayer] = useState(null);
  const [overId, setOverId] = useState();
  const poolUnder = (point) => [...drag.boxes].find(([, box]) => inside(point, box))?.[0];

  function follow(point) {
    position.value = { x: point.absoluteX - drag.root.x - 40, y: point.absoluteY - drag.root.y - 44 };
    setOverId(poolUnder(point));
  }

  function measure() {
    drag.boxes.clear();
    rootRef.current.measureInWindow((x, y) => (drag.root = { x, y }));
    for (const [id, card] of cards)
      card?.measureInWindow((x, y, width, height) => drag.boxes.set(id, { x, y, width, height }));
  }

  const gestureFor = (dragged) =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .onBegin(measure)
      .onStart((point) => {
        setPlayer(dragged);
        follow(point);
      })
      .onUpdate(follow)
      .onEnd((point, completed) => {
        Object.assign(drag, { endedAt: Date.now(), playerId: dragged.id });
        setPlayer(null);
        setOverId(undefined);
        if (completed && poolUnder(point) !== undefined) onDrop(dragged, poolUnder(point));
      });

  return {
    ...{ rootRef, position, player, overId, gestureFor },
    cardRef: (poolId) => (card) => void cards.set(poolId, card),
    justDragged: ({ id }) => id === drag.playerId && Date.now() - drag.endedAt < CLICK_AFTER_DRAG_MS,
  };
}

/** The name that follows the finger. */
export function DraggedChip({ dragging: { player, position } }) {
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: position.value.x }, { translateY: position.value.y }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, left: 0, pointerEvents: 'none' }, placed]}>
      {player && <Pill large label={fullName(player)} />}
    </Animated.View>
  );
}
