import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';

import type { PauseEntry } from '../../diary/plan/pause';
import { readPauses } from '../../store/plan/pause';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useRoutes } from '../routes';
import { useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { PauseForm } from './PauseForm';

function PauseSection({ title, entries }: { title: string; entries: PauseEntry[] }) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <CappedList
        items={entries}
        row={(entry) => (
          <LinkRow
            key={entry.id ?? entry.from}
            label={f.formatSpan(entry)}
            detail={entry.id === null ? t.pause.skipRun : entry.reason}
            onPress={() => navigate('PauseEditor', { entry })}
          />
        )}
      />
    </Section>
  );
}

function PauseList({ entries }: { entries: PauseEntry[] }) {
  const { pause: messages } = useLocalization().t;
  const { navigate } = useRoutes();
  const today = useToday();
  // With nothing to list, the screen opens on the form.
  const [showsForm] = useState(entries.length === 0);
  if (showsForm) return <PauseForm />;
  return (
    <Page
      title={messages.title}
      footer={<Button kind="main" label={messages.add} onPress={() => navigate('PauseEditor')} />}
    >
      {entries.length === 0 && <EmptyState glyph={CirclePause} title={messages.empty} />}
      <PauseSection title={messages.upcoming} entries={entries.filter(({ to }) => to >= today)} />
      <PauseSection
        title={messages.past}
        entries={entries.filter(({ to }) => to < today).reverse()}
      />
    </Page>
  );
}

export function PauseScreen() {
  const { t } = useLocalization();
  const { data: entries, failure } = useQuery(readPauses, undefined);
  return entries ? <PauseList entries={entries} /> : <Page title={t.pause.title}>{failure}</Page>;
}
