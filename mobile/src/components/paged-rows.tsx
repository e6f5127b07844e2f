import { type ReactElement, useState } from 'react';

import { Button } from './button';
import { RowGroup } from './card';

const INITIAL_ROW_COUNT = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Must set the row's key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A card of rows that grows on request, for use inside a scroll view. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
