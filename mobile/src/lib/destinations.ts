import type { Role } from '@kitchen/core';

import type { IconName } from '@/theme/icon-names';

interface Destination {
  href: `/${string}`;
  icon: IconName;
  selectedIcon: IconName;
}

/** Each role's home, in the menu bar's order. */
export const HOMES = {
  counter: { href: '/counter', icon: 'restaurant-outline', selectedIcon: 'restaurant' },
  station: { href: '/stations', icon: 'flame-outline', selectedIcon: 'flame' },
  pickup: { href: '/pickup', icon: 'bag-check-outline', selectedIcon: 'bag-check' },
  admin: { href: '/admin', icon: 'settings-outline', selectedIcon: 'settings' },
} as const satisfies Record<Role, Destination>;
