import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { measureText } from '../graphics/textLayout';
import { useEnvironment } from './environment';
import { type ColourName, SPACE, TEXT_VARIANTS } from './theme';

export type Variant = keyof typeof TEXT_VARIANTS;

type Props = Pick<TextProps, 'role' | 'aria-label' | 'aria-hidden' | 'aria-live'> & {
  children: string;
  variant?: Variant;
  colour?: ColourName;
  centred?: boolean;
  /** Takes the rest of its row. */
  fills?: boolean;
};

const FRACTION = /([⅛¼⅜½⅝¾⅞])/;

export function getTextStyle(variant: Variant, textScale: number) {
  const { size, line, weight, maxScale } = TEXT_VARIANTS[variant];
  const fontSize = size * Math.min(Math.max(textScale, 1), maxScale);
  return { fontSize, lineHeight: Math.round(fontSize * line), fontWeight: weight };
}

/** The screen's margins and a box's padding, on both sides. */
const TEXT_INSETS = 4 * SPACE.l;
/** `measureText` assumes bold type, which is wider. */
const REGULAR_WIDTH_RATIO = 0.9;
const MIN_FIT_RATIO = 0.7;

/** Returns the factor that shrinks `text` until its longest word fits on a line of `lineEms`. */
function computeFitRatio(text: string, lineEms: number) {
  const longWords = text.split(/[ \n\u00ad-]/).filter((word) => word.length > lineEms);
  const ratio = lineEms / Math.max(lineEms, ...longWords.map(measureText));
  return ratio < MIN_FIT_RATIO ? 1 : ratio;
}

/** The digits of ¼, ½ and ¾ are tiny at the size of their neighbours. */
function enlargeFractions(text: string, fontSize: number) {
  if (!FRACTION.test(text)) return text;
  return text.split(FRACTION).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={{ fontSize: fontSize * 1.33 }}>
        {part}
      </NativeText>
    ),
  );
}

export const Text = memo(function Text({
  children,
  variant = 'body',
  colour = 'text',
  centred,
  fills,
  ...rest
}: Props) {
  const { colours, textScale, width } = useEnvironment();
  const type = getTextStyle(variant, textScale);
  const emWidth = type.fontSize * (type.fontWeight === '400' ? REGULAR_WIDTH_RATIO : 1);
  const fitRatio = computeFitRatio(children, (width - TEXT_INSETS) / emWidth);
  const fontSize = type.fontSize * fitRatio;
  return (
    <NativeText
      // The scale comes from the device and is applied above, so that layouts can know it.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={{
        fontSize,
        fontWeight: type.fontWeight,
        lineHeight: Math.round(type.lineHeight * fitRatio),
        color: colours[colour],
        flexShrink: 1,
        maxWidth: '100%',
        ...(centred && { textAlign: 'center' }),
        ...(fills && { flexGrow: 1, flexBasis: 0, minWidth: 0 }),
      }}
      {...rest}
    >
      {variant === 'display' ? children : enlargeFractions(children, fontSize)}
    </NativeText>
  );
});

export const Heading = ({ children }: { children: string }) => (
  <Text variant="heading" role="heading">
    {children}
  </Text>
);

export const Hint = ({ children }: { children: string }) => <Text colour="soft">{children}</Text>;
