import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { readLatestNotes } from '../../store/notes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { NoteRow } from './NoteRow';

const INITIAL_NOTE_COUNT = 40;

export function NotesScreen({ navigation }: RouteProps<'Notes'>) {
  const messages = useLocalization().t.notes;
  const today = useToday();
  const [limit, setLimit] = useState(INITIAL_NOTE_COUNT);
  const { data: notes, failure } = useQuery(readLatestNotes, limit);
  const addNote = () =>
    navigation.navigate('NoteEditor', { period: { startDate: today, endDate: today } });
  const emptyState = notes && (
    <EmptyState glyph={StickyNote} title={messages.empty} hint={messages.emptyHint} />
  );
  return (
    <Page
      ownScrolling
      title={messages.title}
      footer={<Button kind="main" label={messages.add} onPress={addNote} />}
    >
      <FlatList
        data={notes}
        renderItem={({ item }) => (
          <ListBox>
            <NoteRow note={item} />
          </ListBox>
        )}
        onEndReached={() => notes?.length === limit && setLimit(limit * 2)}
        ListEmptyComponent={<View style={styles.empty}>{failure ?? emptyState}</View>}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.xs },
  empty: { flexGrow: 1 },
});
