import * as yoga from 'yoga-layout/load';

const { Align, Display, Edge, FlexDirection, Gutter, Justify, Overflow, PositionType, Wrap } = yoga;

const toPascalCase = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

function getEnumValue(enumeration, keyword) {
  const value = enumeration[keyword === 'nowrap' ? 'NoWrap' : toPascalCase(keyword)];
  if (value === undefined) throw new Error(`Yoga has no value for the style keyword "${keyword}"`);
  return value;
}

/** A setter for each style property that React Native passes to Yoga. */
const SETTERS = {
  position: (node, keyword) => node.setPositionType(getEnumValue(PositionType, keyword)),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};

for (const property of [
  ...['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight', 'aspectRatio'],
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis'],
]) {
  const method = `set${toPascalCase(property)}`;
  SETTERS[property] = (node, value) => node[method](value);
}

for (const [property, enumeration] of Object.entries({
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
})) {
  const method = `set${toPascalCase(property)}`;
  SETTERS[property] = (node, keyword) => node[method](getEnumValue(enumeration, keyword));
}

const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];

for (const suffix of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = Edge[suffix || 'All'];
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
}

for (const side of ['', ...SIDES]) {
  const edge = Edge[side || 'All'];
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}

/** Ignores the properties of `style` that only affect painting. */
export function applyStyle(node, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) SETTERS[property]?.(node, value);
  }
}
