import { createFakeSqlDatabase } from '../../fakes/createFakeSqlDatabase'

function convertCommand({ query, params = [] }) {
  const parameters = params.map((value) => {
    if (value === undefined || ArrayBuffer.isView(value) || typeof value === 'bigint') {
      throw new Error(`Cannot convert "${value}" to any type in the variant`)
    }
    return value instanceof ArrayBuffer ? new Uint8Array(value) : value
  })
  return { sql: query, parameters }
}

function convertRow(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof Uint8Array ? value.slice().buffer : value,
    ])
  )
}

/** The API and value types of react-native-nitro-sqlite, on real SQLite. */
export function createSqliteDouble(disk) {
  let isOpen = false
  return {
    open() {
      if (isOpen) throw new Error('Database is already open')
      isOpen = true
      const database = createFakeSqlDatabase(disk)
      return {
        async executeAsync(query, params) {
          const rows = await database.executeStatement(convertCommand({ query, params }))
          return { rows: { _array: rows.map(convertRow) } }
        },
        // An empty `params` is taken as an empty list of parameter lists.
        executeBatchAsync: async (commands) =>
          database.executeBatch(
            commands.filter(({ params }) => params?.length !== 0).map(convertCommand)
          ),
      }
    },
  }
}
