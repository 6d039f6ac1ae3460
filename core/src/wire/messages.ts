import * as z from 'zod';

import { Day, DayItem, Kitchen, Order, Station, Tracking } from './shapes';

const seq = z.number();

/** A numbered change. Each carries whole objects, so folding one needs no earlier state. */
export const LiveEvent = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['order.created', 'order.updated']), seq, order: Order }),
  z.object({ type: z.literal('stock.changed'), seq, items: z.array(DayItem) }),
  z.object({ type: z.literal('day.opened'), seq, day: Day, items: z.array(DayItem) }),
  z.object({ type: z.literal('day.closed'), seq, day: Day }),
  z.object({
    type: z.literal('kitchen.updated'),
    seq,
    kitchen: Kitchen,
    stations: z.array(Station),
  }),
  z.object({ type: z.enum(['staff.disabled', 'staff.updated']), seq, staff_id: z.string() }),
]);
export type LiveEvent = z.infer<typeof LiveEvent>;

/** What the server sends on `/ws`. */
export const StaffMessage = z.discriminatedUnion('type', [
  ...LiveEvent.options,
  z.object({ type: z.literal('ready'), seq, now: z.string() }),
  z.object({ type: z.literal('ping'), seq, now: z.string() }),
  z.object({ type: z.literal('resync') }),
]);
export type StaffMessage = z.infer<typeof StaffMessage>;

export const Subscribe = z.object({
  type: z.literal('subscribe'),
  token: z.string(),
  after: z.int().min(0),
});
export type Subscribe = z.infer<typeof Subscribe>;

/** What the server sends on `/track/:token/ws`. */
export const TrackingMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('state'), tracking: Tracking }),
  z.object({ type: z.literal('ping') }),
]);
export type TrackingMessage = z.infer<typeof TrackingMessage>;
