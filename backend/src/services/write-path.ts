import { setImmediate as nextTurn } from 'node:timers/promises';

import type { LiveEvent } from '@kitchen/core';

import { admit, type Caller } from '../auth/access';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';
import { deleteEventsThrough, insertEvents, type StoredEvent } from '../repositories/events';
import { savepoint, saveLastSeq, takeWriteLock } from '../repositories/write-lock';

/** A socket further behind than this fetches a snapshot instead. */
export const EVENTS_KEPT = 2_000;
const PRUNE_EVERY = 200;

/** Bounds how long the first write in a commit waits for the last. */
const MOST_IN_ONE_COMMIT = 50;

type Unnumbered<Event> = Event extends unknown ? Omit<Event, 'seq'> : never;

/** What a rule works with, under the kitchen's write lock. */
export interface Change {
  db: Db;
  now: number;
  /** Adds a live event, which is published only if the change commits. */
  emit: (event: Unnumbered<LiveEvent>) => void;
  /** The number of the latest event, this change's included. */
  seq: () => number;
}

type Rule<Result> = (change: Change) => Promise<Result>;

interface Waiting {
  rule: Rule<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Every change to the kitchen goes through here. Writes that wait together share one transaction
 * and so one disk sync, each inside its own savepoint. Nobody is answered before the commit, not
 * even with a refusal, since that may rest on a neighbour's write.
 */
export class WritePath {
  private readonly waiting: Waiting[] = [];
  private working: Promise<void> | undefined;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly onCommit: () => void,
  ) {}

  /** Checks the caller again under the lock, so nothing commits after a disabling has. */
  as<Result>(caller: Caller, rule: Rule<Result>): Promise<Result> {
    return this.withoutSession(async (change) => {
      await admit(change.db, caller);
      return rule(change);
    });
  }

  /** For First run, sign-in and the command line. */
  withoutSession<Result>(rule: Rule<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.waiting.push({ rule, resolve: resolve as Waiting['resolve'], reject });
      this.working ??= this.work();
    });
  }

  async finished(): Promise<void> {
    await this.working;
  }

  private async work(): Promise<void> {
    while (this.waiting.length > 0) {
      // Lets the requests that have already arrived join in.
      await nextTurn();
      const batch = this.waiting.splice(0, MOST_IN_ONE_COMMIT);
      try {
        const answers = await this.database.db.transaction().execute((db) => this.run(db, batch));
        for (const answer of answers) answer();
        this.onCommit();
      } catch (error) {
        for (const write of batch) write.reject(error);
      }
    }
    this.working = undefined;
  }

  private async run(db: Db, batch: Waiting[]): Promise<(() => void)[]> {
    const seqBefore = await takeWriteLock(db);
    const events: StoredEvent[] = [];
    const seq = () => seqBefore + events.length;
    const emit: Change['emit'] = (event) => {
      const number = seq() + 1;
      const order_id = 'order' in event ? event.order.id : null;
      const json = JSON.stringify({ seq: number, ...event });
      events.push({ seq: number, type: event.type, order_id, json });
    };

    const answers = [];
    for (const { rule, resolve, reject } of batch) {
      const emitted = events.length;
      await savepoint.set(db);
      try {
        const result = await rule({ db, now: this.clock.now(), emit, seq });
        answers.push(() => resolve(result));
      } catch (error) {
        // If the transaction itself is lost, the whole batch fails, with the first cause.
        await savepoint.rollBack(db).catch(() => Promise.reject(error as Error));
        events.length = emitted;
        answers.push(() => reject(error));
      }
      await savepoint.release(db);
    }

    if (events.length > 0) {
      await insertEvents(db, events);
      await saveLastSeq(db, seq());
    }
    if (events.some((event) => event.seq % PRUNE_EVERY === 0)) {
      await deleteEventsThrough(db, seq() - EVENTS_KEPT);
    }
    await this.database.announce(db);
    return answers;
  }
}
