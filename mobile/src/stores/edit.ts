import { refusalToChange, type Order } from '@kitchen/core';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api';
import { refusalIn, Refused } from '@/api/client';
import { contentsOf, EMPTY_CART, sameContents, type Contents } from '@/lib/cart';

import { cartControls, type CartState } from './cart';
import type { LiveDay } from './day';

interface Edit extends CartState {
  /** The order as it stood when the editor opened. Its version is the one that is sent. */
  opened: Order | null;
}

const NO_EDIT: Edit = { ...EMPTY_CART, held: [], sending: false, opened: null };

/** An order being edited. It has a cart of its own, so the next customer's draft is left alone. */
export function createEdit(api: Api, day: LiveDay) {
  const store = createStore<Edit>(() => NO_EDIT);
  const cart = cartControls(store);

  function open(order: Order, { lines, payment, label }: Contents = contentsOf(order)) {
    const refusal = refusalToChange(order);
    if (refusal) throw new Refused(refusal);
    store.setState({ opened: order, held: order.lines, lines, payment, label: label ?? '' });
  }

  async function save(opened: Order): Promise<Order> {
    const contents = cart.checkedContents();
    store.setState({ sending: true });
    try {
      const call = api.orders.update(opened.id, { version: opened.version, ...contents });
      return await cart.clamping(day.taking(call));
    } catch (error) {
      const current = refusalIn(error, 'version_conflict')?.order;
      // An earlier Save whose reply was lost has already made the order what we want.
      if (current && sameContents(current, contents)) return current;
      if (current) open(current);
      throw error;
    } finally {
      store.setState({ sending: false });
    }
  }

  return { ...cart, store, open, save, reset: () => store.setState(NO_EDIT) };
}
