import { sql } from "kysely"
import pg from "pg"

const MARK = "/* prepared */"
const statementNames = new Map<string, string>()

/**
 * Ends a statement that each connection should plan once: `query.modifyEnd(prepared)`. It suits hot look-ups whose text takes few
 * forms, and not searches, whose best plan depends on their values.
 */
export const prepared = sql.raw(MARK)

/** Kysely names no statement, and pg prepares only named ones. */
export class PreparingClient extends pg.Client {
	override query(...args: unknown[]): never {
		const [text, values] = args

		if (typeof text === "string" && text.includes(MARK)) {
			const name = statementNames.get(text) ?? `s${statementNames.size}`

			statementNames.set(text, name)

			return Reflect.apply(super.query, this, [{ name, text, values }]) as never
		}

		return Reflect.apply(super.query, this, args) as never
	}
}
