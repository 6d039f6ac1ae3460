import type { Role } from '@kitchen/core';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface SignedInStaff {
  token: string;
  staffId: string;
  name: string;
  role: Role;
}

interface Session {
  staff: SignedInStaff | null;
  /** Outlives a sign-out: it shows the server that this device has signed in before. */
  deviceKey?: string;
  /** The server ended the last session, which Sign-in then explains. */
  endedByServer: boolean;
}

export function createSessionStore(secrets: StateStorage) {
  return createStore<Session>()(
    persist((): Session => ({ staff: null, endedByServer: false }), {
      name: 'kitchen.session',
      storage: createJSONStorage(() => secrets),
      partialize: ({ staff, deviceKey }) => ({ staff, deviceKey }),
      skipHydration: true,
    }),
  );
}
