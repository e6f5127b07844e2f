import { type ReactElement, useState } from 'react';

import { Button, RowGroup } from '../../components';

const PAGE_SIZE = 30;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Must set the row's key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A card of rows that grows on request, for use inside a scroll view. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
