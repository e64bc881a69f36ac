import { createContext, use } from 'react';

import { useEnvironment } from './environment';
import type { ColourName } from './theme';

/** Nothing is outlined, so a part takes a fill that differs from the background beneath it. */
const FILLS_BY_BACKGROUND = {
  ground: { surface: 'box', tinted: 'accentTint', danger: 'box' },
  inset: { surface: 'box', tinted: 'accentTint', danger: 'box' },
  box: { surface: 'inset', tinted: 'accentTint', danger: 'dangerTint' },
  tint: { surface: 'box', tinted: 'box', danger: 'box' },
} as const satisfies Record<string, Record<string, ColourName>>;

export const BackgroundContext = createContext<keyof typeof FILLS_BY_BACKGROUND>('ground');

export const useFills = () => FILLS_BY_BACKGROUND[use(BackgroundContext)];

export function useSurfaceStyle() {
  const { colours } = useEnvironment();
  return { backgroundColor: colours[useFills().surface] };
}
