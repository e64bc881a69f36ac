import { useState } from 'react';

import type { PillBoxDay } from '../../diary/model';
import { PILL_BOX_DAY_COUNTS, sumTablets } from '../../diary/supply/pillBox';
import type { AppStore } from '../../store/state';
import {
  clearPillBox,
  type PillBox,
  type PillBoxOptions,
  readPillBox,
  savePillBoxDays,
} from '../../store/supply/pillBox';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { DayField } from '../../ui/inputs/pickerFields';
import { Box, Column, Row, Section, Spoken } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { AddCombinationButton } from './AddCombinationButton';
import { StrengthIcon } from './LabelledTablets';
import { PillBoxDayCard } from './PillBoxDayCard';
import { PillBoxMismatchList } from './PillBoxMismatches';

function Totals({ days, missingAmounts }: { days: PillBoxDay[]; missingAmounts: number[] }) {
  const { largeText, localization } = useEnvironment();
  const { t, f } = localization;
  const totals = sumTablets(days);
  if (totals?.length === 0) return <Notice message={t.pillBox.noDoses} />;
  if (!totals) {
    return (
      <Notice message={t.pillBox.noTotals}>
        {missingAmounts.map((amount) => (
          <AddCombinationButton key={amount} amount={amount} />
        ))}
      </Notice>
    );
  }
  return (
    <Section title={t.pillBox.countOut}>
      <Box>
        {totals.map((total) => (
          <Spoken key={String(total.strength)} label={f.formatSpokenTablets([total])}>
            <Row gap="m">
              {total.strength !== null && !largeText && <StrengthIcon strength={total.strength} />}
              <Text variant="title">{f.formatTablets([total])}</Text>
            </Row>
          </Spoken>
        ))}
      </Box>
    </Section>
  );
}

function Days({ days }: Pick<PillBox, 'days'>) {
  const { t, f } = useLocalization();
  const today = useToday();

  function getRemark({ dose, contents, isFilled }: PillBox['days'][number]) {
    if (contents?.amount) return isFilled ? t.pillBox.alreadyFilled : null;
    return dose ? f.formatDoseState(dose, today) : t.states.none;
  }

  return (
    <Column>
      {days.map((day) => (
        <PillBoxDayCard
          key={day.date}
          date={day.date}
          contents={day.contents}
          remark={getRemark(day)}
        />
      ))}
    </Column>
  );
}

function EmptyBoxButton() {
  const { t } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();

  async function clearBox(store: AppStore) {
    if (!(await askConfirmation({ title: t.pillBox.emptiedMessage }, t.pillBox.emptied)))
      return null;
    await clearPillBox(store);
    return t.common.saved;
  }

  return <Button label={t.pillBox.emptied} onPress={() => runAction(clearBox)} />;
}

export function PillBoxScreen({ navigation }: RouteProps<'PillBox'>) {
  const { t, f } = useLocalization();
  const today = useToday();
  const runAction = useAction();
  const [options, setOptions] = useState<PillBoxOptions>({ firstDay: null, dayCount: 7 });
  const { data, failure } = useQuery(readPillBox, options);
  if (!data) return <Page title={t.pillBox.title}>{failure}</Page>;

  const saveDays = (days: PillBoxDay[]) =>
    runAction(async (store) => {
      await savePillBoxDays(store, days);
      if (navigation.isFocused()) navigation.goBack();
      return t.common.saved;
    });

  const { mismatches, lastDay } = data.status;
  if (mismatches.length > 0) {
    const saveCorrection = () => saveDays(mismatches.map(({ planned }) => planned));
    return (
      <Page
        title={t.pillBox.open}
        footer={<Button kind="main" label={t.pillBox.corrected} onPress={saveCorrection} />}
      >
        <PillBoxMismatchList mismatches={mismatches} />
        <EmptyBoxButton />
      </Page>
    );
  }

  const days = data.days.flatMap(({ contents }) => contents ?? []);
  const footer = days.some(({ amount }) => amount > 0) && (
    <Button kind="main" label={t.pillBox.markFilled} onPress={() => saveDays(days)} />
  );
  return (
    <Page title={t.pillBox.title} footer={footer}>
      {lastDay && (
        <Notice message={t.pillBox.filledUntil(f.formatDay(lastDay, 'long'))}>
          <EmptyBoxButton />
        </Notice>
      )}
      <DayField
        label={t.common.firstDay}
        value={data.span.from}
        within={{ from: today }}
        onChange={(firstDay) => setOptions({ ...options, firstDay })}
      />
      <Choice
        bare
        label={t.common.period}
        options={PILL_BOX_DAY_COUNTS.map((value) => ({ value, label: t.pillBox.days(value) }))}
        value={options.dayCount}
        onChange={(dayCount) => setOptions({ ...options, dayCount })}
      />
      <Totals days={days} missingAmounts={data.missingAmounts} />
      {footer && <Days days={data.days} />}
    </Page>
  );
}
