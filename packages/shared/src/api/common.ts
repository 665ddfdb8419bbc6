import { z } from "zod"
import { MAX_PAGE_SIZE } from "../rules/limits"
import { LEVELS } from "../rules/rights"
import { linesOfText } from "../rules/text"

export const id = z.guid("malformed").toLowerCase()

/** ISO 8601 also has a year 0 and offsets of up to a day, which PostgreSQL refuses. The first day is left for time zones. */
function isStorable(text: string): boolean {
	const time = Date.parse(text)

	return time >= Date.parse("0001-01-02") && time <= Date.parse("9999-12-31T23:59:59.999Z") && !/[+-](1[6-9]|2\d):\d\d$/.test(text)
}

export const instant = z.iso.datetime({ offset: true, error: "malformed" }).refine(isStorable, "malformed")
export const plainDate = z.iso.date("malformed").refine(isStorable, "malformed")
export const level = z.enum(LEVELS)
export const principalType = z.enum(["user", "group"])
export const idParams = z.object({ id })

/** When a file's contents last changed, in UTC and to the millisecond. The years are those that any file system can state. */
export const modificationTime = instant
	.transform(text => new Date(text).toISOString())
	.refine(utc => utc >= "1600" && utc < "9999", "malformed")

export const person = z.object({ id: z.string(), displayName: z.string() })

/** Why a voucher was changed, replaced, deleted or restored. */
export const reason = linesOfText(500)
export const withReason = z.object({ reason: reason.optional() })

export const pageQuery = z.object({
	cursor: z.string().max(4000).optional(),
	limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100)
})

export function pageOf<Item extends z.ZodType>(
	item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
	return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

export type Person = z.infer<typeof person>
export type PrincipalType = z.infer<typeof principalType>
export type PageQuery = z.infer<typeof pageQuery>
export type Page<Item> = { items: Item[]; nextCursor: string | null }
