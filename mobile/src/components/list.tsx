import { FlashList, type FlashListProps } from '@shopify/flash-list';

const STAY_AT_TOP = { disabled: true };

/** A windowed list. New rows at the top come into view, and a tap works with the keyboard open. */
export function List<Row>(props: FlashListProps<Row>) {
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export const rowId = (row: { id: string }) => row.id;
