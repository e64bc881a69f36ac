import { memo } from 'react';
import { View } from 'react-native';

import { showDose, type ShownAmount } from '../../diary/amounts/shownAmount';
import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { findShownCombination } from '../../diary/supply/dayTablets';
import { getTabletColour } from '../../diary/supply/strengths';
import { getDrawnTabletCount } from '../../graphics/tabletShapes';
import { Button } from '../../ui/Button';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Tablets } from '../../ui/indicators/Tablets';
import { Column, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useConfirming } from '../intake/useConfirming';
import { useRoutes } from '../routes';
import { useAppState, useProfile, useToday } from '../state/store';
import { CombinationView } from '../supply/LabelledTablets';
import { useTabletContext } from '../supply/useTabletContext';
import { ConfirmBar, PlannedLine, StateBar } from './DoseStatusBar';
import { selectTodaysDose } from './selectors';

const MAX_SHORT_UNIT_LENGTH = 7;

function NoDose() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const date = useToday();
  return (
    <Column gap="m" style={{ padding: SPACE.l }}>
      <Text variant="heading" centred>
        {t.today.noDose}
      </Text>
      <Button
        kind="main"
        label={t.calendar.addSchedule}
        onPress={() => navigate('ScheduleEditor')}
      />
      <Button label={t.today.addDose} onPress={() => navigate('DoseEditor', { date })} />
    </Column>
  );
}

type DoseProps = { dose: Dose; shown: ShownAmount };

function LargeAmount({ dose, shown }: DoseProps) {
  const { f } = useLocalization();
  const { width, largeText } = useEnvironment();
  const colour = getTabletColour(useProfile(), dose.strength);
  const detail = f.formatAmountDetail(shown);
  if (shown.outdated || shown.value === 0) {
    return (
      <>
        <Text variant={shown.outdated ? 'title' : 'display'}>{f.formatAmount(shown)}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </>
    );
  }
  const tablets = (
    <Tablets
      count={getDrawnTabletCount(dose, shown)}
      colour={colour}
      zoom={width < 360 && !largeText ? 0.75 : 1}
    />
  );
  const figure = f.formatFigure(shown);
  const unitWord = f.formatUnit(shown);
  // After a long unit such as "comprimidos", the drawing would take a line of its own.
  const drawsBesideFigure = !largeText && unitWord.length <= MAX_SHORT_UNIT_LENGTH;
  return (
    <>
      <Row wraps spread style={{ rowGap: 0 }}>
        <Row wraps style={{ rowGap: 0, alignItems: 'baseline' }}>
          <Text variant="display">{figure}</Text>
          <Text variant="title">{unitWord}</Text>
        </Row>
        {drawsBesideFigure && tablets}
      </Row>
      <Row wraps spread style={{ rowGap: 0 }}>
        {detail ? (
          <Text variant="heading" colour="soft">
            {detail}
          </Text>
        ) : null}
        {!drawsBesideFigure && tablets}
      </Row>
    </>
  );
}

function DoseButton({ dose, shown, hasWarning }: DoseProps & { hasWarning: boolean }) {
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  const { navigate } = useRoutes();
  const { tapDose } = useConfirming();
  const profile = useProfile();
  const { date } = dose;
  const state = getDoseState(dose, date);
  const isConfirmable = state !== 'skip' && !shown.outdated;
  const isPending = isConfirmable && state === 'planned';
  const stateText =
    state === 'skip' ? f.describeSkipDay(profile.drug) : f.formatDoseState(dose, date);
  const combination = findShownCombination(dose, useTabletContext());
  const tablets = combination && <CombinationView parts={combination} />;
  const showsTabletsLast = largeText && !isPending;
  const isDifferent = dose.takenAmount !== null;
  const plannedLine = isDifferent && (
    <Hint>{t.common.labelled(t.states.planned, f.describePlannedAmount(dose, profile))}</Hint>
  );
  const skipReason = state === 'skip' && dose.note;
  const medicineLine = <Hint>{shown.unit === 'tablet' ? f.formatMedicine(dose) : dose.drug}</Hint>;
  const spokenParts = [
    dose.drug,
    f.formatSpokenAmount(shown),
    combination && f.formatSpokenTablets(combination),
    f.formatAmountDetail(shown),
    stateText,
    f.formatStateDetail(dose, profile, date),
    skipReason,
    isPending && hasWarning && t.today.warningBelow,
  ];
  return (
    <Touchable
      testID="today-dose"
      label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint={isPending ? t.today.tapToConfirm : undefined}
      onPress={() => (isConfirmable ? tapDose(dose) : navigate('DoseEditor', { date }))}
      style={{ gap: 2, padding: SPACE.l }}
    >
      {!largeText && medicineLine}
      {isDifferent && <Text colour="attention">{t.states.differentAmount}</Text>}
      <LargeAmount dose={dose} shown={shown} />
      {isPending && largeText && <PlannedLine hasWarning={hasWarning} />}
      {!showsTabletsLast && tablets}
      {!largeText && plannedLine}
      {skipReason ? <Hint>{skipReason}</Hint> : null}
      {isPending ? (
        <ConfirmBar hasWarning={hasWarning} />
      ) : (
        <StateBar dose={dose} title={stateText} />
      )}
      {/* With large text these come last, so that the state is visible without scrolling. */}
      {largeText && (
        <View style={{ marginTop: SPACE.s }}>
          {showsTabletsLast && tablets}
          {plannedLine}
          {medicineLine}
        </View>
      )}
    </Touchable>
  );
}

export const TodaysDose = memo(function TodaysDose({ hasWarning }: { hasWarning: boolean }) {
  const profile = useProfile();
  const dose = useAppState(selectTodaysDose);
  const shown = dose && showDose(dose, profile, dose.date);
  return dose && shown ? (
    <DoseButton dose={dose} shown={shown} hasWarning={hasWarning} />
  ) : (
    <NoDose />
  );
});
