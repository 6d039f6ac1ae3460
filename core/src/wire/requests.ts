import * as z from 'zod';

import { LIMITS } from '../limits';
import { addUpLines } from '../order';
import { field } from './fields';
import { Payment, Role } from './shapes';

const LINES_RULE = `An order has 1 to ${LIMITS.linesPerOrder} lines`;

const lines = z
  .array(z.object({ day_item_id: field.id, qty: field.lineQty }), LINES_RULE)
  .min(1, LINES_RULE)
  .max(LIMITS.linesPerOrder, LINES_RULE)
  .transform(addUpLines)
  .refine(
    (added) => added.every((line) => line.qty <= LIMITS.qtyPerLine),
    `An order holds at most ${LIMITS.qtyPerLine} of one item`,
  );

/** An empty label is no label. */
const label = field.label.nullable().transform((typed) => typed || null);

const secret = z.string().trim().max(200);

/** An update that names no known field is far more likely a slip than a wish to change nothing. */
function anyOf<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .object(shape)
    .partial()
    .refine(
      (update) => Object.keys(update).length > 0,
      `Send at least one of ${Object.keys(shape).join(', ')}`,
    );
}

export const FirstRunRequest = z.object({
  kitchen_name: field.name,
  admin_name: field.name,
  pin: field.pin,
  currency: field.currency.optional(),
  time_zone: field.timeZone.optional(),
  setup_code: secret.optional(),
});
export type FirstRunRequest = z.infer<typeof FirstRunRequest>;

export const SignInRequest = z.object({
  name: field.name,
  pin: field.pin,
  device_label: field.deviceLabel.optional(),
  device_key: secret.optional(),
});
export type SignInRequest = z.infer<typeof SignInRequest>;

export const PlaceOrderRequest = z.object({
  id: field.id.optional(),
  lines,
  payment: Payment.optional(),
  label: label.optional(),
});
export type PlaceOrderRequest = z.infer<typeof PlaceOrderRequest>;

export const UpdateOrderRequest = z
  .object({
    version: field.version,
    lines: lines.optional(),
    payment: Payment.optional(),
    label: label.optional(),
  })
  .refine((update) => Object.keys(update).length > 1, 'Send at least one of lines, payment, label');
export type UpdateOrderRequest = z.infer<typeof UpdateOrderRequest>;

export const CancelOrderRequest = z.object({ version: field.version.optional() });
export type CancelOrderRequest = z.infer<typeof CancelOrderRequest>;

export const CollectRequest = z.object({ seen_version: field.version.optional() });
export type CollectRequest = z.infer<typeof CollectRequest>;

export const UndoRequest = z.object({
  collected_at: z.iso.datetime({ offset: true, error: 'Must be an ISO 8601 time' }).optional(),
});
export type UndoRequest = z.infer<typeof UndoRequest>;

export const AddDayItemRequest = z.object({ menu_item_id: field.id, qty: field.count });
export type AddDayItemRequest = z.infer<typeof AddDayItemRequest>;

export const OpenDayRequest = z.object({
  counts: z
    .array(AddDayItemRequest)
    .refine(
      (counts) => new Set(counts.map((count) => count.menu_item_id)).size === counts.length,
      'Give each item one count',
    ),
});
export type OpenDayRequest = z.infer<typeof OpenDayRequest>;

export const RestockRequest = z.object({
  id: field.id.optional(),
  day_item_id: field.id,
  qty: field.stockChange,
});
export type RestockRequest = z.infer<typeof RestockRequest>;

export const WasteRequest = RestockRequest.extend({ reason: field.reason });
export type WasteRequest = z.infer<typeof WasteRequest>;

export const SoldOutRequest = z.object({ day_item_id: field.id, sold_out: z.boolean() });
export type SoldOutRequest = z.infer<typeof SoldOutRequest>;

export const CloseDayRequest = z.object({ day_id: field.id.optional() });
export type CloseDayRequest = z.infer<typeof CloseDayRequest>;

const station = { name: field.name, sort: field.sort.optional() };

export const AddStationRequest = z.object({ id: field.id.optional(), ...station });
export type AddStationRequest = z.infer<typeof AddStationRequest>;

export const UpdateStationRequest = anyOf({ ...station, archived: z.boolean() });
export type UpdateStationRequest = z.infer<typeof UpdateStationRequest>;

const menuItem = { name: field.name, price_cents: field.priceCents, station_id: field.id };

export const AddMenuItemRequest = z.object({ id: field.id.optional(), ...menuItem });
export type AddMenuItemRequest = z.infer<typeof AddMenuItemRequest>;

export const UpdateMenuItemRequest = anyOf({ ...menuItem, archived: z.boolean() });
export type UpdateMenuItemRequest = z.infer<typeof UpdateMenuItemRequest>;

const person = { name: field.name, role: Role, pin: field.pin };

export const AddStaffRequest = z.object({ id: field.id.optional(), ...person });
export type AddStaffRequest = z.infer<typeof AddStaffRequest>;

export const UpdateStaffRequest = anyOf({ ...person, active: z.boolean() });
export type UpdateStaffRequest = z.infer<typeof UpdateStaffRequest>;

export const UpdateKitchenRequest = anyOf({
  name: field.name,
  currency: field.currency,
  time_zone: field.timeZone,
});
export type UpdateKitchenRequest = z.infer<typeof UpdateKitchenRequest>;

export const ReportQuery = z
  .object({
    date: z.iso.date('Must be a date such as 2027-01-31').optional(),
    day_id: field.id.optional(),
  })
  .refine((query) => !query.date !== !query.day_id, 'Give either date or day_id');
export type ReportQuery = z.infer<typeof ReportQuery>;
