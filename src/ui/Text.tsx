import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useEnvironment } from './environment';
import { type ColourName, TYPE } from './theme';

export type Variant = keyof typeof TYPE;

type Props = Pick<TextProps, 'role' | 'aria-label' | 'aria-hidden' | 'aria-live'> & {
  children: string;
  variant?: Variant;
  colour?: ColourName;
  centred?: boolean;
  /** Takes the rest of its row. */
  fills?: boolean;
};

const FRACTION = /([⅛¼⅜½⅝¾⅞])/;

export function typeStyle(variant: Variant, textScale: number) {
  const { size, line, weight, mostScale } = TYPE[variant];
  const fontSize = size * Math.min(Math.max(textScale, 1), mostScale);
  return { fontSize, lineHeight: Math.round(fontSize * line), fontWeight: weight };
}

/** The digits of ¼, ½ and ¾ are tiny at the size of their neighbours. */
function withLargerFractions(text: string, fontSize: number) {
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
  const { colours, textScale } = useEnvironment();
  const type = typeStyle(variant, textScale);
  return (
    <NativeText
      // The scale comes from the device and is applied above, so that layouts can know it.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={{
        ...type,
        color: colours[colour],
        flexShrink: 1,
        maxWidth: '100%',
        ...(centred && { textAlign: 'center' }),
        ...(fills && { flexGrow: 1, flexBasis: 0, minWidth: 0 }),
      }}
      {...rest}
    >
      {variant === 'display' ? children : withLargerFractions(children, type.fontSize)}
    </NativeText>
  );
});

export const Heading = ({ children }: { children: string }) => (
  <Text variant="heading" role="heading">
    {children}
  </Text>
);

export const Hint = ({ children }: { children: string }) => <Text colour="soft">{children}</Text>;
