// Lays views out on Yoga, the engine of React Native.
import {
  Align,
  Direction,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
  loadYoga,
} from 'yoga-layout/load';
import { setText } from './text';

const loadingYoga = loadYoga();

/** Turns `space-between` into `SpaceBetween`. */
const pascalCase = (word) => word.replace(/(?:^|-)(.)/g, (_match, letter) => letter.toUpperCase());

/** How each style that bears on layout is set on a Yoga node. */
const SETTERS = {
  alignContent: (node, value) => node.setAlignContent(Align[pascalCase(value)]),
  alignItems: (node, value) => node.setAlignItems(Align[pascalCase(value)]),
  alignSelf: (node, value) => node.setAlignSelf(Align[pascalCase(value)]),
  justifyContent: (node, value) => node.setJustifyContent(Justify[pascalCase(value)]),
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[pascalCase(value)]),
  flexWrap: (node, value) => node.setFlexWrap(value === 'nowrap' ? Wrap.NoWrap : Wrap[pascalCase(value)]),
  overflow: (node, value) => node.setOverflow(Overflow[pascalCase(value)]),
  position: (node, value) => node.setPositionType(PositionType[pascalCase(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
const SIZES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'aspectRatio'];
for (const name of ['flex', 'flexGrow', 'flexShrink', 'flexBasis', ...SIZES]) {
  const method = `set${pascalCase(name)}`;
  SETTERS[name] = (node, value) => node[method](value);
}
const SIDES = ['Top', 'Bottom', 'Left', 'Right', 'Start', 'End'];
for (const side of SIDES) SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(Edge[side], value);
for (const side of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}

function nodeOf(view, createNode) {
  const node = createNode();
  for (const [name, value] of Object.entries(view.style)) {
    if (value !== undefined && value !== null) SETTERS[name]?.(node, value);
  }
  if (view.text) {
    node.setMeasureFunc((width, widthMode, height, heightMode) => {
      const size = setText(view.text, widthMode === MeasureMode.Undefined ? Infinity : width);
      return {
        width: size.width,
        height: heightMode === MeasureMode.Undefined ? size.height : Math.min(height, size.height),
      };
    });
  }
  view.children.forEach((child, index) => node.insertChild(nodeOf(child, createNode), index));
  return node;
}

function boxOf(view, node) {
  const { left, top, width, height } = node.getComputedLayout();
  const children = view.children.map((child, index) => boxOf(child, node.getChild(index)));
  return { ...view, x: left, y: top, width, height, children };
}

/** Resolves to a tree of boxes. A box is a view with `{x, y, width, height}`, from its parent's corner. */
export async function layOut(view, { width, height }, errata) {
  const Yoga = await loadingYoga;
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(2);
  const root = nodeOf(view, () => Yoga.Node.create(config));
  root.calculateLayout(width, height, Direction.LTR);
  const box = boxOf(view, root);
  root.freeRecursive();
  config.free();
  return box;
}

/** A box and all those in it. */
export const allBoxes = (box) => [box, ...box.children.flatMap(allBoxes)];
