import { searchWords } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"

/** For `column like all(…)`: a pattern for each word typed. `%` and `_` are literal. */
export function wordPatterns(typed: string | undefined): string[] {
	return searchWords(typed).map(word => `%${word.replace(/[%_\\]/g, "\\$&")}%`)
}

/** Whether a column of folded text, indexed on `grams(column)`, contains each word typed. */
export function containsText(column: string, typed: string): RawBuilder<SqlBool> {
	const indexed = searchWords(typed).map(word => sql`grams(${sql.ref(column)}) @> grams(${word})`)

	return sql`(${sql.join([...indexed, sql`${sql.ref(column)} like all(${wordPatterns(typed)})`], sql` and `)})`
}
