import { keyBy, mapValues, memoize } from "es-toolkit"
import { sql, type Expression, type RawBuilder } from "kysely"
import pg from "pg"
import { inBatches, newLane, type Lane } from "@/platform/batches"
import { forLookUps } from "./connect"
import type { Db } from "./db"
import { precompiled } from "./prepared"

type Run<Ask, Answer> = (db: Db, asks: Ask[]) => Promise<Answer[]> | Promise<void>

function isBadValue(error: unknown): boolean {
	return error instanceof pg.DatabaseError && error.code?.startsWith("22") === true
}

/**
 * Makes one statement of the calls that come together on one pool or in one transaction, since a trip to the database costs several
 * times what a row does. `run` answers each ask in order.
 */
export function together<Ask, Answer = void>(
	run: Run<Ask, Answer>,
	laneOn: (db: Db) => Lane = newLane
): (db: Db, ask: Ask) => Promise<Answer> {
	const queues = new WeakMap<Db, (ask: Ask) => Promise<Answer>>()

	return async (db, ask) => {
		const queue = queues.get(db) ?? inBatches<Ask, Answer>(asks => run(db, asks), laneOn(db))

		queues.set(db, queue)

		try {
			return await queue(ask)
		} catch (error) {
			if (db.isTransaction || !isBadValue(error)) {
				throw error
			}

			// The value may have been another caller's.
			return (await run(db, [ask]))?.[0] as Answer
		}
	}
}

/** Each value's type in SQL. The values travel as JSON. */
export type SqlTypes<Values> = Record<keyof Values, string>

function columnsOf(types: Record<string, string>): RawBuilder<unknown> {
	return sql.join(Object.keys(types).map(name => sql.ref(name)))
}

/** The asks, given as a JSON array, as a table named `asked`. Its `place` counts from 1. */
export function askedRows(asks: string, types: Record<string, string>): RawBuilder<unknown> {
	const fields = Object.entries(types).map(([name, type]) => `"${name}" ${type}`)

	return sql`rows from (json_to_recordset(${asks}) as (${sql.raw(fields.join())})) with ordinality asked (${columnsOf(types)}, place)`
}

/**
 * An insert of the rows that come together. `build` gets the list of their columns and the rows as a table, and returns their ids
 * and whatever else their callers want.
 */
export function insertTogether<Row extends { id: string }, Returned extends { id: string }>(
	types: SqlTypes<Row>,
	build: (columns: RawBuilder<unknown>, asked: RawBuilder<unknown>) => RawBuilder<Returned>
): (db: Db, row: Row) => Promise<Returned | undefined> {
	const insert = precompiled((_db, { asks }: { asks: string }) => build(columnsOf(types), askedRows(asks, types)))

	return together(async (db, rows: Row[]) => {
		const returned = keyBy(await insert(db, { asks: JSON.stringify(rows) }), row => row.id)

		return rows.map(row => returned[row.id])
	})
}

// Look-ups of every kind take turns. Requests then move from step to step in groups, and do not each make trips of their own.
const lookUpLane = memoize((_db: Db) => newLane(), { cache: new WeakMap() as Map<Db, Lane> })

/**
 * A query for one row by its key, run together with those of other requests. Equal asks share their row, so it must not be changed.
 * `build` gets stand-ins for the values, and may only pass them on.
 */
export function lookUp<Values extends object, Row>(
	types: SqlTypes<Values>,
	build: (db: Db, values: Values) => Expression<Row>
): (db: Db, values: Values) => Promise<Readonly<Row> | undefined> {
	const standIns = mapValues(types, (_type, name) => sql.ref(`asked.${String(name)}`)) as Values

	const select = precompiled(
		(db, { asks }: { asks: string }) =>
			sql<Row & { place: number }>`
				select asked.place, found.* from ${askedRows(asks, types)}, lateral (select * from ${build(db, standIns)} one limit 1) found`
	)

	const ask = together(async (db, asks: string[]) => {
		const distinct = [...new Set(asks)]
		const rows = await select(forLookUps(db), { asks: `[${distinct.join()}]` })
		const found = new Map(rows.map(row => [distinct[row.place - 1], row]))

		return asks.map(each => found.get(each))
	}, lookUpLane)

	return (db, values) => ask(db, JSON.stringify(values))
}
