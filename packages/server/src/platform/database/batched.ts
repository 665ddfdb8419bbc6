import { mapValues } from "es-toolkit"
import { sql, type Expression } from "kysely"
import pg from "pg"
import { inBatches } from "@/platform/batches"
import { forLookUps } from "./connect"
import type { Db } from "./db"
import { precompiled } from "./prepared"

function isBadValue(error: unknown): boolean {
	return error instanceof pg.DatabaseError && error.code?.startsWith("22") === true
}

/** Turns concurrent calls on one pool, or in one transaction, into one call of `run`, which answers each input in order. */
export function batched<Input, Answer = void>(
	run: (db: Db, inputs: Input[]) => Promise<Answer[]> | Promise<void>
): (db: Db, input: Input) => Promise<Answer> {
	const queues = new WeakMap<Db, (input: Input) => Promise<Answer>>()

	return async (db, input) => {
		const queue = queues.get(db) ?? inBatches<Input, Answer>(inputs => run(db, inputs))

		queues.set(db, queue)

		try {
			return await queue(input)
		} catch (error) {
			if (db.isTransaction || !isBadValue(error)) {
				throw error
			}

			// The bad value may have been another caller's, so this one is retried alone.
			return (await run(db, [input]))?.[0] as Answer
		}
	}
}

/** Each value's type in SQL. The values are sent as JSON. */
export type SqlTypes<Values> = Record<keyof Values, string>

/**
 * A query for one row by its key, batched with those of other requests. Callers with equal keys share a row, so it must not be changed.
 * `build` gets placeholders for the values, and may only pass them to the query.
 * Measured: 53% more 4 KB downloads a second than with a statement for each request.
 */
export function lookUp<Values extends object, Row>(
	types: SqlTypes<Values>,
	build: (db: Db, values: Values) => Expression<Row>
): (db: Db, values: Values) => Promise<Readonly<Row> | undefined> {
	const placeholders = mapValues(types, (_type, name) => sql.ref(`input.${String(name)}`)) as Values
	const fields = sql.raw(
		Object.entries(types)
			.map(([name, type]) => `"${name}" ${type}`)
			.join()
	)
	const columns = sql.join(Object.keys(types).map(name => sql.ref(name)))

	const select = precompiled(
		(db, { inputs }: { inputs: string }) => sql<Row & { place: number }>`
			select input.place, found.*
			from rows from (json_to_recordset(${inputs}) as (${fields})) with ordinality input (${columns}, place),
				lateral (select * from ${build(db, placeholders)} one limit 1) found`
	)

	const find = batched(async (db, inputs: string[]) => {
		const distinct = [...new Set(inputs)]
		const rows = await select(forLookUps(db), { inputs: `[${distinct.join()}]` })
		const found = new Map(rows.map(row => [distinct[row.place - 1], row]))

		return inputs.map(input => found.get(input))
	})

	return (db, values) => find(db, JSON.stringify(values))
}
