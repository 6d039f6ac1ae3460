import { Day, Report } from '@kitchen/core';

import type { Client } from './client';

export function reportCalls({ get }: Client) {
  return {
    days: () => get('/days', Day.array()),
    ofDay: (dayId: string) => get('/reports', Report, { params: { day_id: dayId } }),
  };
}
