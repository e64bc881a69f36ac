import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { Dimensions, StyleSheet, useColorScheme, View } from 'react-native';

import type { Device } from '../device';
import type { Wording } from '../i18n/wording';
import { type Colours, LARGE_TEXT, PALETTES } from './theme';

type Given = { device: Device; wording: Wording; textScale: number };

type Environment = Given & {
  scheme: keyof typeof PALETTES;
  colours: Colours;
  largeText: boolean;
  /** Of the app, which may be narrower than the window. */
  width: number;
};

const Context = createContext<Environment | null>(null);

export function EnvironmentProvider({ children, ...given }: Given & { children: ReactNode }) {
  const { device, wording, textScale } = given;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [width, setWidth] = useState(() => Dimensions.get('window').width);
  const environment = useMemo((): Environment => {
    const largeText = textScale >= LARGE_TEXT;
    return { device, wording, textScale, scheme, colours: PALETTES[scheme], largeText, width };
  }, [device, wording, textScale, scheme, width]);
  return (
    <View
      style={{ flex: 1, backgroundColor: environment.colours.ground }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Context value={environment}>{children}</Context>
    </View>
  );
}

export function useEnvironment(): Environment {
  const environment = use(Context);
  if (!environment) throw new Error('No EnvironmentProvider is above this component');
  return environment;
}

export const useWording = (): Wording => useEnvironment().wording;

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Makes a hook that gives these styles in the current colours. */
export function themed<const Sheet extends Styles>(styles: (colours: Colours) => Sheet) {
  const sheets = {
    light: StyleSheet.create(styles(PALETTES.light)),
    dark: StyleSheet.create(styles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useEnvironment().scheme];
  };
}
