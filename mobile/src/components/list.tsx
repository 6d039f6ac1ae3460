import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const STAY_AT_TOP = { disabled: true };

/**
 * On the web a row's size is reported a moment late, to the handler that it had then. FlashList
 * throws if the list has shrunk past that row meanwhile, so only the current handler is told.
 */
function Cell({ onLayout, ...view }: ViewProps) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}

/** A windowed list. New rows at the top come into view, and a tap works with the keyboard open. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Cell}
      {...props}
    />
  );
}

export const rowId = (row: { id: string }) => row.id;
