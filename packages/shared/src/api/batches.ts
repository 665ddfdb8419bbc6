import { z } from "zod"
import { errors, type ErrorCode, problems, type Problem } from "../errors"
import { MAX_BATCH_ENTRIES } from "../rules/limits"
import { id, idParams, withReason } from "./common"
import { itemKind } from "./files"
import type { RouteTable } from "./route"

/** What becomes of a file whose name is taken by one with other contents. */
export const onClash = z.enum(["version", "keepBoth", "skip"], "malformed")

// The path and date are checked entry by entry, with `checkEntry`, so that a bad one fails alone.
const batchEntry = z.object({ path: z.string("required"), kind: itemKind, modifiedAt: z.string().nullish() })

function entriesOf<Entry extends z.ZodType>(entry: Entry): z.ZodArray<Entry> {
	return z.array(entry, "required").max(MAX_BATCH_ENTRIES, "too_many_files")
}

/** The first part of a batch. `reason` is needed to give a voucher a new version. */
export const batchManifest = withReason.extend({ onClash: onClash.default("version"), entries: entriesOf(batchEntry) })

const failure = {
	code: z.enum(Object.keys(errors) as ErrorCode[]).optional(),
	/** What is wrong with the name or date, when `code` is `invalid`. */
	problem: z.enum(Object.keys(problems) as Problem[]).optional()
}

export const batchItem = z.object({
	path: z.string(),
	outcome: z.enum(["created", "versioned", "unchanged", "skipped", "failed"]),
	/** Null for an entry that failed, and for one skipped in favour of an item that the caller cannot view. */
	id: id.nullable(),
	...failure
})

export const comparison = z.object({
	path: z.string(),
	/** A file is the `same` when its size and modification time are. */
	state: z.enum(["new", "same", "differs", "failed"]),
	/** The stored file that differs. */
	id: id.optional(),
	/** That of the stored file when only the time differs, so that the caller can tell whether the contents do. */
	sha256: z.string().optional(),
	isVoucher: z.boolean().optional(),
	...failure
})

export const compareBody = z.object({ entries: entriesOf(batchEntry.extend({ size: z.int().min(0).optional() })) })

export const batchRoutes = {
	uploadBatch: {
		method: "POST",
		path: "/folders/:id/batch",
		scope: "member",
		params: idParams,
		multipart: true,
		reply: z.object({ items: z.array(batchItem) })
	},
	compareBatch: {
		method: "POST",
		path: "/folders/:id/batch/compare",
		scope: "member",
		params: idParams,
		body: compareBody,
		reply: z.object({ items: z.array(comparison) })
	}
} as const satisfies RouteTable

export type OnClash = z.infer<typeof onClash>
export type BatchEntry = z.infer<typeof batchEntry>
export type BatchManifest = z.infer<typeof batchManifest>
export type BatchItem = z.infer<typeof batchItem>
export type Comparison = z.infer<typeof comparison>
export type CompareBody = z.infer<typeof compareBody>
