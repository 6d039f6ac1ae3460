import { prepared } from '../db/prepared';

/** One row a line, by station. A single statement, so it sees one moment. */
export const trackedLines = prepared((db, token: string) =>
  db
    .selectFrom('orders')
    .innerJoin('days', 'days.id', 'orders.day_id')
    .innerJoin('kitchens', 'kitchens.id', 'days.kitchen_id')
    .innerJoin('order_lines as lines', (join) =>
      join
        .onRef('lines.day_id', '=', 'orders.day_id')
        .onRef('lines.order_number', '=', 'orders.number'),
    )
    .innerJoin('order_parts as parts', (join) =>
      join
        .onRef('parts.day_id', '=', 'orders.day_id')
        .onRef('parts.order_number', '=', 'orders.number')
        .onRef('parts.station_id', '=', 'lines.station_id'),
    )
    .innerJoin('day_items', 'day_items.id', 'lines.day_item_id')
    .innerJoin('stations', 'stations.id', 'lines.station_id')
    .select([
      'orders.id as order_id',
      'orders.number',
      'orders.status',
      'days.status as day_status',
      'kitchens.name as kitchen_name',
      'stations.id as station_id',
      'stations.name as station_name',
      'parts.collected_at',
      'day_items.name',
      'lines.qty',
    ])
    .where('orders.track_token', '=', token)
    .orderBy('stations.sort')
    .orderBy('stations.position')
    .orderBy('lines.position'),
);
