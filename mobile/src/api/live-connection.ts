import {
  CLOSE_CODE,
  retryDelayMs,
  STAFF_SOCKET,
  StaffMessage,
  type LiveEvent,
  type Snapshot,
  type Subscribe,
} from '@kitchen/core';

/** `updating` is the moment after a wake: not yet current, and too soon to call it offline. */
export type ConnectionState = 'updating' | 'live' | 'offline';

const UPDATING_GRACE_MS = 1_500;

type Timer = ReturnType<typeof setTimeout> | undefined;

export interface LiveOptions {
  serverUrl: string;
  token: string;
  fetchSnapshot: (signal: AbortSignal) => Promise<Snapshot>;
  onSnapshot: (snapshot: Snapshot) => void;
  onEvent: (event: LiveEvent) => void;
  onServerTime: (now: string) => void;
  onState: (state: ConnectionState) => void;
  /** A try has failed (true), or one has succeeded or been asked for afresh (false). */
  onUnreachable: (unreachable: boolean) => void;
}

function readMessage(data: unknown): StaffMessage | undefined {
  try {
    return StaffMessage.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps a device current: snapshot, subscribe, replay, and all of it again at the least doubt. */
export function connectLive(options: LiveOptions) {
  let attempt = new AbortController();
  let state: ConnectionState = 'updating';
  let failures = 0;
  let skippedWait = false;
  let timer: Timer;
  let grace: Timer;

  function setState(next: ConnectionState) {
    state = next;
    clearTimeout(grace);
    if (next === 'updating') grace = setTimeout(() => setState('offline'), UPDATING_GRACE_MS);
    options.onState(next);
  }

  /** One thing is awaited at a time: the next message or the next try. */
  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function stop() {
    clearTimeout(timer);
    clearTimeout(grace);
    attempt.abort();
  }

  function drop() {
    stop();
    setState('offline');
    options.onUnreachable(true);
    after(retryDelayMs(failures++), connect);
  }

  /** The server is there and wants a new snapshot. Twice in a row would be a busy loop. */
  function resync() {
    if (skippedWait) return drop();
    skippedWait = true;
    connect();
  }

  function connect() {
    stop();
    attempt = new AbortController();
    const { signal } = attempt;
    if (state !== 'offline') setState('updating');
    options
      .fetchSnapshot(signal)
      .then((snapshot) => {
        if (signal.aborted) return;
        options.onServerTime(snapshot.now);
        options.onSnapshot(snapshot);
        subscribe(snapshot.seq, signal);
      })
      .catch(() => {
        if (!signal.aborted) drop();
      });
  }

  function subscribe(snapshotSeq: number, signal: AbortSignal) {
    let seq = snapshotSeq;
    const socket = new WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/ws`);
    signal.addEventListener('abort', () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    });
    after(STAFF_SOCKET.silenceMs, drop);

    socket.onopen = () => {
      const message: Subscribe = { type: 'subscribe', token: options.token, after: seq };
      socket.send(JSON.stringify(message));
    };
    // An error is always followed by a close, which does the work.
    socket.onerror = () => undefined;
    // Only the snapshot's 401 signs anyone out, so an ended session asks for one at once.
    socket.onclose = ({ code }) => (code === CLOSE_CODE.signedOut ? resync() : drop());
    socket.onmessage = ({ data }) => {
      after(STAFF_SOCKET.silenceMs, drop);
      const message = readMessage(data);
      if (!message || message.type === 'resync') return resync();
      if (message.type === 'ready' || message.type === 'ping') {
        if (message.seq > seq) return resync();
        options.onServerTime(message.now);
        if (message.type === 'ping') return;
        failures = 0;
        skippedWait = false;
        options.onUnreachable(false);
        return setState('live');
      }
      if (message.seq !== seq + 1) return resync();
      seq = message.seq;
      options.onEvent(message);
    };
  }

  connect();
  return {
    /** On wake, on the network's return, or when someone asks. */
    refresh: () => {
      failures = 0;
      options.onUnreachable(false);
      connect();
    },
    /** The platform says that there is no network. It may be wrong, so retries go on. */
    networkLost: drop,
    stop,
  };
}

export type LiveConnection = ReturnType<typeof connectLive>;
