import { type ReactNode, useEffect } from 'react';

import { themed, useEnvironment } from './environment';
import { Column } from './layout';
import { Hint, Text } from './Text';
import { RADIUS, SPACE } from './theme';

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
  <Column gap="xs">
    <Text variant="strong">{label}</Text>
    {children}
    {error ? <ErrorText>{error}</ErrorText> : null}
    {hint ? <Hint>{hint}</Hint> : null}
  </Column>
);

export const useFieldStyles = themed((colours) => ({
  frame: {
    minHeight: 52,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.box,
  },
  wrong: { borderColor: colours.danger },
}));
