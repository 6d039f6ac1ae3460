import { Kitchen, type UpdateKitchenRequest } from '@kitchen/core';

import type { Client } from './client';

export function kitchenCalls({ put }: Client) {
  return {
    update: (request: UpdateKitchenRequest) => put('/kitchen', Kitchen, request),
  };
}
