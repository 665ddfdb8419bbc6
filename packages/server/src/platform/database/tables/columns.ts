import type { ColumnType } from "kysely"

/** Read as an ISO 8601 string, as the API gives it. Written as that or as a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>
export type OptionalInstant = ColumnType<string | null, Date | string | null | undefined, Date | string | null>

/** Read parsed, written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>
