import { foldForSearch } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"

/** Whether a column of folded text, indexed on `grams(column)`, contains what was typed. `%` and `_` are literal. */
export function containsText(column: string, typed: string): RawBuilder<SqlBool> {
	const folded = foldForSearch(typed)

	return sql`(grams(${sql.ref(column)}) @> grams(${folded}) and strpos(${sql.ref(column)}, ${folded}) > 0)`
}
