import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';

import type { Plan } from '../../diary/plan/plan';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useProfile } from '../state/store';
import { PATTERN_KINDS, type PatternKind } from './formState';

/** An empty form of one kind, or a copy of an existing plan. */
export type EntryMethod = PatternKind | 'copy';

const GLYPHS = { daily: Equal, weekly: CalendarRange, dated: CalendarDays, cycle: Repeat };

type Props = { planToCopy: Plan | undefined; onChoose: (method: EntryMethod) => void };

export function MethodPage({ planToCopy, onChoose }: Props) {
  const { t, f } = useLocalization();
  const messages = t.scheduleEntry;
  const profile = useProfile();
  return (
    <Page title={t.scheduleEditor.title}>
      {planToCopy && (
        <ListBox>
          <LinkRow
            glyph={Pencil}
            label={messages.copyPlan}
            detail={f.describePlan(planToCopy, profile).join('\n')}
            onPress={() => onChoose('copy')}
          />
        </ListBox>
      )}
      <Section title={planToCopy ? messages.orNewPlan : messages.question}>
        <ListBox hasIcons>
          {PATTERN_KINDS.map((kind) => (
            <LinkRow
              key={kind}
              glyph={GLYPHS[kind]}
              label={messages.kinds[kind]}
              detail={messages.kindHints[kind]}
              onPress={() => onChoose(kind)}
            />
          ))}
        </ListBox>
      </Section>
    </Page>
  );
}
