import { memoize } from "es-toolkit"
import type { PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely"
import pg from "pg"

/** Ends the text of a statement that each connection prepares once. */
export const MARK = "/* prepared */"

type Row = Record<string, unknown>

const statementNames = new Map<string, string>()
const camelCase = memoize((column: string) => column.replace(/_+(.?)/g, (_match, next: string) => next.toUpperCase()))

/** pg prepares only a statement that has a name, and Kysely gives none. */
function nameOf(text: string): string | undefined {
	if (text.includes(MARK) && !statementNames.has(text)) {
		statementNames.set(text, `s${statementNames.size}`)
	}

	return statementNames.get(text)
}

/** Keeps the rows as text. pg would make an object of each, and Kysely's plugin another under camelCase names. */
class TextQuery extends pg.Query {
	name?: string
	fields: pg.FieldDef[] = []
	texts: (string | null)[][] = []

	handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
		this.fields = fields
	}

	handleDataRow({ fields }: { fields: (string | null)[] }): void {
		this.texts.push(fields)
	}
}

function rowsOf({ fields, texts }: TextQuery, client: pg.PoolClient): Row[] {
	const columns = fields.map(field => ({ name: camelCase(field.name), parse: client.getTypeParser(field.dataTypeID) }))

	return texts.map(values => {
		const row: Row = {}

		columns.forEach(({ name, parse }, index) => {
			row[name] = values[index] === null ? null : parse(values[index])
		})

		return row
	})
}

async function run(client: pg.PoolClient, text: string, values: unknown[]): Promise<PostgresQueryResult<Row>> {
	const query = new TextQuery(text, values)

	query.name = nameOf(text)

	const { command, rowCount } = await new Promise<pg.QueryResult>((resolve, reject) =>
		client.query(query.on("end", resolve).on("error", reject))
	)

	return { command, rowCount, rows: rowsOf(query, client) } as PostgresQueryResult<Row>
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
