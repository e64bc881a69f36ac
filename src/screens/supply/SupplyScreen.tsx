import Grid3x2 from 'lucide-react-native/icons/grid-3x2';

import { MAX_SUPPLY_WARNING_DAYS } from '../../diary/profile';
import { listCountableStrengths } from '../../diary/supply/strengths';
import { changeSettings } from '../../store/profile';
import { readSupplySummary, type SupplySummary } from '../../store/supply/summary';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Field } from '../../ui/inputs/Field';
import { Stepper } from '../../ui/inputs/Stepper';
import { Box, ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Page } from '../forms/Page';
import { useRoutes } from '../routes';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { PillBoxNotice } from './PillBoxMismatches';
import { StrengthRow } from './StrengthRow';

function CombinationSection({ combinations }: Pick<SupplySummary, 'combinations'>) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const { strength } = useProfile();
  if (strength === null || combinations.length === 0) return null;
  return (
    <Section title={t.combinations.title}>
      <ListBox>
        {combinations.map(({ amount, parts }) => (
          <LinkRow
            key={amount}
            label={f.formatStoredMg(amount)}
            detail={parts ? f.formatTablets(parts) : t.combinations.none}
            onPress={() => navigate('Combination', { amount })}
          />
        ))}
      </ListBox>
    </Section>
  );
}

function WarningDaysField() {
  const { t } = useLocalization();
  const runAction = useAction();
  const dayCount = useProfile().supplyWarningDays;

  function getNextDayCount(direction: 1 | -1) {
    const nextCount = dayCount + direction;
    return nextCount >= 1 && nextCount <= MAX_SUPPLY_WARNING_DAYS ? nextCount : null;
  }

  const saveDayCount = (supplyWarningDays: number) =>
    runAction(async (store) => void (await changeSettings(store, { supplyWarningDays })));

  return (
    <Field label={t.supply.warning}>
      <Box style={{ padding: SPACE.s }}>
        <Stepper
          label={t.supply.warning}
          next={getNextDayCount}
          spoken={t.supply.daysAhead}
          onChange={saveDayCount}
        >
          <Text variant="heading" centred>
            {t.supply.daysAhead(dayCount)}
          </Text>
        </Stepper>
      </Box>
    </Field>
  );
}

function StockSection({ stocks }: Pick<SupplySummary, 'stocks'>) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const today = useToday();
  const stocksByStrength = new Map(stocks.map((stock) => [stock.count.strength, stock]));
  const strengths = [
    ...new Set([...listCountableStrengths(useProfile()), ...stocksByStrength.keys()]),
  ];
  if (strengths.length === 0) {
    return (
      <Notice message={t.supply.needsStrengths}>
        <Button label={t.medicine.title} onPress={() => navigate('Medicine')} />
      </Notice>
    );
  }
  return (
    <Section title={t.supply.stock}>
      <ListBox>
        {strengths.map((strength) => {
          const stock = stocksByStrength.get(strength);
          return (
            <StrengthRow
              key={String(strength)}
              strength={strength}
              detail={stock ? f.describeStock(stock, today).join('.\n') : t.supply.notCounted}
              onPress={() => navigate('Stock', { strength })}
            />
          );
        })}
      </ListBox>
    </Section>
  );
}

function PillBoxRow({ pillBox: { lastDay } }: Pick<SupplySummary, 'pillBox'>) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <ListBox>
      <LinkRow
        glyph={Grid3x2}
        label={t.pillBox.title}
        detail={lastDay && t.pillBox.filledUntil(f.formatDay(lastDay, 'long'))}
        onPress={() => navigate('PillBox')}
      />
    </ListBox>
  );
}

export function SupplyScreen() {
  const { t } = useLocalization();
  const { data, failure } = useQuery(readSupplySummary, undefined);
  return (
    <Page title={t.supply.title}>
      {failure}
      {data && (
        <>
          <PillBoxNotice mismatches={data.pillBox.mismatches} />
          <PillBoxRow pillBox={data.pillBox} />
          <CombinationSection combinations={data.combinations} />
          <StockSection stocks={data.stocks} />
          {data.stocks.length > 0 && <WarningDaysField />}
        </>
      )}
    </Page>
  );
}
