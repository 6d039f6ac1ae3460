import type { AddStaffRequest, Payment } from '@kitchen/core';

export const DEMO_KITCHEN = { kitchen_name: 'Riverside Seva Kitchen', currency: 'INR' };

export const DEMO_STAFF = {
  admin: { name: 'Harpreet', role: 'admin', pin: '1111' },
  counter: { name: 'Amar', role: 'counter', pin: '2222' },
  station: { name: 'Simran', role: 'station', pin: '3333' },
  pickup: { name: 'Meera', role: 'pickup', pin: '4444' },
} satisfies Record<string, AddStaffRequest>;

export const DEMO_MENU: Record<string, [name: string, rupees: number, plates: number][]> = {
  Curry: [
    ['Dal makhani', 60, 90],
    ['Rajma', 60, 45],
    ['Kadhi pakora', 50, 10],
    ['Jeera rice', 40, 120],
  ],
  Tandoor: [
    ['Roti', 10, 260],
    ['Butter naan', 25, 60],
    ['Aloo paratha', 35, 2],
  ],
  'Sweets and chai': [
    ['Kheer', 30, 4],
    ['Gulab jamun', 20, 90],
    ['Samosa', 20, 65],
    ['Masala chai', 0, 200],
  ],
};

interface DemoOrder {
  plates: Record<string, number>;
  payment: Payment;
  label?: string;
  /** How many of its parts have been handed over. */
  collected?: number;
  cancelled?: boolean;
}

/** They leave Aloo paratha at 0 and Kheer at 1, for trying the last plate from two devices. */
export const DEMO_ORDERS: DemoOrder[] = [
  { plates: { 'Dal makhani': 2, Roti: 4 }, payment: 'paid', collected: 2 },
  { plates: { 'Aloo paratha': 2, 'Masala chai': 2 }, payment: 'paid', collected: 2 },
  { plates: { Samosa: 3 }, payment: 'to_be_paid', cancelled: true },
  { plates: { 'Dal makhani': 1, Roti: 4, Kheer: 1 }, payment: 'paid', collected: 1 },
  { plates: { Rajma: 2, 'Jeera rice': 2 }, payment: 'to_be_paid', label: 'Table 3' },
  { plates: { 'Kadhi pakora': 3, 'Butter naan': 3, Kheer: 2 }, payment: 'paid' },
  { plates: { Samosa: 2, 'Masala chai': 2 }, payment: 'to_be_paid', label: 'Blue scarf' },
  { plates: { 'Dal makhani': 3, Roti: 8, 'Gulab jamun': 4 }, payment: 'paid', label: 'To go' },
];
