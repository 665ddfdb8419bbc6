import { instant } from "@bcs/shared/api/common"
import { sql } from "kysely"
import { z } from "zod"
import { cursorText } from "@/platform/database/paging"
import { itemModifiedAt } from "./items.queries"

/** What a list of items can be sorted by: the column of a row named `item`, and its form in a cursor. */
export const ORDERS = {
	name: { column: sql.ref<string>("item.sortName"), key: cursorText },
	updatedAt: { column: sql.ref<string>("item.updatedAt"), key: instant },
	modifiedAt: { column: itemModifiedAt, key: instant },
	size: { column: sql.ref<number>("item.size"), key: z.int() }
} as const
