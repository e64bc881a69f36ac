import Clock from 'lucide-react-native/icons/clock';

import { takenRecently } from '../../diary/intake/confirming';
import { daysBetween } from '../../diary/time/day';
import { dayOfInstant, epochOf, HOUR_MS, timeOfInstant } from '../../diary/time/instant';
import { themed, useLocalization } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useAppState, useToday } from '../state/store';

const MAX_ELAPSED_MS = 48 * HOUR_MS;

/** Answers "did I take it?", and stands out while another dose would be a double one. */
export function LastDose() {
  const styles = useStyles();
  const { t, f } = useLocalization();
  const today = useToday();
  const dose = useAppState(({ overview }) => overview.lastTaken);
  const recent = useAppState(({ overview, now }) => takenRecently(overview.lastTaken, now.epochMs));
  // After a flight, the day and time alone do not tell how long ago it was.
  const elapsedText = useAppState(({ overview: { lastTaken }, now }) => {
    const elapsedMs = lastTaken?.takenAt ? now.epochMs - epochOf(lastTaken.takenAt) : Infinity;
    return elapsedMs >= 0 && elapsedMs <= MAX_ELAPSED_MS ? f.elapsed(elapsedMs) : null;
  });

  function formatTime() {
    if (!dose) return t.today.noneYet;
    if (!dose.takenAt) return f.day(dose.date, 'full');
    const daysAgo = daysBetween(dayOfInstant(dose.takenAt), today);
    const nearDay = [t.today.todayAt, t.today.yesterdayAt][daysAgo];
    return nearDay?.(f.time(timeOfInstant(dose.takenAt))) ?? f.instant(dose.takenAt, 'full');
  }

  const variant = recent ? 'strong' : 'body';
  const colour = recent ? 'attention' : 'soft';
  return (
    <Row style={recent ? styles.recent : styles.quiet}>
      {recent && <Icon glyph={Clock} colour={colour} size={20} />}
      <Row wraps style={styles.texts}>
        <Text variant={variant} colour={colour}>
          {t.common.labelled(t.today.lastDose, formatTime())}
        </Text>
        {elapsedText ? (
          <Text variant={variant} colour={colour}>
            {elapsedText}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

const useStyles = themed((colours) => ({
  texts: { flex: 1, rowGap: 0 },
  quiet: { paddingHorizontal: SPACE.xs },
  recent: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: colours.attentionTint,
  },
}));
