import type { StockEntry } from '../../diary/model';
import { deleteStockEntry } from '../../store/supply/stock';
import { CappedList } from '../../ui/CappedList';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { useAction } from '../state/useAction';

/** `entries` are in the order in which they were made. */
export function StockEntries({ entries }: { entries: StockEntry[] }) {
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();

  const describeEntry = ({ kind, tabletCount }: StockEntry) =>
    t.common.labelled(t.stockEntries[kind], f.formatTabletCount(tabletCount));

  const deleteEntry = (entry: StockEntry) =>
    runAction(async (store) => {
      const message =
        entry.kind === 'count'
          ? t.supply.deleteCountMessage
          : f.formatInstant(entry.createdAt, 'date');
      if (!(await askConfirmation({ title: describeEntry(entry), message }, t.common.delete)))
        return null;
      await deleteStockEntry(store, entry);
      return t.common.saved;
    });

  return (
    <Section title={t.supply.entries}>
      <CappedList
        items={[...entries].reverse()}
        row={(entry) => (
          <LinkRow
            key={entry.id}
            label={describeEntry(entry)}
            detail={f.formatInstant(entry.createdAt, 'date')}
            onPress={() => deleteEntry(entry)}
          />
        )}
      />
      <Hint>{t.supply.entriesHint}</Hint>
    </Section>
  );
}
