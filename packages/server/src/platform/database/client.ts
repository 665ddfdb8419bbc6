import { memoize } from "es-toolkit"
import type { PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely"
import pg from "pg"

/** Ends the text of a statement that each connection prepares once. */
export const PREPARED_TAG = "/* prepared */"

type Row = Record<string, unknown>

const statementNames = new Map<string, string>()
const camelCase = memoize((column: string) => column.replace(/_+(.?)/g, (_match, next: string) => next.toUpperCase()))

/** pg prepares only a statement that has a name, and Kysely gives none. */
function nameOf(text: string): string | undefined {
	if (text.includes(PREPARED_TAG) && !statementNames.has(text)) {
		statementNames.set(text, `s${statementNames.size}`)
	}

	return statementNames.get(text)
}

/** Rows come as arrays and are named here. pg would make an object of each, and Kysely's plugin another under camelCase names. */
async function run(client: pg.PoolClient, text: string, values: unknown[]): Promise<PostgresQueryResult<Row>> {
	const { command, rowCount, fields = [], rows: arrays = [] } = await client.query({ text, values, name: nameOf(text), rowMode: "array" })
	const names = fields.map(field => camelCase(field.name))

	const rows = arrays.map(array => {
		const row: Row = {}

		names.forEach((name, index) => (row[name] = array[index]))

		return row
	})

	return { command, rowCount, rows } as PostgresQueryResult<Row>
}

export function forKysely(pool: pg.Pool): PostgresPool {
	return {
		async connect() {
			const client = await pool.connect()

			return { query: (text: string, values: unknown[]) => run(client, text, values), release: client.release } as PostgresPoolClient
		},
		end: () => pool.end()
	}
}
