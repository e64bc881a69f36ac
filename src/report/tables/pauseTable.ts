import { toSpan } from '../../diary/time/period';
import type { ReportData } from '../../diary/trends/reportData';
import type { Localization } from '../../i18n/localization';
import type { Section } from '../sections';
import { createDatedTextTable } from './planTables';

/** The pauses that neither head page 1 nor are among the current plan's exceptions. */
export function createPauseTable(
  { endedPauses, sinceInr, sections }: ReportData,
  { t, f }: Localization,
  width: number,
): Section {
  const rows = endedPauses
    .filter((pause) => !sinceInr?.pauses.some(({ id }) => id === pause.id))
    .map((pause) => ({
      label: f.formatSpan(toSpan(pause)),
      value: f.describePause(sections.includes('comments') ? pause.reason : null),
    }));
  return createDatedTextTable([t.common.period, t.doseEditor.title], rows, {
    title: t.pause.past,
    width,
  });
}
