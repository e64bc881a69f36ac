import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { getEpochMs, MINUTE_MS } from '../../diary/time/instant';
import { createStylesHook, useEnvironment, useLocalization } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { StateMark } from '../../ui/indicators/StateMark';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useEntrance } from '../../ui/useEntrance';
import { useAppState } from '../state/store';
import { selectElapsedText, selectLastDosePlacement } from './selectors';

const TITLE_COLOURS_BY_FILL = {
  accent: 'onAccent',
  accentTint: 'accent',
  attentionTint: 'attention',
  inset: 'text',
} as const;

type BarProps = {
  title: string;
  fill: keyof typeof TITLE_COLOURS_BY_FILL;
  mark: ReactNode;
  children?: ReactNode;
};

function Bar({ title, fill, mark, children }: BarProps) {
  const styles = useStyles();
  const { colours } = useEnvironment();
  return (
    <Row gap="m" style={[styles.bar, { backgroundColor: colours[fill] }]}>
      {mark}
      <View style={styles.texts}>
        <Text variant="heading" colour={TITLE_COLOURS_BY_FILL[fill]}>
          {title}
        </Text>
        {children}
      </View>
    </Row>
  );
}

/** It keeps to one line, so that a warning does not change the size of the dose's target. */
export function PlannedLine({ hasWarning }: { hasWarning: boolean }) {
  const { t } = useLocalization();
  const { largeText } = useEnvironment();
  return (
    <Row>
      {!(hasWarning && largeText) && (
        <Text variant="small" colour={hasWarning || largeText ? 'soft' : 'onAccent'}>
          {t.states.planned}
        </Text>
      )}
      {hasWarning && (
        <>
          <Icon glyph={TriangleAlert} colour="attention" size={18} />
          <Text variant="caption" colour="attention">
            {t.today.warningBelow}
          </Text>
        </>
      )}
    </Row>
  );
}

/** With `hasWarning`, it is not filled, so that the warning leads. */
export function ConfirmBar({ hasWarning }: { hasWarning: boolean }) {
  const styles = useStyles();
  const { largeText, localization } = useEnvironment();
  return (
    <Bar
      title={localization.t.today.tapToConfirm}
      fill={hasWarning ? 'attentionTint' : 'accent'}
      mark={
        !largeText && <View style={[styles.disc, styles.ring, hasWarning && styles.warningRing]} />
      }
    >
      {!largeText && <PlannedLine hasWarning={hasWarning} />}
    </Bar>
  );
}

function TakenMark({ takenAt }: Pick<Dose, 'takenAt'>) {
  const styles = useStyles();
  const isNew = useAppState(
    ({ now }) => !!takenAt && now.epochMs - getEpochMs(takenAt) < MINUTE_MS,
  );
  const scale = useEntrance(isNew);
  return (
    <Animated.View
      testID="taken-mark"
      style={[styles.disc, styles.taken, { transform: [{ scale }] }]}
    >
      <Icon glyph={Check} colour="onAccent" />
    </Animated.View>
  );
}

/** The state of a `dose` that a tap does not confirm. */
export function StateBar({ dose, title }: { dose: Dose; title: string }) {
  const elapsedText = useAppState(
    (state) => selectLastDosePlacement(state) === 'dose' && selectElapsedText(state),
  );
  const { largeText } = useEnvironment();
  const state = getDoseState(dose, dose.date);
  const isTaken = state === 'taken';
  const mark = isTaken ? (
    <TakenMark takenAt={dose.takenAt} />
  ) : (
    <StateMark state={state} size={28} />
  );
  return (
    <Bar title={title} fill={isTaken ? 'accentTint' : 'inset'} mark={!largeText && mark}>
      {elapsedText ? (
        <Text variant="small" colour="soft">
          {elapsedText}
        </Text>
      ) : null}
    </Bar>
  );
}

const useStyles = createStylesHook((colours) => ({
  bar: {
    minHeight: 68,
    marginTop: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
  },
  texts: { flex: 1 },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  ring: { borderWidth: 2.5, borderColor: colours.onAccent },
  warningRing: { borderColor: colours.attention },
  taken: { backgroundColor: colours.accent },
}));
