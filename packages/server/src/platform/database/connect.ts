import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely"
import pg from "pg"
import type { Logger } from "pino"
import type { Db } from "./db"
import { PreparingClient } from "./prepared"

/** Sessions run in UTC, so "2027-01-06 08:00:00.5+00" needs only rearranging, which is ten times faster than a Date. */
function toInstant(text: string): string {
	if (!text.endsWith("+00") || text[4] !== "-") {
		return new Date(text).toISOString()
	}

	return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0").slice(0, 3)}Z`
}

const types = new pg.TypeOverrides()

types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.DATE, text => text)
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant)

export function openPool(url: string, max: number, log: Logger): pg.Pool {
	const pool = new pg.Pool({
		connectionString: url,
		max,
		types,
		keepAlive: true,
		// A new connection plans every statement again, which makes its first requests several times slower.
		idleTimeoutMillis: 120_000,
		connectionTimeoutMillis: 15_000,
		Client: PreparingClient,
		options: "-c timezone=UTC -c jit=off"
	})

	// A connection that breaks emits an error, idle or not, and with no listener that would end the process.
	pool.on("error", () => undefined)
	pool.on("connect", client => client.on("error", error => log.warn({ err: error }, "a database connection broke")))

	return pool
}

export function queryBuilderOn(pool: pg.Pool): Db {
	return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] })
}

export function violates(error: unknown, constraint: string): boolean {
	return error instanceof pg.DatabaseError && error.constraint === constraint
}
