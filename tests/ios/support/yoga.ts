import type { Node, Yoga as YogaApi } from 'yoga-layout/load';

const Yoga: YogaApi = globalThis.Yoga;

const config = Yoga.Config.create();
// React Native keeps all of Yoga's old behaviour.
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(2);

type Setter = (node: Node, value) => void;

const capitalized = (word: string) => word[0].toUpperCase() + word.slice(1);
const constant = (family: string, word: string) => Yoga[`${family}_${word.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`];

const setters: Record<string, Setter> = {
  gap: (node, value) => node.setGap(Yoga.GUTTER_ALL, value),
  rowGap: (node, value) => node.setGap(Yoga.GUTTER_ROW, value),
  columnGap: (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value),
  position: (node, value) => node.setPositionType(constant('POSITION_TYPE', value)),
};

for (const name of ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'])
  setters[name] = (node, value) => node[`set${capitalized(name)}`](value);

const keywords = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
};
for (const [name, family] of Object.entries(keywords))
  setters[name] = (node, value) => node[`set${capitalized(name)}`](constant(family, value));

const logicalSides = { '': 'all', 'Inline': 'horizontal', 'Block': 'vertical', 'InlineStart': 'start', 'InlineEnd': 'end', 'BlockStart': 'top', 'BlockEnd': 'bottom' };
const plainSides = ['left', 'top', 'right', 'bottom', 'start', 'end', 'horizontal', 'vertical'].map(side => [capitalized(side), side]);
for (const [suffix, side] of [...Object.entries(logicalSides), ...plainSides]) {
  const edge = constant('EDGE', side);
  setters[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  setters[suffix in logicalSides ? `inset${suffix}` : side] = (node, value) => node.setPosition(edge, value === 'auto' ? undefined : value);
}
// These two are props of a scroll view, not edges.
delete setters.horizontal;
delete setters.vertical;

export const createYogaNode = () => Yoga.Node.create(config);

export function applyStyle(node: Node, props: object) {
  const styled = createYogaNode();
  for (const [name, value] of Object.entries(props)) {
    if (value !== null && value !== undefined)
      setters[name]?.(styled, value);
  }
  node.copyStyle(styled);
  styled.free();
}

/** There are no fonts here, so a letter has Inter's average width and an icon is square. */
export function measureText(text: string, props, fontScale: number, maxWidth: number) {
  const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const size = (props.fontSize ?? 14) * scale;
  const lineHeight = props.lineHeight ? props.lineHeight * scale : size * 1.2;
  const widths = text.split('\n').map(line => [...line].reduce((sum, letter) => sum + (/\p{Co}/u.test(letter) ? size : size * 0.55), 0));
  const room = Number.isNaN(maxWidth) ? Infinity : Math.max(maxWidth, size);
  const lines = widths.reduce((sum, width) => sum + Math.max(1, Math.ceil(width / (room + 1))), 0);
  return { width: Math.min(room, Math.max(...widths)), height: Math.min(lines, props.numberOfLines || Infinity) * lineHeight };
}
