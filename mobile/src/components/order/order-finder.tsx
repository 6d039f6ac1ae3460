import type { Order } from '@kitchen/core';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type InputModeOptions } from 'react-native';

import { AfterFirstFrame } from '@/components/after-first-frame';
import { SearchBox } from '@/components/bare-field';
import { Screen, type ScreenProps } from '@/components/frame/screen';
import { half, TwoPanes } from '@/components/frame/two-panes';
import { List } from '@/components/list';
import { rowId, type ListHandle } from '@/components/list-props';
import { useLayout } from '@/hooks/use-layout';
import { space } from '@/theme/tokens';

import { OrderRow } from './order-row';

interface Props {
  screen: Omit<ScreenProps, 'children'>;
  searchLabel: string;
  inputMode: InputModeOptions;
  typed: string;
  onType: (typed: string) => void;
  filter?: ReactNode;
  orders: readonly Order[];
  whenEmpty: ReactElement;
  /** On a tablet: what is beside the list, before and after an order is picked. */
  beside: (orderId: string | null) => ReactNode;
  /** On a phone: goes to the order's own screen. */
  goTo: (orderId: string) => void;
}

/** A search box above the orders that it finds. Enter opens the first. */
export function OrderFinder({ orders, typed, goTo, ...props }: Props) {
  const { gutter, twoPanes } = useLayout();
  const [pickedId, setPickedId] = useState<string | null>(null);
  const open = twoPanes ? setPickedId : goTo;
  // What was typed or tapped shows first, and the rows follow.
  const rows = useDeferredValue(orders);
  const list = useRef<ListHandle>(null);
  // The best match is first, however far down the list had been scrolled.
  useEffect(() => list.current?.showTop(), [typed]);

  const draw = useCallback(
    (order: Order) => (
      <OrderRow order={order} selected={twoPanes && order.id === pickedId} onOpen={open} />
    ),
    [twoPanes, pickedId, open],
  );

  return (
    <TwoPanes beside={props.beside(pickedId)} besideWidth={half}>
      <Screen {...props.screen}>
        <View style={[styles.search, { paddingHorizontal: gutter }]}>
          <SearchBox
            label={props.searchLabel}
            inputMode={props.inputMode}
            value={typed}
            onChangeText={props.onType}
            onSubmitEditing={() => typed !== '' && orders[0] && open(orders[0].id)}
          />
          {props.filter}
        </View>
        <AfterFirstFrame>
          <List
            ref={list}
            rows={rows}
            keyOf={rowId}
            draw={draw}
            rowHeight={74}
            inset={gutter - space[8]}
            whenEmpty={props.whenEmpty}
          />
        </AfterFirstFrame>
      </Screen>
    </TwoPanes>
  );
}

const styles = StyleSheet.create({ search: { gap: space[8], paddingBottom: space[4] } });
