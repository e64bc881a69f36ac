import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { useLocalization } from './environment';
import { ListBox } from './layout';

const AT_FIRST = 14;
const EACH_TIME = 100;

type Props<Item> = { items: readonly Item[]; row: (item: Item, index: number) => ReactNode };

/** Renders `items` a page at a time, because there may be thousands. */
export function CappedList<Item>({ items, row }: Props<Item>) {
  const { t } = useLocalization();
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = items.length - shown;
  return (
    <ListBox>
      {items.slice(0, shown).map(row)}
      {hidden > 0 && (
        <Button
          kind="plain"
          label={t.common.showMore(hidden)}
          onPress={() => setShown(shown + EACH_TIME)}
        />
      )}
    </ListBox>
  );
}
