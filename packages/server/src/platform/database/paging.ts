import { setImmediate } from "node:timers/promises"
import type { Page } from "@bcs/shared/api/common"
import { invalidField } from "@bcs/shared/errors"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { z } from "zod"
import { awaitedLater } from "@/platform/workAhead"

/** Text that PostgreSQL can take, for a cursor's schema. */
export const cursorText = z.string().regex(/^[^\0]*$/)

export function writeCursor(position: unknown[]): string {
	return Buffer.from(JSON.stringify(position)).toString("base64url")
}

export function readCursor<Position>(cursor: string | undefined, shape: z.ZodType<Position>): Position | undefined {
	try {
		return cursor ? shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString())) : undefined
	} catch {
		throw invalidField("cursor", "malformed")
	}
}

/** The rows that follow a position in the order of these columns. With no position, all of them. */
export function beyond(
	columns: (string | RawBuilder<unknown>)[],
	position: readonly unknown[] | undefined,
	direction: "asc" | "desc"
): RawBuilder<SqlBool> {
	if (!position) {
		return sql`true`
	}

	const keys = columns.map(column => (typeof column === "string" ? sql.ref(column) : column))

	return sql`(${sql.join(keys)}) ${sql.raw(direction === "asc" ? ">" : "<")} (${sql.join(position)})`
}

/** Takes the rows of a query limited to `limit + 1`: the extra row tells that there is another page. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown[]): Page<Row> {
	const last = rows.length > limit ? rows[limit - 1] : undefined

	return { items: rows.slice(0, limit), nextCursor: last === undefined ? null : writeCursor(positionOf(last)) }
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
	return { items: page.items.map(toItem), nextCursor: page.nextCursor }
}

/** Every page of a list, with no connection held in between. The next is fetched while the caller works through one. */
export async function* eachPage<Fetched extends Page<unknown>>(
	fetchPage: (cursor: string | undefined) => Promise<Fetched>
): AsyncGenerator<Fetched> {
	for (let next: Promise<Fetched> | null = fetchPage(undefined); next;) {
		const page: Fetched = await next

		next = page.nextCursor ? awaitedLater(fetchPage(page.nextCursor)) : null

		// The query would otherwise be sent only after the caller's work.
		await setImmediate()

		yield page
	}
}

export async function* allPages<Item>(fetchPage: (cursor: string | undefined) => Promise<Page<Item>>): AsyncGenerator<Item> {
	for await (const { items } of eachPage(fetchPage)) {
		yield* items
	}
}
