import { counted, isOpen, searchOrders, typedOrderNumber, type Order } from '@kitchen/core';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { Screen } from '@/components/frame/screen';
import { half, TwoPanes } from '@/components/frame/two-panes';
import { OrderFinder } from '@/components/order/order-finder';
import { Placard } from '@/components/placard';
import { useDay } from '@/hooks/use-day';
import { useLayout } from '@/hooks/use-layout';

import { HandOverDetail } from './hand-over-detail';

function NoneFound({ typed }: { typed: string }) {
  if (typed.trim() === '') {
    return (
      <Placard
        icon="checkmark-done-outline"
        title="No orders are waiting"
        detail="New orders appear here by themselves."
      />
    );
  }
  const number = typedOrderNumber(typed);
  const title = number === null ? 'No such order' : `No order #${number} today`;
  return (
    <Placard
      icon="search-outline"
      title={title}
      detail="Check the number on the customer's phone."
    />
  );
}

function OpenCount() {
  const open = useDay(({ orders }) => orders.filter(isOpen).length);
  return `${counted(open, 'open order')}, oldest first`;
}

export function PickupScreen() {
  const { twoPanes } = useLayout();
  const orders = useDay((snapshot) => snapshot.orders);
  const [typed, setTyped] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const found = useMemo(() => {
    // A finished or cancelled order is listed when asked for by number, and says what it is.
    const number = typedOrderNumber(typed);
    return searchOrders(
      orders.filter((order) => isOpen(order) || order.number === number),
      typed,
    );
  }, [orders, typed]);

  const open = useCallback(
    ({ id }: Order) => {
      if (twoPanes) return setSelectedId(id);
      router.navigate(`/pickup/${id}`);
      // The next customer has another number.
      setTyped('');
    },
    [twoPanes],
  );

  const detail = selectedId ? (
    <HandOverDetail orderId={selectedId} />
  ) : (
    <Placard
      icon="bag-check-outline"
      title="Pick an order"
      detail="Ask for the customer's number, then hand over each part."
    />
  );
  return (
    <TwoPanes beside={detail} besideWidth={half}>
      <Screen title="Pickup" summary={<OpenCount />}>
        <OrderFinder
          searchLabel="Order number"
          inputMode="numeric"
          typed={typed}
          onType={setTyped}
          orders={found}
          selectedId={twoPanes ? selectedId : null}
          onOpen={open}
          whenEmpty={<NoneFound typed={typed} />}
        />
      </Screen>
    </TwoPanes>
  );
}
