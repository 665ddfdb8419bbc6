import { z } from "zod"
import { expectedValues } from "../rules/conflicts"
import { itemName } from "../rules/names"
import { lineOfText, linesOfText } from "../rules/text"
import { typedAmount, typedDate, typedRegistrationNumber } from "../rules/typedValues"
import { id, idParams, instant, level, pageOf, pageQuery, person, plainDate, withReason } from "./common"
import { deleteQuery } from "./files"
import { issuer } from "./issuers"
import type { RouteTable } from "./route"

export const MAX_VOUCHER_PAGES = 100
export const MAX_MISSING_LISTED = 10
export const MAX_CHECKED_AT_ONCE = 500

/** The author of recognition's changes in a voucher's history. */
export const RECOGNITION_USER = { id: "system-ocr", displayName: "system-ocr" }

export const docType = z.enum(["invoice", "receipt", "quote", "contract", "other"])

/** Paper that was scanned, or a document that was exchanged as data. The law treats the two differently. */
export const voucherSource = z.enum(["scan", "electronic"])

export const keepPaperReason = z.enum(["low_resolution", "not_colour", "late"])

/** What a member can set, as typed. Null empties a field. `changesTo` adds the rules that depend on today. */
export const voucherAttributes = z.object({
	txDate: typedDate.nullable(),
	counterparty: lineOfText(200).min(1, "required").nullable(),
	amountYen: typedAmount.nullable(),
	docType,
	source: voucherSource,
	receivedDate: typedDate.nullable(),
	registrationNumber: typedRegistrationNumber.nullable(),
	ledgerRef: lineOfText(100).min(1, "required").nullable(),
	memo: linesOfText(1000).min(1, "required").nullable()
})

export const voucherField = voucherAttributes.keyof()

export const voucher = z.object({
	id,
	fileId: id,
	txDate: plainDate.nullable(),
	counterparty: z.string().nullable(),
	amountYen: z.number().nullable(),
	docType,
	source: voucherSource,
	receivedDate: plainDate.nullable(),
	registrationNumber: z.string().nullable(),
	ledgerRef: z.string().nullable(),
	memo: z.string().nullable(),
	ocrStatus: z.enum(["none", "queued", "done", "failed"]),
	confirmed: z.boolean(),
	confirmedBy: person.nullable(),
	confirmedAt: instant.nullable(),
	/** By accounting. Any later change clears it. */
	checked: z.boolean(),
	/** Another voucher that the caller can see has the same file, or the same date, amount and counterparty. */
	duplicate: z.boolean(),
	/** The fields that recognition filled and nobody has confirmed. */
	proposed: z.array(voucherField),
	keepPaper: z.array(keepPaperReason),
	revision: z.number(),
	/** By the server's clock. Nothing changes it. */
	savedAt: instant,
	submittedBy: person,
	deleted: z.boolean(),
	level,
	name: z.string(),
	folderId: id,
	/** True below a folder that is for company networks only. */
	inMarkedFolder: z.boolean(),
	currentVersionId: id,
	mime: z.string(),
	size: z.number(),
	sha256: z.string()
})

/** Other plausible readings, best first. */
export const alternatives = z.object({ txDate: z.array(plainDate), counterparty: z.array(z.string()), amountYen: z.array(z.number()) })

export const duplicate = voucher
	.pick({ id: true, name: true, savedAt: true, submittedBy: true, inMarkedFolder: true })
	.extend({ same: z.enum(["file", "attributes"]) })

/**
 * Where the latest reading disagrees with what the voucher held. Values are text, as in the history. An `applied` one has replaced a
 * proposal from an earlier file. Any other is only offered, until a save changes its field or dismisses it.
 */
export const difference = z.object({
	field: voucherField,
	oldValue: z.string().nullable(),
	newValue: z.string().nullable(),
	applied: z.boolean()
})

export const voucherDetail = voucher.extend({
	alternatives,
	/** Null without a registration number, and while the operator has loaded no register. */
	issuer: issuer.nullable(),
	/** Up to five vouchers that look like this one, among those that the caller can see. */
	duplicates: z.array(duplicate),
	differences: z.array(difference)
})

export const voucherEdit = z.object({
	id: z.number(),
	/** An attribute; "file", whose values are version numbers; or "deleted", "confirmed" or "checked", whose values are "true" and "false". */
	field: z.enum([...voucherField.options, "file", "deleted", "confirmed", "checked"]),
	oldValue: z.string().nullable(),
	newValue: z.string().nullable(),
	reason: z.string().nullable(),
	user: person,
	at: instant
})

/** `source` defaults to "scan" for pictures and "electronic" for anything else. */
export const fileAsVoucherBody = z.object({ docType: docType.optional(), source: voucherSource.optional() })
export const voucherUploadFields = fileAsVoucherBody.extend({ name: itemName.optional(), folderId: id.optional() })

export const saveVoucherBody = voucherAttributes.partial().extend({
	...withReason.shape,
	revision: z.int32("required"),
	expected: expectedValues(voucherField.options),
	/** The fields whose `differences` the member has seen and declined. */
	dismiss: z.array(voucherField).max(voucherField.options.length).optional()
})

export const emptyField = voucherField.exclude(["docType", "source"])

/** A form sends the fields left blank too. */
function unlessBlank<Schema extends z.ZodType>(schema: Schema): z.ZodOptional<z.ZodType<z.output<Schema> | undefined, unknown>> {
	return z.preprocess(value => (typeof value === "string" && value.trim() === "" ? undefined : value), schema.optional()).optional()
}

const RANGES = ["date", "amount", "received", "saved"] as const

export const voucherFilter = z
	.object({
		dateFrom: unlessBlank(typedDate),
		dateTo: unlessBlank(typedDate),
		amountFrom: unlessBlank(typedAmount),
		amountTo: unlessBlank(typedAmount),
		counterparty: unlessBlank(lineOfText(200)),
		docType: unlessBlank(docType),
		source: unlessBlank(voucherSource),
		receivedFrom: unlessBlank(typedDate),
		receivedTo: unlessBlank(typedDate),
		savedFrom: unlessBlank(typedDate),
		savedTo: unlessBlank(typedDate),
		registrationNumber: unlessBlank(typedRegistrationNumber),
		ledgerRef: unlessBlank(lineOfText(100)),
		memo: unlessBlank(lineOfText(200)),
		submittedBy: unlessBlank(id),
		confirmed: unlessBlank(z.stringbool()),
		checked: unlessBlank(z.stringbool()),
		duplicate: unlessBlank(z.stringbool()),
		keepPaper: unlessBlank(z.stringbool()),
		/** The date, the amount or the counterparty is empty. */
		incomplete: unlessBlank(z.stringbool()),
		empty: unlessBlank(emptyField),
		/** For administrators. */
		deleted: unlessBlank(z.enum(["include", "only"]))
	})
	.superRefine((filter, check) => {
		for (const range of RANGES) {
			const from = filter[`${range}From`]
			const to = filter[`${range}To`]

			if (from !== undefined && to !== undefined && from > to) {
				check.addIssue({ code: "custom", path: [`${range}To`], message: "range_reversed" })
			}
		}
	})

export const voucherSort = z.enum(["txDate", "amountYen", "counterparty"])

/** A search and its order, which is descending unless it says otherwise. Vouchers whose sorted field is empty come last. */
export const voucherList = voucherFilter.safeExtend({ sort: unlessBlank(voucherSort), direction: unlessBlank(z.enum(["asc", "desc"])) })

export const vouchersQuery = voucherList.safeExtend(pageQuery.shape)

export const checkVouchersBody = z.object({
	ids: z.array(id).min(1).max(MAX_CHECKED_AT_ONCE),
	checked: z.boolean(),
	/** The `revision` that the caller saw, by id. If any has changed since, nothing is set and the answer is 409 `stale`. */
	revisions: z.record(id, z.int32()).optional()
})

export const voucherTotals = z.object({
	count: z.number(),
	totalYen: z.number(),
	withoutAmount: z.number(),
	unconfirmed: z.number(),
	unchecked: z.number(),
	incomplete: z.number(),
	duplicate: z.number(),
	keepPaper: z.number(),
	/** False for anyone but an administrator: the figures cover only what the caller can see. */
	complete: z.boolean(),
	/** True away from company networks, if the caller has vouchers that open only there. `complete` is then false for everyone. */
	leavesOutMarked: z.boolean()
})

/** The versions of a search's vouchers that an export found lost or damaged: how many, and the latest few. */
export const missingOriginals = z.object({
	count: z.number(),
	originals: z.array(
		voucher.pick({ name: true, txDate: true, counterparty: true, amountYen: true }).extend({ voucherId: id, version: z.number() })
	)
})

export const voucherRoutes = {
	uploadVoucher: { method: "POST", path: "/vouchers", scope: "member", multipart: true, reply: voucherDetail, creates: true },
	fileAsVoucher: {
		method: "POST",
		path: "/files/:id/voucher",
		scope: "member",
		params: idParams,
		body: fileAsVoucherBody.nullish(),
		reply: voucherDetail,
		creates: true
	},
	listVouchers: { method: "GET", path: "/vouchers", scope: "member", query: vouchersQuery, reply: pageOf(voucher) },
	totalVouchers: { method: "GET", path: "/vouchers/totals", scope: "member", query: voucherFilter, reply: voucherTotals },
	exportVouchers: { method: "GET", path: "/vouchers/export.zip", scope: "member", query: voucherList, sends: "application/zip" },
	exportVoucherList: { method: "GET", path: "/vouchers/export.csv", scope: "member", query: voucherList, sends: "text/csv" },
	checkVouchers: { method: "POST", path: "/vouchers/check", scope: "member", body: checkVouchersBody },
	listMissingOriginals: { method: "GET", path: "/vouchers/missing", scope: "member", query: voucherFilter, reply: missingOriginals },
	getVoucher: { method: "GET", path: "/vouchers/:id", scope: "member", params: idParams, reply: voucherDetail },
	saveVoucher: { method: "PATCH", path: "/vouchers/:id", scope: "member", params: idParams, body: saveVoucherBody, reply: voucherDetail },
	deleteVoucher: {
		method: "DELETE",
		path: "/vouchers/:id",
		scope: "member",
		params: idParams,
		query: deleteQuery,
		body: withReason.nullish()
	},
	listVoucherEdits: {
		method: "GET",
		path: "/vouchers/:id/edits",
		scope: "member",
		params: idParams,
		query: pageQuery,
		reply: pageOf(voucherEdit)
	},
	readVoucherAgain: { method: "POST", path: "/vouchers/:id/ocr", scope: "member", params: idParams, reply: voucherDetail }
} as const satisfies RouteTable

export type DocType = z.infer<typeof docType>
export type VoucherSource = z.infer<typeof voucherSource>
export type KeepPaperReason = z.infer<typeof keepPaperReason>
export type VoucherAttributes = z.infer<typeof voucherAttributes>
export type VoucherField = z.infer<typeof voucherField>
export type Voucher = z.infer<typeof voucher>
export type Alternatives = z.infer<typeof alternatives>
export type Difference = z.infer<typeof difference>
export type MissingOriginals = z.infer<typeof missingOriginals>
export type Duplicate = z.infer<typeof duplicate>
export type VoucherDetail = z.infer<typeof voucherDetail>
export type VoucherEdit = z.infer<typeof voucherEdit>
export type FileAsVoucherBody = z.infer<typeof fileAsVoucherBody>
export type SaveVoucherBody = z.infer<typeof saveVoucherBody>
export type VoucherFilter = z.infer<typeof voucherFilter>
export type VoucherSort = z.infer<typeof voucherSort>
export type VoucherList = z.infer<typeof voucherList>
export type CheckVouchersBody = z.infer<typeof checkVouchersBody>
export type VouchersQuery = z.infer<typeof vouchersQuery>
export type VoucherTotals = z.infer<typeof voucherTotals>
