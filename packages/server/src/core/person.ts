import type { Person } from "@bcs/shared/api/common"
import { sql, type RawBuilder } from "kysely"

/** The member whom a column names, as the API shows them. It is null where the column is. */
export function personWithId(column: string): RawBuilder<Person> {
	return sql`(select json_build_object('id', person.id, 'displayName', person.display_name) from users person where person.id = ${sql.ref(column)})`
}
