import { owedCents, searchOrders, type Order } from '@kitchen/core';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { Choice } from '@/components/choice';
import { Screen } from '@/components/frame/screen';
import { half, TwoPanes } from '@/components/frame/two-panes';
import { OrderFinder } from '@/components/order/order-finder';
import { Placard } from '@/components/placard';
import { useDay } from '@/hooks/use-day';
import { useLayout } from '@/hooks/use-layout';

import { DayTotals } from './day-totals';
import { OrderDetail } from './order-detail';

const FILTERS = { all: 'All', owed: 'Only owed' };

function NoneFound({ typed, onlyOwed }: { typed: string; onlyOwed: boolean }) {
  if (typed.trim() !== '') {
    const detail = onlyOwed
      ? 'It may be paid already. Choose All to see.'
      : 'Check the number or label.';
    return <Placard icon="search-outline" title="No such order" detail={detail} />;
  }
  return onlyOwed ? (
    <Placard
      icon="checkmark-done-outline"
      title="Nothing is owed"
      detail="Choose All to see every order."
    />
  ) : (
    <Placard
      icon="receipt-outline"
      title="No orders yet"
      detail="Go back to the Counter to take the first."
    />
  );
}

export function OrdersScreen() {
  const { twoPanes } = useLayout();
  const orders = useDay((snapshot) => snapshot.orders);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const found = useMemo(() => {
    const listed = orders.filter((order) => filter === 'all' || owedCents(order) > 0);
    return searchOrders(listed.reverse(), typed);
  }, [orders, filter, typed]);

  const open = useCallback(
    ({ id }: Order) => (twoPanes ? setSelectedId(id) : router.navigate(`/counter/orders/${id}`)),
    [twoPanes],
  );

  const detail = selectedId ? (
    <OrderDetail orderId={selectedId} />
  ) : (
    <Placard
      icon="receipt-outline"
      title="Pick an order"
      detail="Then mark it paid, edit it, cancel it or show its QR."
    />
  );
  return (
    <TwoPanes beside={detail} besideWidth={half}>
      <Screen title="Orders" summary={<DayTotals />} back="/counter">
        <OrderFinder
          searchLabel="Order number or label"
          inputMode="search"
          typed={typed}
          onType={setTyped}
          filter={
            <Choice spoken="Orders to show" options={FILTERS} value={filter} onChange={setFilter} />
          }
          orders={found}
          selectedId={twoPanes ? selectedId : null}
          onOpen={open}
          whenEmpty={<NoneFound typed={typed} onlyOwed={filter === 'owed'} />}
        />
      </Screen>
    </TwoPanes>
  );
}
