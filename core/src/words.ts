import type { OrderStatus, Payment, Role } from './wire/shapes';

export const STATUS_WORDS: Record<OrderStatus, string> = {
  being_prepared: 'Being prepared',
  partly_collected: 'Partly collected',
  picked_up: 'Picked up',
  cancelled: 'Cancelled',
};

export const PAYMENT_WORDS: Record<Payment, string> = { paid: 'Paid', to_be_paid: 'To be paid' };

export const ROLE_WORDS: Record<Role, string> = {
  counter: 'Counter',
  station: 'Stations',
  pickup: 'Pickup',
  admin: 'Admin',
};
