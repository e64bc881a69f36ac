import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Printer from 'lucide-react-native/icons/printer';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Target from 'lucide-react-native/icons/target';

import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { getLimits } from '../../diary/amounts/limits';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';
import { FilesSection } from './FilesSection';
import { SettingsSection } from './SettingsSection';

export function MoreScreen() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const profile = useProfile();
  const highest = f.formatMeasure({
    value: getLimits(profile, profile).highest / AMOUNT_SCALE,
    unit: profile.unit,
  });
  return (
    <Screen inTabs title={t.tabs.More}>
      <Section title={t.more.doses}>
        <ListBox hasIcons>
          <LinkRow glyph={ClipboardList} label={t.plan.title} onPress={() => navigate('Plan')} />
          <LinkRow glyph={CirclePause} label={t.pause.title} onPress={() => navigate('Pause')} />
          <LinkRow
            glyph={Bell}
            label={t.reminders.title}
            detail={profile.reminderEnabled ? f.formatTime(profile.reminderTime) : t.reminders.off}
            onPress={() => navigate('Reminders')}
          />
          <LinkRow
            glyph={CalendarCheck}
            label={t.unconfirmed.title}
            onPress={() => navigate('Unconfirmed')}
          />
        </ListBox>
      </Section>
      <Section title={t.more.checks}>
        <ListBox hasIcons>
          <LinkRow
            glyph={FileText}
            label={t.reportBuilder.title}
            onPress={() => navigate('Report')}
          />
          <LinkRow glyph={StickyNote} label={t.notes.title} onPress={() => navigate('Notes')} />
          <LinkRow
            glyph={Target}
            label={t.range.title}
            detail={f.formatRange(profile)}
            onPress={() => navigate('TargetRange')}
          />
        </ListBox>
      </Section>
      <Section title={t.more.tablets}>
        <ListBox hasIcons>
          <LinkRow
            glyph={Pill}
            label={t.medicine.title}
            detail={f.formatMedicine(profile)}
            onPress={() => navigate('Medicine')}
          />
          <LinkRow glyph={Package} label={t.supply.title} onPress={() => navigate('Supply')} />
          <LinkRow
            glyph={Gauge}
            label={t.limit.title}
            detail={highest}
            onPress={() => navigate('HighestDose')}
          />
        </ListBox>
      </Section>
      <Section title={t.more.documents}>
        <ListBox hasIcons>
          <LinkRow
            glyph={Printer}
            label={t.doseSheet.title}
            onPress={() => navigate('DoseSheet')}
          />
          <LinkRow glyph={IdCard} label={t.alertCard.title} onPress={() => navigate('AlertCard')} />
        </ListBox>
      </Section>
      <FilesSection />
      <SettingsSection />
      <Hint>{t.common.disclaimer}</Hint>
    </Screen>
  );
}
