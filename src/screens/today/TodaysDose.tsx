import Circle from 'lucide-react-native/icons/circle';
import { View } from 'react-native';

import { doseState } from '../../diary/dose';
import type { Dose } from '../../diary/model';
import { showDose, type ShownAmount } from '../../diary/shownAmount';
import { getDrawnTabletCount } from '../../diary/tabletPicture';
import { Button } from '../../ui/Button';
import { themed, useWording } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Box, Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Tablets } from '../../ui/Tablets';
import { Hint, LargeAmount, Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoutes } from '../routes';
import { useAppState, useProfile, useToday } from '../shared/store';
import { useConfirming } from '../shared/useConfirming';

function NoDose() {
  const { t } = useWording();
  const { navigate } = useRoutes();
  const date = useToday();
  return (
    <Box gap="m" style={{ padding: SPACE.l }}>
      <Text variant="heading" centred>
        {t.today.noDose}
      </Text>
      <Button
        kind="main"
        label={t.today.addDose}
        onPress={() => navigate('DoseEditor', { date })}
      />
      <Button label={t.calendar.addSchedule} onPress={() => navigate('ScheduleEditor')} />
    </Box>
  );
}

function DoseLabel({ dose, shown }: { dose: Dose; shown: ShownAmount }) {
  const styles = useStyles();
  const { t, f } = useWording();
  const { navigate } = useRoutes();
  const { tap } = useConfirming();
  const { date } = dose;
  const state = doseState(dose, date);
  const hasFigure = state !== 'skip' && !shown.outdated;
  const awaitsTap = hasFigure && state === 'planned';
  const detail = f.amountDetail(shown);
  const stateText = state === 'skip' ? t.today.skipDay : f.state(dose, date);
  const stateDetail = f.stateDetail(dose, useProfile(), date);
  const ink = awaitsTap ? 'onAccent' : 'accent';
  return (
    <Touchable
      testID="today-dose"
      label={[dose.drug, f.spokenAmount(shown), detail, stateText, stateDetail]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={awaitsTap ? t.today.tapToConfirm : undefined}
      onPress={() => (hasFigure ? tap(dose) : navigate('DoseEditor', { date }))}
      style={styles.label}
    >
      <View style={styles.amount}>
        <Hint>{shown.unit === 'tablet' ? f.medicine(dose) : dose.drug}</Hint>
        <Row wraps spread style={{ rowGap: 0 }}>
          {hasFigure ? (
            <LargeAmount figure={f.figure(shown)} unit={f.unitWord(shown)} />
          ) : (
            <Text variant={shown.outdated ? 'title' : 'display'}>{f.amount(shown)}</Text>
          )}
          {hasFigure && <Tablets count={getDrawnTabletCount(dose, shown)} />}
        </Row>
        {detail ? (
          <Text variant={shown.outdated ? 'body' : 'heading'} colour="soft">
            {detail}
          </Text>
        ) : null}
        {stateDetail ? <Text colour="attention">{stateDetail}</Text> : null}
      </View>
      <Row gap="m" style={[styles.band, awaitsTap && styles.bandAwaiting]}>
        {awaitsTap ? (
          <Icon glyph={Circle} colour={ink} size={28} />
        ) : (
          <StateMark state={state} size={28} />
        )}
        <Row wraps spread style={styles.bandWords}>
          <Text variant="heading" colour={ink}>
            {stateText}
          </Text>
          {awaitsTap && <Text colour={ink}>{t.today.tapToConfirm}</Text>}
        </Row>
      </Row>
    </Touchable>
  );
}

export function TodaysDose() {
  const profile = useProfile();
  const today = useToday();
  const dose = useAppState(({ overview }) => overview.doses.find(({ date }) => date === today));
  const shown = dose && showDose(dose, profile, today);
  return dose && shown ? <DoseLabel dose={dose} shown={shown} /> : <NoDose />;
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
