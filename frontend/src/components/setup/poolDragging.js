import { fullName } from '@scorer/core/rules/names';
import { useEffect, useRef, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Pill } from '../ui/Pill';
import { blockScrolling } from './scrollBlocking';

/** A browser sends a click after a drag, and that must not count as a tap. */
const CLICK_AFTER_DRAG_MS = 200;
const LONG_PRESS_MS = 300;
const DRAG_DISTANCE = 8;
/** A name held within `margin` of the list's top or bottom, or beyond, scrolls it by `step` pixels at a time. */
const EDGE = { margin: 16, step: 12, everyMs: 30 };
const NO_BOX = { x: 0, y: 0, width: 0, height: 0 };

const inside = ({ x, y }, box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

const measure = (view, onBox) => view?.measureInWindow((x, y, width, height) => onBox({ x, y, width, height }));

/** What changes during a drag without a redraw. Boxes and the finger are in the window's coordinates. */
const newDrag = () => ({
  finger: null,
  root: NO_BOX,
  list: NO_BOX,
  boxByPoolId: new Map(),
  scrolled: 0,
  scrolledWhenMeasured: 0,
  last: { playerId: null, endedAt: 0 },
});

/** The id of the pool that shows under the finger, which is null for General, or undefined. */
function poolUnderFinger({ finger, list, boxByPoolId, scrolled, scrolledWhenMeasured }) {
  if (!finger || !inside(finger, list)) return undefined;
  const point = { x: finger.x, y: finger.y + scrolled - scrolledWhenMeasured };
  return [...boxByPoolId].find(([, box]) => inside(point, box))?.[0];
}

function edgeStep({ finger, list }) {
  if (!finger) return 0;
  if (finger.y < list.y + EDGE.margin) return -EDGE.step;
  return finger.y > list.y + list.height - EDGE.margin ? EDGE.step : 0;
}

/**
 * Dragging a player onto a pool's card. A finger starts sideways, or any way after a long press, which leaves a swipe
 * up or down to scrolling. A mouse starts any way at once. `listProps` go to the cards' ScrollView.
 */
export function usePoolDragging(onDrop) {
  const rootRef = useRef(null);
  const listRef = useRef(null);
  const [cards] = useState(() => new Map());
  const [drag] = useState(newDrag);
  const position = useSharedValue({ x: 0, y: 0 });
  const [player, setPlayer] = useState(null);
  const [overId, setOverId] = useState();
  const [byMouse, setByMouse] = useState(false);

  useEffect(() => blockScrolling(rootRef.current, () => drag.finger !== null), [drag]);

  useEffect(() => {
    if (!player) return undefined;
    const timer = setInterval(() => {
      const step = edgeStep(drag);
      if (step !== 0) listRef.current.scrollTo({ y: Math.max(0, drag.scrolled + step), animated: false });
    }, EDGE.everyMs);
    return () => clearInterval(timer);
  }, [player, drag]);

  function onScroll({ nativeEvent }) {
    drag.scrolled = nativeEvent.contentOffset.y;
    setOverId(poolUnderFinger(drag));
  }

  function prepare({ pointerType }) {
    setByMouse(pointerType === PointerType.MOUSE);
    drag.scrolledWhenMeasured = drag.scrolled;
    drag.boxByPoolId.clear();
    measure(rootRef.current, (box) => (drag.root = box));
    measure(listRef.current, (box) => (drag.list = box));
    for (const [poolId, card] of cards) measure(card, (box) => drag.boxByPoolId.set(poolId, box));
  }

  function follow({ absoluteX: x, absoluteY: y }) {
    drag.finger = { x, y };
    position.value = { x: x - drag.root.x - 40, y: y - drag.root.y - 44 };
    setOverId(poolUnderFinger(drag));
  }

  const panOf = (dragged) =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart((event) => {
        setPlayer(dragged);
        follow(event);
      })
      .onUpdate(follow)
      .onEnd((event, completed) => {
        follow(event);
        const poolId = poolUnderFinger(drag);
        drag.finger = null;
        drag.last = { playerId: dragged.id, endedAt: Date.now() };
        setPlayer(null);
        setOverId(undefined);
        if (completed && poolId !== undefined) onDrop(dragged, poolId);
      });

  // It takes two gestures, because one that waits for a long press fails as soon as the finger moves.
  function gestureFor(dragged) {
    const atOnce = panOf(dragged).onBegin(prepare).activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE]);
    if (byMouse) atOnce.activeOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE]);
    return Gesture.Race(atOnce, panOf(dragged).activateAfterLongPress(LONG_PRESS_MS));
  }

  return {
    ...{ rootRef, position, player, overId, gestureFor },
    listProps: { ref: listRef, onScroll, scrollEventThrottle: 16 },
    cardRef: (poolId) => (card) => void cards.set(poolId, card),
    justDragged: ({ id }) => id === drag.last.playerId && Date.now() - drag.last.endedAt < CLICK_AFTER_DRAG_MS,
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
