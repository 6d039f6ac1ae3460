import { foldEvent, foldOrder, type Order, type Snapshot } from '@kitchen/core';
import { createStore } from 'zustand/vanilla';

import { refusalIn } from '@/api/client';
import {
  connectLive,
  type ConnectionState,
  type LiveConnection,
  type LiveOptions,
} from '@/api/live-connection';

export interface DayState {
  /** Null until the first one arrives, and again after sign-out. */
  snapshot: Snapshot | null;
  connection: ConnectionState;
  /** With no snapshot yet, this tells "No connection" from a slow first load. */
  unreachable: boolean;
  /** The `seq` at which the staff list may last have changed. */
  staffSeq: number;
}

export function createDay(server: Pick<LiveOptions, 'serverUrl' | 'fetchSnapshot'>) {
  const store = createStore<DayState>(() => ({
    snapshot: null,
    connection: 'updating',
    unreachable: false,
    staffSeq: 0,
  }));
  let live: LiveConnection | undefined;
  let clockOffsetMs = 0;

  function fold(change: (snapshot: Snapshot) => Snapshot) {
    store.setState(({ snapshot }) => ({ snapshot: snapshot && change(snapshot) }));
  }

  function leave() {
    live?.stop();
    live = undefined;
    store.setState(store.getInitialState());
  }

  function follow(token: string) {
    leave();
    live = connectLive({
      ...server,
      token,
      onSnapshot: (snapshot) => store.setState({ snapshot, staffSeq: snapshot.seq }),
      onEvent: (event) => {
        fold((snapshot) => foldEvent(snapshot, event));
        if ('staff_id' in event) store.setState({ staffSeq: event.seq });
      },
      onServerTime: (now) => {
        clockOffsetMs = Date.parse(now) - Date.now();
      },
      onState: (connection) => store.setState({ connection }),
      onUnreachable: (unreachable) => store.setState({ unreachable }),
    });
  }

  /** Takes in the order that a call answers with, or that its refusal carries. */
  async function taking(call: Promise<Order>): Promise<Order> {
    try {
      const order = await call;
      fold((snapshot) => foldOrder(snapshot, order));
      return order;
    } catch (error) {
      const order = refusalIn(error)?.order;
      if (order) fold((snapshot) => foldOrder(snapshot, order));
      throw error;
    }
  }

  return {
    store,
    follow,
    leave,
    taking,
    refresh: () => live?.refresh(),
    networkLost: () => live?.networkLost(),
    /** The server's time. A cheap phone's own clock may be an hour out. */
    now: () => Date.now() + clockOffsetMs,
  };
}

export type LiveDay = ReturnType<typeof createDay>;
