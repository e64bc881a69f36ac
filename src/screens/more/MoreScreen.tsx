import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Pill from 'lucide-react-native/icons/pill';
import Target from 'lucide-react-native/icons/target';

import { WHOLE } from '../../diary/amount';
import { limitsFor } from '../../diary/limits';
import { useWording } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useRoutes } from '../routes';
import { useProfile } from '../shared/store';
import { DataSection } from './DataSection';

export function MoreScreen() {
  const { t, f } = useWording();
  const { navigate } = useRoutes();
  const profile = useProfile();
  const highest = f.measure({
    value: limitsFor(profile, profile).highest / WHOLE,
    unit: profile.unit,
  });
  return (
    <Screen inTabs title={t.tabs.More}>
      <Section title={t.more.treatment}>
        <ListBox>
          <LinkRow glyph={ClipboardList} label={t.plan.title} onPress={() => navigate('Plan')} />
          <LinkRow
            glyph={CalendarCheck}
            label={t.unconfirmed.title}
            onPress={() => navigate('Unconfirmed')}
          />
        </ListBox>
      </Section>
      <Section title={t.more.documents}>
        <ListBox>
          <LinkRow
            glyph={FileText}
            label={t.reportBuilder.title}
            onPress={() => navigate('Report')}
          />
        </ListBox>
      </Section>
      <Section title={t.more.settings}>
        <ListBox>
          <LinkRow
            glyph={Pill}
            label={t.medicine.title}
            detail={f.medicine(profile)}
            onPress={() => navigate('Medicine')}
          />
          <LinkRow
            glyph={Target}
            label={t.range.title}
            detail={f.range(profile)}
            onPress={() => navigate('TargetRange')}
          />
          <LinkRow
            glyph={Bell}
            label={t.reminders.title}
            detail={profile.reminderEnabled ? f.time(profile.reminderTime) : t.reminders.off}
            onPress={() => navigate('Reminders')}
          />
          <LinkRow
            glyph={Gauge}
            label={t.limit.title}
            detail={highest}
            onPress={() => navigate('HighestDose')}
          />
        </ListBox>
      </Section>
      <DataSection />
      <Hint>{t.common.disclaimer}</Hint>
    </Screen>
  );
}
