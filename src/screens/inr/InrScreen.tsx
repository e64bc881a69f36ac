import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getLatestRangePeriod, getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import type { WeekTotal } from '../../diary/trends/weekTotal';
import { formatRangePeriod } from '../../i18n/formats/rangeFormats';
import { formatWeekTotal } from '../../i18n/formats/totalFormats';
import { readLatestReadings } from '../../store/inr/readings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useEnvironment } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { useAppState, useProfile } from '../state/store';
import { useQuery } from '../state/useQuery';
import { CallClinicButton } from '../visit/CallButtons';
import { ReadingRow } from './ReadingRow';
import { SinceInrLink } from './SinceInrLink';

const INITIAL_READING_COUNT = 40;

const getYear = (reading?: Reading) => reading?.date.slice(0, 4) ?? '';

export function InrScreen() {
  const { localization, largeText } = useEnvironment();
  const { t } = localization;
  const { navigate } = useRoutes();
  const profile = useProfile();
  const target = t.inr.target(formatRangePeriod(getLatestRangePeriod(profile), localization));
  const outOfRangeReading = useAppState(({ overview }) => overview.lastReadings).findLast(
    (reading) => getReadingPosition(reading, profile) !== 'in',
  );
  const hasCallButton = (reading?: Reading) =>
    !!profile.clinicPhone && reading !== undefined && reading.id === outOfRangeReading?.id;
  const formatDoseText = (total: WeekTotal) =>
    total.emptyDayCount < DAYS_PER_WEEK
      ? t.common.labelled(
          t.readingDetails.weekBefore,
          formatWeekTotal(total, profile, localization),
        )
      : undefined;
  const [limit, setLimit] = useState(INITIAL_READING_COUNT);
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
    // With large text a floating button would cover a result, and the target scrolls with the list.
    <Screen
      inTabs
      ownScrolling
      title={t.tabs.Inr}
      subtitle={largeText ? undefined : target}
      footer={largeText && add}
    >
      <GestureHandlerRootView>
        <FlatList
          data={readings}
          keyExtractor={({ reading }) => reading.id}
          ListHeaderComponent={
            <Column>
              {largeText && (
                <Text variant="small" colour="soft">
                  {target}
                </Text>
              )}
              <SinceInrLink />
            </Column>
          }
          renderItem={({ item: { reading, weekTotal }, index }) => {
            const year = getYear(reading);
            const previousReading = readings?.[index - 1]?.reading;
            const startsYear = year !== getYear(previousReading);
            return (
              <>
                {startsYear && (
                  <View style={styles.year}>
                    <Heading>{year}</Heading>
                  </View>
                )}
                <ReadingRow
                  reading={reading}
                  doseText={formatDoseText(weekTotal)}
                  isFirst={startsYear || hasCallButton(previousReading)}
                  isLast={
                    year !== getYear(readings?.[index + 1]?.reading) || hasCallButton(reading)
                  }
                />
                {hasCallButton(reading) && (
                  <View style={styles.call}>
                    <CallClinicButton inr={reading} />
                  </View>
                )}
              </>
            );
          }}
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
  list: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.xs },
  year: { paddingTop: SPACE.l, paddingBottom: SPACE.s },
  call: { paddingVertical: SPACE.s },
  clearOfButton: { paddingBottom: 88 },
  empty: { flexGrow: 1 },
  floating: { position: 'absolute', right: SPACE.l, bottom: SPACE.l, minWidth: 112 },
});
