import type { Order } from '@kitchen/core';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type InputModeOptions } from 'react-native';

import { SearchBox } from '@/components/bare-field';
import { List } from '@/components/list';
import { rowId, type ListHandle } from '@/components/list-props';
import { useLayout } from '@/hooks/use-layout';
import { space } from '@/theme/tokens';

import { OrderRow } from './order-row';

interface Props {
  searchLabel: string;
  inputMode: InputModeOptions;
  typed: string;
  onType: (typed: string) => void;
  filter?: ReactNode;
  orders: readonly Order[];
  selectedId: string | null;
  onOpen: (order: Order) => void;
  whenEmpty: ReactElement;
}

/** A search box above the orders that it finds. Enter opens the first. */
export function OrderFinder({ orders, typed, selectedId, onOpen, ...props }: Props) {
  const { gutter } = useLayout();
  const list = useRef<ListHandle>(null);
  // The best match is first, however far down the list had been scrolled.
  useEffect(() => list.current?.showTop(), [typed]);

  const draw = useCallback(
    (order: Order) => <OrderRow order={order} selected={order.id === selectedId} onOpen={onOpen} />,
    [selectedId, onOpen],
  );

  return (
    <>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchBox
          label={props.searchLabel}
          inputMode={props.inputMode}
          value={typed}
          onChangeText={props.onType}
          onSubmitEditing={() => typed !== '' && orders[0] && onOpen(orders[0])}
        />
        {props.filter}
      </View>
      <List
        ref={list}
        rows={orders}
        keyOf={rowId}
        draw={draw}
        rowHeight={74}
        whenEmpty={props.whenEmpty}
        inset={gutter - space[8]}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { gap: space[8], paddingBottom: space[4] } });
