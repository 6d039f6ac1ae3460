import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

const STAY_AT_TOP = { disabled: true };

/** A windowed list. New rows at the top come into view, and a tap works with the keyboard open. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export const rowId = (row: { id: string }) => row.id;
