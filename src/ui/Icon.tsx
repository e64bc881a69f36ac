import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useEnvironment } from './environment';
import type { ColourName } from './theme';

export type Glyph = LucideIcon;

type Props = { glyph: Glyph; colour?: ColourName; size?: number };

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(function Icon({ glyph: Drawing, colour = 'accent', size = 24 }: Props) {
  const { colours, textScale } = useEnvironment();
  const scaled = size * Math.min(Math.max(textScale, 1), 1.25);
  return <Drawing aria-hidden color={colours[colour]} size={scaled} style={{ flexShrink: 0 }} />;
});
