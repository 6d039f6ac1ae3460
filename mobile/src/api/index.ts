import { authCalls } from './auth';
import { createClient, type ClientOptions } from './client';
import { dayCalls } from './day';
import { orderCalls } from './orders';

export function createApi(options: ClientOptions) {
  const client = createClient(options);
  return {
    auth: authCalls(client),
    day: dayCalls(client),
    orders: orderCalls(client),
  };
}

export type Api = ReturnType<typeof createApi>;
