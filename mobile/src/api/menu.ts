import { MenuItem, type AddMenuItemRequest, type UpdateMenuItemRequest } from '@kitchen/core';

import type { Client } from './client';

export function menuCalls({ get, post, put }: Client) {
  return {
    list: () => get('/menu', MenuItem.array()),
    add: (request: AddMenuItemRequest) => post('/menu', MenuItem, request),
    update: (id: string, request: UpdateMenuItemRequest) => put(`/menu/${id}`, MenuItem, request),
  };
}
