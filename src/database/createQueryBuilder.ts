import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { compileStatement } from './statements'
import type { Tables } from './tables/Tables'

/** Executes reads only: a write that bypassed the write queue would be neither ordered nor retried. */
class ReadOnlyDriver extends DummyDriver {
  private readonly connection: SqlDatabase

  constructor(connection: SqlDatabase) {
    super()
    this.connection = connection
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: async <Row>(compiledQuery: CompiledQuery): Promise<QueryResult<Row>> => {
        const { kind } = compiledQuery.query
        if (kind !== 'SelectQueryNode' && kind !== 'RawNode') {
          throw new Error(`${kind} must be passed to commitBatch, not executed`)
        }
        const rows = await this.connection.executeStatement(compileStatement(compiledQuery))
        return { rows: rows as Row[] }
      },
      streamQuery() {
        throw new Error('SqlDatabase does not support streamQuery')
      },
    }
  }
}

export function createQueryBuilder(connection: SqlDatabase): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new ReadOnlyDriver(connection),
      createIntrospector: (queryBuilder) => new SqliteIntrospector(queryBuilder),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  })
}
