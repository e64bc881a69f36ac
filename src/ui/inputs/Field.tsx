import { type ReactNode, useEffect } from 'react';

import { createStylesHook, useEnvironment } from '../environment';
import { Column } from '../layout';
import { Hint, Text } from '../Text';
import { RADIUS, SPACE } from '../theme';

export type FieldProps = { label: string; hint?: string; error?: string | null };

export function ErrorText({ children }: { children: string }) {
  const { announce } = useEnvironment().device;
  useEffect(() => announce(children), [announce, children]);
  return (
    <Text variant="strong" colour="danger">
      {children}
    </Text>
  );
}

export const Field = ({ label, hint, error, children }: FieldProps & { children: ReactNode }) => (
  <Column style={{ gap: 6 }}>
    <Text variant="strong">{label}</Text>
    {children}
    {error ? <ErrorText>{error}</ErrorText> : null}
    {hint ? <Hint>{hint}</Hint> : null}
  </Column>
);

/** Unlike a wider border, an outline does not move the text. */
const RING = { outlineWidth: 1.5, outlineStyle: 'solid' } as const;

export const useFieldStyles = createStylesHook((colours) => ({
  frame: {
    minHeight: 52,
    paddingHorizontal: SPACE.l - 1,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.box,
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, ...RING },
  invalid: { borderColor: colours.danger, outlineColor: colours.danger, ...RING },
}));
