import type { Database, Db } from './open';
import type { Compilable, CompiledQuery } from 'kysely';

/** Stands for a value while its query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

interface Runnable<Found> {
  execute(): Promise<Found[]>;
}

/**
 * A query that is compiled once for each number of values, because building one costs more than
 * running it. `build` is given stand-ins, so it must pass the values on without looking at them.
 */
export function prepared<Values extends (string | number)[], Found>(
  build: (db: Db, ...values: Values) => Compilable<Found>,
): (database: Database, ...values: Values) => Runnable<Found>;
export function prepared(
  build: (db: Db, ...slots: Slot[]) => Compilable,
): (database: Database, ...values: unknown[]) => Runnable<unknown> {
  const slots: Slot[] = [];
  const known: Record<Database['engine'], CompiledQuery[]> = { sqlite: [], postgres: [] };
  return ({ db, engine }, ...values) => ({
    async execute() {
      const compiled = (known[engine][values.length] ??= build(
        db,
        ...values.map((_, index) => (slots[index] ??= new Slot(index))),
      ).compile());
      const parameters = compiled.parameters.map((it) =>
        it instanceof Slot ? values[it.index] : it,
      );
      return (await db.executeQuery({ ...compiled, parameters })).rows;
    },
  });
}
