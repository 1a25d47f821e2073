// Turns what Jest rendered into the views that a device hands to Yoga, adding what native components do by themselves.
import { StyleSheet } from 'react-native';
import { wordsOf } from './text';

const TARGET_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

function safeAreaPadding(style, insets) {
  const padded = (side, axis) => style[`padding${side}`] ?? style[`padding${axis}`] ?? style.padding ?? 0;
  return {
    paddingTop: padded('Top', 'Vertical') + insets.top,
    paddingBottom: padded('Bottom', 'Vertical') + insets.bottom,
    paddingLeft: padded('Left', 'Horizontal') + insets.sides,
    paddingRight: padded('Right', 'Horizontal') + insets.sides,
  };
}

function styleOf({ type, props }, { width, height, insets }) {
  const style = StyleSheet.flatten(props.style) ?? {};
  switch (type) {
    case 'Modal':
      return { position: 'absolute', width, height };
    case 'RNSScreen':
      return { ...style, ...StyleSheet.absoluteFill };
    case 'RNCSafeAreaView':
      return { ...style, ...safeAreaPadding(style, insets) };
    case 'RCTScrollView':
      return {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: props.horizontal ? 'row' : 'column',
        overflow: 'scroll',
        ...style,
      };
    default:
      return style;
  }
}

function isShown({ type, props }) {
  const isDetachedTab = props.activityState === 0;
  return !isDetachedTab && type !== 'RNSScreenStackHeaderConfig' && StyleSheet.flatten(props.style)?.display !== 'none';
}

function childrenOf({ type, props, children }) {
  if (!children || type === 'Text' || type === 'RNSVGSvgView') return [];
  if (type === 'RNSScreenStack') return children.slice(-1);
  if (type !== 'RCTScrollView') return children.filter(isShown);
  // Jest's ScrollView leaves its content without a style.
  const style = [props.horizontal && { flexDirection: 'row' }, props.contentContainerStyle];
  return [{ ...children.at(-1), props: { style } }];
}

function textOf(element) {
  const { type, props } = element;
  if (type === 'Text') return { words: wordsOf(element), maxLines: props.numberOfLines || Infinity };
  if (type !== 'TextInput') return null;
  return { words: wordsOf({ props, children: [props.value || props.placeholder || ' '] }), maxLines: 1 };
}

const stringOf = (element) => (typeof element === 'string' ? element : (element.children ?? []).map(stringOf).join(''));

/**
 * A view is `{name, testID, style, text, isTarget, scrolls, isWindow, onLayout, children}`. `name` is its label or its
 * first words, `text` is null or what `setText` takes, `scrolls` is false, 'across' or 'down', and with `isWindow` it
 * stands apart from its parent.
 */
export function viewOf(element, device) {
  const { type, props } = element;
  const children = childrenOf(element).map((child) => viewOf(child, device));
  const words = type === 'Text' ? stringOf(element) : children.flatMap(({ name }) => name || []).join(' ');
  return {
    name: (props['aria-label'] ?? props.accessibilityLabel ?? words).slice(0, 50),
    testID: props.testID,
    style: styleOf(element, device),
    text: textOf(element),
    isTarget: type === 'TextInput' || TARGET_ROLES.includes(props.role),
    scrolls: type === 'RCTScrollView' && (props.horizontal ? 'across' : 'down'),
    isWindow: type === 'Modal',
    onLayout: type === 'View' ? props.onLayout : undefined,
    children,
  };
}
