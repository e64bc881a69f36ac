import Circle from 'lucide-react-native/icons/circle';
import { View } from 'react-native';

import { showDose, type ShownAmount } from '../../diary/amounts/shownAmount';
import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { findShownCombination } from '../../diary/supply/dayTablets';
import { getTabletColour } from '../../diary/supply/strengths';
import { getDrawnTabletCount } from '../../graphics/tabletShapes';
import { Button } from '../../ui/Button';
import { themed, useEnvironment, useLocalization } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Box, Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Tablets } from '../../ui/Tablets';
import { Hint, Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useConfirming } from '../intake/useConfirming';
import { useRoutes } from '../routes';
import { useAppState, useProfile, useToday } from '../state/store';
import { CombinationView } from '../supply/LabelledTablets';
import { useTabletContext } from '../supply/useTabletContext';

function NoDose() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const date = useToday();
  return (
    <Box gap="m" style={{ padding: SPACE.l }}>
      <Text variant="heading" centred>
        {t.today.noDose}
      </Text>
      <Button
        kind="main"
        label={t.calendar.addSchedule}
        onPress={() => navigate('ScheduleEditor')}
      />
      <Button label={t.today.addDose} onPress={() => navigate('DoseEditor', { date })} />
    </Box>
  );
}

type DoseProps = { dose: Dose; shown: ShownAmount };

function LargeAmount({ dose, shown }: DoseProps) {
  const { f } = useLocalization();
  const { width, largeText } = useEnvironment();
  const colour = getTabletColour(useProfile(), dose.strength);
  if (shown.outdated || shown.value === 0) {
    return <Text variant={shown.outdated ? 'title' : 'display'}>{f.amount(shown)}</Text>;
  }
  return (
    <Row wraps spread style={{ rowGap: 0 }}>
      <Row wraps style={{ gap: 0, alignItems: 'baseline' }}>
        <Text variant="display">{f.figure(shown)}</Text>
        <Text variant="title">{` ${f.unitWord(shown)}`}</Text>
      </Row>
      <Tablets
        count={getDrawnTabletCount(dose, shown)}
        colour={colour}
        zoom={width < 360 && !largeText ? 0.75 : 1}
      />
    </Row>
  );
}

function DoseCard({ dose, shown }: DoseProps) {
  const styles = useStyles();
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  const { navigate } = useRoutes();
  const { tap } = useConfirming();
  const { date } = dose;
  const state = getDoseState(dose, date);
  const isConfirmable = state !== 'skip' && !shown.outdated;
  const isPending = isConfirmable && state === 'planned';
  const amountDetail = f.amountDetail(shown);
  const profile = useProfile();
  const stateText = state === 'skip' ? f.describeSkipDay(profile.drug) : f.state(dose, date);
  const stateDetail = f.stateDetail(dose, profile, date);
  const combination = findShownCombination(dose, useTabletContext());
  const spokenTablets = combination && f.formatSpokenTablets(combination);
  const tablets = combination && <CombinationView parts={combination} />;
  const showsTabletsLast = largeText && !isPending;
  const isDifferent = dose.takenAmount !== null;
  const skipReason = state === 'skip' && dose.note;
  const stateColour = isPending ? 'onAccent' : 'accent';
  const medicineLine = <Hint>{shown.unit === 'tablet' ? f.medicine(dose) : dose.drug}</Hint>;
  return (
    <Touchable
      testID="today-dose"
      label={[
        dose.drug,
        f.spokenAmount(shown),
        spokenTablets,
        amountDetail,
        stateText,
        stateDetail,
        skipReason,
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={isPending ? t.today.tapToConfirm : undefined}
      onPress={() => (isConfirmable ? tap(dose) : navigate('DoseEditor', { date }))}
      style={styles.label}
    >
      <View style={styles.amount}>
        {!largeText && medicineLine}
        {isDifferent && <Text colour="attention">{t.states.differentAmount}</Text>}
        <LargeAmount dose={dose} shown={shown} />
        {!showsTabletsLast && tablets}
        {amountDetail ? (
          <Text variant={shown.outdated ? 'body' : 'heading'} colour="soft">
            {amountDetail}
          </Text>
        ) : null}
        {isDifferent && (
          <Hint>{t.common.labelled(t.states.planned, f.describePlannedAmount(dose, profile))}</Hint>
        )}
        {skipReason ? <Hint>{skipReason}</Hint> : null}
      </View>
      <Row gap="m" style={[styles.band, isPending && styles.bandAwaiting]}>
        {isPending ? (
          <Icon glyph={Circle} colour={stateColour} size={28} />
        ) : (
          <StateMark state={state} size={28} />
        )}
        <Row wraps spread style={styles.bandWords}>
          <Text variant="heading" colour={stateColour}>
            {stateText}
          </Text>
          {isPending && <Text colour={stateColour}>{t.today.tapToConfirm}</Text>}
        </Row>
      </Row>
      {/* With large text these come last, so that the state is visible without scrolling. */}
      {largeText && (
        <View style={styles.amount}>
          {showsTabletsLast && tablets}
          {medicineLine}
        </View>
      )}
    </Touchable>
  );
}

export function TodaysDose() {
  const profile = useProfile();
  const today = useToday();
  const dose = useAppState(({ overview }) => overview.doses.find(({ date }) => date === today));
  const shown = dose && showDose(dose, profile, today);
  return dose && shown ? <DoseCard dose={dose} shown={shown} /> : <NoDose />;
}

const useStyles = themed((colours) => ({
  label: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colours.accent,
    backgroundColor: colours.box,
  },
  amount: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  band: {
    minHeight: 64,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    backgroundColor: colours.accentTint,
  },
  bandAwaiting: { backgroundColor: colours.accent },
  bandWords: { flex: 1, rowGap: 0 },
}));
