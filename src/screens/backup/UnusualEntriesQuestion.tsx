import { showQuantity } from '../../diary/amounts/shownAmount';
import type { UnusualEntries } from '../../transfer/backup/unusualEntries';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';

type Props = {
  unusual: UnusualEntries;
  removeUnusual: boolean | undefined;
  onChange: (removeUnusual: boolean) => unknown;
};

export function UnusualEntriesQuestion({ unusual, removeUnusual, onChange }: Props) {
  const { t, f } = useLocalization();
  const messages = t.restoreCheck;
  const { amounts, futureIntakes } = unusual;
  return (
    <Column gap="m">
      {amounts.length > 0 && (
        <Notice attention message={messages.highAmounts}>
          <CappedList
            items={amounts}
            row={(quantity, index) => (
              <FactRow
                key={index}
                label={f.formatDay(quantity.date, 'full')}
                value={f.formatAmount(showQuantity(quantity, quantity))}
              />
            )}
          />
        </Notice>
      )}
      {futureIntakes.length > 0 && (
        <Notice attention message={messages.futureIntakes}>
          <CappedList
            items={futureIntakes}
            row={({ date, outcome }) => (
              <FactRow key={date} label={f.formatDay(date, 'full')} value={t.states[outcome]} />
            )}
          />
        </Notice>
      )}
      <Choice
        isVertical
        label={messages.unusualQuestion}
        options={[
          { value: true, label: messages.removeUnusual },
          { value: false, label: messages.keepUnusual },
        ]}
        value={removeUnusual}
        onChange={onChange}
      />
      {removeUnusual && amounts.length > 0 && <Hint>{messages.removedAmountsHint}</Hint>}
    </Column>
  );
}
