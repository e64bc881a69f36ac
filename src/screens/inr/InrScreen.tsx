import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getLatestRangePeriod } from '../../diary/inr/targetRange';
import { formatRangePeriod } from '../../i18n/rangeFormats';
import { readLatestReadings } from '../../store/inr/readings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useEnvironment } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';
import { useQuery } from '../state/useQuery';
import { CallClinicButton } from '../visit/CallButtons';
import { ReadingRow } from './ReadingRow';

const PAGE = 40;

export function InrScreen() {
  const { localization, largeText } = useEnvironment();
  const { t } = localization;
  const { navigate } = useRoutes();
  const target = t.inr.target(formatRangePeriod(getLatestRangePeriod(useProfile()), localization));
  const [limit, setLimit] = useState(PAGE);
  const { data: readings, failure } = useQuery(readLatestReadings, limit);
  const add = (
    <Button kind="main" glyph={Plus} label={t.inr.add} onPress={() => navigate('InrEditor')} />
  );
  const empty = (
    <View style={styles.empty}>
      {readings ? (
        <EmptyState glyph={Droplet} title={t.inr.empty} hint={t.inr.emptyHint} />
      ) : (
        failure
      )}
    </View>
  );
  return (
    // With large text a floating button would cover a result.
    <Screen inTabs ownScrolling title={t.tabs.Inr} subtitle={target} footer={largeText && add}>
      <GestureHandlerRootView>
        <FlatList
          data={readings}
          renderItem={({ item, index }) => (
            <Column>
              <ReadingRow reading={item} />
              {index === 0 && <CallClinicButton inr={item} />}
            </Column>
          )}
          onEndReached={() => readings?.length === limit && setLimit(limit * 2)}
          initialNumToRender={7}
          windowSize={5}
          ListEmptyComponent={empty}
          contentContainerStyle={[styles.list, !largeText && styles.clearOfButton]}
        />
        {!largeText && <View style={styles.floating}>{add}</View>}
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.xs },
  clearOfButton: { paddingBottom: 88 },
  empty: { flexGrow: 1 },
  floating: { position: 'absolute', right: SPACE.l, bottom: SPACE.l, minWidth: 112 },
});
