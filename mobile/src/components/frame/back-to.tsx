import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Leaves a screen whose order is gone. A redirect would keep the screens on the way beneath it. */
export function BackTo({ href }: { href: Href }) {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
