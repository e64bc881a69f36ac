const light = {
  ground: '#EDF2EE',
  box: '#FFFFFF',
  /** A surface within a box. */
  inset: '#EDF2EE',
  /** A row or key under a finger. */
  pressed: '#DFE8E2',
  text: '#0F1F17',
  soft: '#3A4A42',
  line: '#D5DED8',
  /** The edge of a text field or an unticked box. */
  outline: '#6B7D74',
  accent: '#0B5138',
  onAccent: '#FFFFFF',
  accentTint: '#D3EADD',
  attention: '#653700',
  attentionTint: '#FFEBC6',
  danger: '#8A1910',
  dangerTint: '#FADFDB',
  /** For shapes, which need a contrast of 3:1, and never for text. */
  attentionMark: '#BC5A06',
  chartLimit: '#368560',
  chartDose: '#81958B',
  tablet: '#E9EEEB',
  scrim: '#06100B8C',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ground: '#090F0C',
  box: '#19241F',
  inset: '#252F2A',
  pressed: '#2D3B34',
  text: '#F1F7F3',
  soft: '#C5D3CB',
  line: '#33423A',
  outline: '#84978D',
  accent: '#8FE0B8',
  onAccent: '#052116',
  accentTint: '#1C3D2F',
  attention: '#FFD58F',
  attentionTint: '#382A10',
  danger: '#FFBFB7',
  dangerTint: '#43211D',
  attentionMark: '#F5A94B',
  chartLimit: '#54A37D',
  chartDose: '#687C72',
  tablet: '#DDE3DF',
  scrim: '#000000B8',
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
/** Of fields, keys and cells. */
export const RADIUS = 14;
/** Of boxes, lists and notices. */
export const SURFACE_RADIUS = 20;
/** Makes a control with one line of text a capsule. */
export const CAPSULE_RADIUS = 28;
export const MIN_TARGET_SIZE = 48;

/** Large type grows less than body text, as it does in the phones' own apps. */
export const TEXT_VARIANTS = {
  display: { size: 68, line: 1.15, weight: '700', maxScale: 1.1 },
  figure: { size: 38, line: 1.15, weight: '700', maxScale: 1.4 },
  largeTitle: { size: 32, line: 1.2, weight: '700', maxScale: 1.2 },
  title: { size: 26, line: 1.25, weight: '700', maxScale: 1.35 },
  heading: { size: 20, line: 1.25, weight: '700', maxScale: 1.7 },
  label: { size: 18, line: 1.28, weight: '500', maxScale: 1.9 },
  strong: { size: 17, line: 1.3, weight: '600', maxScale: 2 },
  body: { size: 17, line: 1.35, weight: '400', maxScale: 2 },
  caption: { size: 15, line: 1.3, weight: '600', maxScale: 2 },
  small: { size: 15, line: 1.3, weight: '400', maxScale: 2 },
  unit: { size: 14, line: 1.15, weight: '400', maxScale: 1 },
  tab: { size: 13, line: 1.25, weight: '600', maxScale: 1 },
} as const;

/** From this text scale on, what stands side by side is stacked. */
export const LARGE_TEXT_SCALE = 1.3;

export const MOTION_DURATION_MS = 220;
