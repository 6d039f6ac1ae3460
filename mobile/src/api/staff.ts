import { Staff, type AddStaffRequest, type UpdateStaffRequest } from '@kitchen/core';

import type { Client } from './client';

export function staffCalls({ get, post, put }: Client) {
  return {
    list: () => get('/staff', Staff.array()),
    add: (request: AddStaffRequest) => post('/staff', Staff, request),
    update: (id: string, request: UpdateStaffRequest) => put(`/staff/${id}`, Staff, request),
  };
}
