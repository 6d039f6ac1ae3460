import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

type Read = (argument: unknown) => unknown;

/** Stands in for one value of the argument while the query is compiled. */
class Slot {
  constructor(readonly read: Read) {}
}

function slotsFor(value: unknown, read: Read): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(read);
  const inner = (key: string | number, child: unknown) =>
    slotsFor(child, (argument) => (read(argument) as Record<string, unknown>)[key]);
  return Array.isArray(value)
    ? value.map((child, index) => inner(index, child))
    : Object.fromEntries(Object.entries(value).map(([key, child]) => [key, inner(key, child)]));
}

/**
 * A query that is compiled once, since building one costs more than SQLite takes to run it.
 *
 * `build` is given stand-ins, so it may only pass its argument's values on: no branching on them,
 * no arithmetic. An object must have the same keys each time. A list is compiled once a length.
 */
export function prepared<Row, Argument = void>(
  build: (db: Db, argument: Argument) => Compilable<Row>,
): (db: Db, argument: Argument) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>[]>();

  return async (db, argument) => {
    const executor = db.getExecutor();
    let byLength = byDialect.get(executor.adapter);
    if (!byLength) byDialect.set(executor.adapter, (byLength = []));
    const length = Array.isArray(argument) ? argument.length : 0;
    const query = (byLength[length] ??= build(
      db,
      slotsFor(argument, (whole) => whole) as Argument,
    ).compile());

    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? value.read(argument) : value,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
