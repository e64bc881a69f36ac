import { weekOf } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Box, ListBox, Section, Spoken } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { DayCell, DayLine, useDayStyles, useDayViews } from '../calendar/days';
import { useAppState, useToday } from '../state/store';

export function WeekStrip() {
  const styles = useDayStyles();
  const { t, f } = useLocalization();
  const entries = useAppState(({ overview: { doses, notes, readings } }) => ({
    doses,
    notes,
    readings,
  }));
  const week = weekOf(useToday(), f.firstWeekday);
  const { days, fitsCells } = useDayViews(week, entries, 2 * (SPACE.l + SPACE.xs));
  if (days.every(({ dose }) => !dose)) return null;
  const items = days.map((view) => (
    <Spoken
      key={view.day}
      label={view.spoken}
      style={[fitsCells ? styles.cell : styles.line, view.isToday && styles.today]}
    >
      {fitsCells ? (
        <DayCell view={view} heading={f.shortWeekday(view.day)} />
      ) : (
        <DayLine view={view} />
      )}
    </Spoken>
  ));
  return fitsCells ? (
    <Box
      role="group"
      aria-label={t.today.thisWeek}
      style={{ flexDirection: 'row', gap: 0, padding: SPACE.xs }}
    >
      {items}
    </Box>
  ) : (
    <Section title={t.today.thisWeek}>
      <ListBox>{items}</ListBox>
    </Section>
  );
}
