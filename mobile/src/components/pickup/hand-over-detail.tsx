import type { Order } from '@kitchen/core';
import type { Href } from 'expo-router';
import { memo, useState } from 'react';

import { Column } from '@/components/frame/screen';
import { OneOrder } from '@/components/order/one-order';

import { PartCard } from './part-card';

function Parts({ order }: { order: Order }) {
  const [openedAt] = useState(order.version);
  // A part that an edit removes keeps its place, and one that it adds goes last.
  const [stationIds, setStationIds] = useState<string[]>([]);
  const added = order.parts.map((part) => part.station_id).filter((id) => !stationIds.includes(id));
  if (added.length > 0) setStationIds([...stationIds, ...added]);

  return (
    <Column>
      {stationIds.map((stationId) => (
        <PartCard key={stationId} order={order} stationId={stationId} openedAt={openedAt} />
      ))}
    </Column>
  );
}

export const HandOverDetail = memo(function HandOverDetail({
  orderId,
  back,
}: {
  orderId: string;
  back?: Href;
}) {
  return (
    <OneOrder orderId={orderId} back={back}>
      {(order) => <Parts key={order.id} order={order} />}
    </OneOrder>
  );
});
