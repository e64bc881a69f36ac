import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { useLocalization } from './environment';
import { ListBox } from './layout';

const INITIAL_ROW_COUNT = 14;
const PAGE_ROW_COUNT = 100;

type Props<Item> = { items: readonly Item[]; row: (item: Item, index: number) => ReactNode };

/** Renders `items` a page at a time, because there may be thousands. */
export function CappedList<Item>({ items, row }: Props<Item>) {
  const { t } = useLocalization();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - visibleCount;
  return (
    <ListBox>
      {items.slice(0, visibleCount).map(row)}
      {hiddenCount > 0 && (
        <Button
          kind="plain"
          label={t.common.showMore(hiddenCount)}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListBox>
  );
}
