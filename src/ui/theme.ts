const light = {
  ground: '#F5F8F5',
  box: '#FFFFFF',
  text: '#12211A',
  soft: '#3C4C44',
  line: '#CBD7CF',
  /** The edge of a control. */
  outline: '#6B7D74',
  accent: '#0B5138',
  onAccent: '#FFFFFF',
  accentTint: '#E1F0E8',
  attention: '#653700',
  attentionTint: '#FFF0D4',
  danger: '#8E1B12',
  tablet: '#DDE3DF',
  scrim: '#06100BA6',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ground: '#0B120F',
  box: '#151F1A',
  text: '#F1F7F3',
  soft: '#BFCEC5',
  line: '#33433A',
  outline: '#84978D',
  accent: '#8FE0B8',
  onAccent: '#052116',
  accentTint: '#163227',
  attention: '#FFD58F',
  attentionTint: '#33260E',
  danger: '#FFB4AB',
  tablet: '#4A5851',
  scrim: '#000000B8',
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 12;
export const TARGET = 48;

/** Large type grows less than body text, as it does in the phones' own apps. */
export const TYPE = {
  display: { size: 64, line: 1.2, weight: '700', mostScale: 1.15 },
  title: { size: 26, line: 1.25, weight: '700', mostScale: 1.35 },
  heading: { size: 20, line: 1.3, weight: '700', mostScale: 1.7 },
  strong: { size: 17, line: 1.35, weight: '600', mostScale: 2 },
  body: { size: 17, line: 1.35, weight: '400', mostScale: 2 },
  small: { size: 15, line: 1.3, weight: '400', mostScale: 2 },
  tab: { size: 13, line: 1.25, weight: '600', mostScale: 1 },
} as const;

/** From this text scale on, what stands side by side is stacked. */
export const LARGE_TEXT = 1.3;
