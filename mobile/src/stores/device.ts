import type { StateStorage } from 'zustand/middleware';

import { createApi } from '@/api';

import { createBoardStore } from './board';
import { createDay } from './day';
import { createDraft } from './draft';
import { createEdit } from './edit';
import { orderActions } from './order-actions';
import { createSessionStore } from './session';

export interface Platform {
  serverUrl: string;
  deviceLabel: string;
  secrets: StateStorage;
  storage: StateStorage;
  newId: () => string;
}

/** Everything that one phone or tablet holds. It needs no screen, so tests run several at once. */
export function createDevice({ serverUrl, deviceLabel, secrets, storage, newId }: Platform) {
  const session = createSessionStore(secrets);
  const api = createApi({
    serverUrl,
    token: () => session.getState().staff?.token,
    onSignedOut: () => forgetStaff(true),
  });
  const day = createDay({ serverUrl, fetchSnapshot: api.day.snapshot });
  const draft = createDraft(api, day, storage, newId);
  const edit = createEdit(api, day);
  const board = createBoardStore(storage);

  function forgetStaff(endedByServer: boolean) {
    session.setState({ staff: null, endedByServer });
    day.leave();
    draft.reset();
    edit.reset();
  }

  return {
    api,
    session,
    day,
    draft,
    edit,
    board,
    orders: orderActions(api, day, () => session.getState().staff?.staffId),
    newId,

    /** Picks up where the device left off. */
    async start(): Promise<void> {
      await Promise.all(
        [session, draft.store, board].map(async ({ persist }) => persist.rehydrate()),
      );
      const { staff } = session.getState();
      if (staff) day.follow(staff.token);
    },

    async signIn(name: string, pin: string): Promise<void> {
      const { token, role, staff_id, device_key } = await api.auth.signIn({
        name,
        pin,
        device_label: deviceLabel,
        device_key: session.getState().deviceKey,
      });
      const staff = { token, role, name, staffId: staff_id };
      session.setState({ staff, deviceKey: device_key, endedByServer: false });
      day.follow(token);
    },

    signOut(): void {
      // The device forgets the token even when the server can't be told.
      api.auth.signOut().catch(() => undefined);
      forgetStaff(false);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
