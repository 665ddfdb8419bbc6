import { sql } from "kysely"

/**
 * Ends a subquery that PostgreSQL must plan on its own: it neither flattens a subquery with an offset nor pushes conditions into it.
 * Use it to keep a lookup on its index where stale statistics, as after a bulk upload, would lead the planner to scan a table.
 */
export const plannerFence = sql`offset 0`
