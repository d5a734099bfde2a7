import {
  type Compilable,
  type CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from "kysely";
import type { Db } from "./tables";

/** Compiles and never connects. SQLite reads PostgreSQL's quotes and numbered parameters too. */
const compiler: Db = new Kysely({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

const mostShapes = 200;

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<QueryResult<Row>>;

/**
 * For a query that most requests make, where building it takes longer than running it. `build` runs once for each
 * set of names in `values`, and gets stand-ins for them, so it must only pass them on as parameters.
 */
export function statement<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Statement<Values, Row> {
  const shapes = new Map<string, CompiledQuery<Row>>();
  return (db, values) => {
    const names = Object.keys(values);
    const shape = names.join();
    let compiled = shapes.get(shape);
    if (!compiled) {
      if (shapes.size >= mostShapes) shapes.clear();
      const standIns = Object.fromEntries(names.map((name) => [name, new StandIn(name)]));
      compiled = build(compiler, standIns as Values).compile();
      shapes.set(shape, compiled);
    }
    const parameters = compiled.parameters.map((one) =>
      one instanceof StandIn ? Reflect.get(values, one.name) : one,
    );
    return db.executeQuery({ ...compiled, parameters });
  };
}

class StandIn {
  constructor(readonly name: string) {}
}
