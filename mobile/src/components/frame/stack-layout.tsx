import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export type StackLayout = ComponentProps<typeof Stack>['layout'];

/** Phones keep the platform's own. */
export const stackLayout: StackLayout = undefined;
