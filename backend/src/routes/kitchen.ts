import { Kitchen, UpdateKitchenRequest } from '@kitchen/core';

import { call, type Api } from '../http/api';
import type { Context } from '../services/context';
import { updateKitchen } from '../services/kitchen';

export function kitchenRoutes(app: Api, context: Context): void {
  app.put(
    '/kitchen',
    call('admin', 'Change the kitchen', { body: UpdateKitchenRequest, response: { 200: Kitchen } }),
    ({ caller, body }) => updateKitchen(context, caller, body),
  );
}
