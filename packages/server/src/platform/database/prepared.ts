import { mapValues } from "es-toolkit"
import { sql, type CompiledQuery } from "kysely"
import { PREPARED_TAG } from "./client"
import type { Db } from "./db"

/**
 * Ends a statement that each connection should plan once: `query.modifyEnd(prepared)`. It suits hot look-ups whose text takes few
 * forms, and not searches, whose best plan depends on their values.
 */
export const prepared = sql.raw(PREPARED_TAG)

/** A placeholder for a value while a query is built. */
class Slot {
	readonly name: string

	constructor(name: string) {
		this.name = name
	}

	[Symbol.toPrimitive](): never {
		throw new Error(`${this.name} can only be passed to the query as it is.`)
	}
}

/** A query builder, or raw SQL. */
export type Statement<Row> = { compile: (db: Db) => CompiledQuery<Row> }

export type Precompiled<Values, Form, Row> = (db: Db, values: Values, form: Form) => Promise<Row[]>

/**
 * A prepared statement that is also built only once. Measured: 23% more 4 KB uploads a second, and 20% more downloads.
 * `build` gets placeholders for `values`, and may only pass them to the query. Whatever changes the statement's text belongs in `form`.
 */
export function precompiled<Values extends object, Row, Form = void>(
	build: (db: Db, values: Values, form: Form) => Statement<Row>
): Precompiled<Values, Form, Row> {
	const forms = new Map<string, CompiledQuery<Row>>()

	function compile(db: Db, values: Values, form: Form): CompiledQuery<Row> {
		const query = build(db, mapValues(values, (_value, name) => new Slot(String(name))) as Values, form).compile(db)

		return { ...query, sql: `${query.sql} ${PREPARED_TAG}` }
	}

	return async (db, values, form) => {
		const key = `${JSON.stringify(form)} ${Object.keys(values).join()}`
		const query = forms.get(key) ?? compile(db, values, form)
		const parameters = query.parameters.map(given => (given instanceof Slot ? values[given.name as keyof Values] : given))

		forms.set(key, query)

		return (await db.executeQuery<Row>({ ...query, parameters })).rows
	}
}
