import { owedCents, searchOrders } from '@kitchen/core';
import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';

import { Choice } from '@/components/choice';
import { OrderFinder } from '@/components/order/order-finder';
import { Placard } from '@/components/placard';
import { useDay } from '@/hooks/use-day';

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

function beside(orderId: string | null) {
  if (orderId) return <OrderDetail orderId={orderId} />;
  const detail = 'Then mark it paid, edit it, cancel it or show its QR.';
  return <Placard icon="receipt-outline" title="Pick an order" detail={detail} />;
}

const goTo = (orderId: string) => router.navigate(`/counter/orders/${orderId}`);
const SCREEN = { title: 'Orders', summary: <DayTotals />, back: '/counter' } as const;

export const OrdersScreen = memo(function OrdersScreen() {
  const orders = useDay((snapshot) => snapshot.orders);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');

  const found = useMemo(() => {
    const listed = orders.filter((order) => filter === 'all' || owedCents(order) > 0);
    return searchOrders(listed.reverse(), typed);
  }, [orders, filter, typed]);

  return (
    <OrderFinder
      screen={SCREEN}
      searchLabel="Order number or label"
      inputMode="search"
      typed={typed}
      onType={setTyped}
      filter={
        <Choice spoken="Orders to show" options={FILTERS} value={filter} onChange={setFilter} />
      }
      orders={found}
      whenEmpty={<NoneFound typed={typed} onlyOwed={filter === 'owed'} />}
      beside={beside}
      goTo={goTo}
    />
  );
});
