import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import { memo } from 'react';
import { Platform, View } from 'react-native';

import { createStylesHook, useLocalization } from '../ui/environment';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CAPSULE_RADIUS, SPACE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { Tabs } from './routes';

const GLYPHS = {
  Today: Pill,
  Calendar: CalendarDays,
  Inr: Droplet,
  Chart: ChartLine,
  More: Ellipsis,
};

type TabProps = Pick<BottomTabBarProps, 'navigation'> & { name: keyof Tabs; selected: boolean };

const Tab = memo(function Tab({ name, selected, navigation }: TabProps) {
  const styles = useStyles();
  const label = useLocalization().t.tabs[name];
  return (
    <Touchable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon glyph={GLYPHS[name]} colour={selected ? 'accent' : 'soft'} size={23} />
      </View>
      <Text variant="tab" colour={selected ? 'accent' : 'soft'}>
        {label}
      </Text>
    </Touchable>
  );
});

/** The stock bar gives each tab a fifth of the width, which cuts the longer labels off. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          name={name as keyof Tabs}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.box,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    width: 56,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: CAPSULE_RADIUS,
  },
  selected: { backgroundColor: colours.accentTint },
}));
