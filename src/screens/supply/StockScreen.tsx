import { useState } from 'react';

import type { StockEntry } from '../../diary/model';
import { parseTabletCount } from '../../diary/supply/stockEntries';
import { unwrapParsed } from '../../diary/validation';
import { readStockDetails, saveStockEntry, type StockDetails } from '../../store/supply/stock';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { TextField } from '../../ui/inputs/TextField';
import { Box, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { AddCombinationButton } from './AddCombinationButton';
import { StrengthIcon } from './LabelledTablets';
import { StockEntries } from './StockEntries';

const ENTRY_KINDS = ['refill', 'count'] as const;

function StockStatus({ details: { stock, blockingAmount } }: { details: StockDetails }) {
  const { largeText, localization } = useEnvironment();
  const today = useToday();
  if (!stock) return null;
  const { strength } = stock.count;
  return (
    <Box gap="m">
      <Row gap="m">
        {strength !== null && !largeText && <StrengthIcon strength={strength} />}
        <Column gap="xs" style={{ flex: 1 }}>
          {localization.f.describeStock(stock, today).map((line) => (
            <Text key={line} variant="heading">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
      {blockingAmount !== null && <AddCombinationButton amount={blockingAmount} />}
    </Box>
  );
}

export function StockScreen({ route }: RouteProps<'Stock'>) {
  const { strength } = route.params;
  const { t, f } = useLocalization();
  const runAction = useAction();
  const { data: details, failure } = useQuery(readStockDetails, strength);
  const [chosenKind, setChosenKind] = useState<StockEntry['kind']>();
  const [countText, setCountText] = useState('');
  const [isAfterDose, setIsAfterDose] = useState<boolean>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const leaveScreen = useLeaveGuard(countText !== '');
  const title = f.describeStrength(strength);
  if (!details) return <Page title={title}>{failure}</Page>;

  const kind = details.stock ? chosenKind : 'count';
  const parsedCount = parseTabletCount(countText, kind ?? 'count');

  const saveEntry = (kind: StockEntry['kind']) =>
    runAction(async (store) => {
      setIsSubmitted(true);
      const tabletCount = unwrapParsed(parsedCount);
      await saveStockEntry(store, { kind, strength, tabletCount, isAfterDose });
      leaveScreen();
      return t.common.saved;
    });

  return (
    <Page title={title} onSave={kind && (() => saveEntry(kind))}>
      <StockStatus details={details} />
      {details.stock && (
        <Choice
          label={t.supply.entryKind}
          options={ENTRY_KINDS.map((value) => ({ value, label: t.stockChoices[value] }))}
          value={chosenKind}
          onChange={setChosenKind}
        />
      )}
      {kind && (
        <TextField
          kind="number"
          label={t.stockFields[kind]}
          hint={kind === 'count' ? t.supply.countHint : undefined}
          error={
            isSubmitted && typeof parsedCount === 'string' ? t.validationErrors[parsedCount] : null
          }
          value={countText}
          onChange={setCountText}
        />
      )}
      {kind === 'count' && details.needsDoseTiming && (
        <Choice
          label={t.supply.timing}
          options={[
            { value: false, label: t.supply.beforeDose },
            { value: true, label: t.supply.afterDose },
          ]}
          value={isAfterDose}
          onChange={setIsAfterDose}
        />
      )}
      {details.stock && <StockEntries entries={details.entries} />}
    </Page>
  );
}
