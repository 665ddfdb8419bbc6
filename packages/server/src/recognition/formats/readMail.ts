import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { uniq } from "es-toolkit"
import { compile, type FormatCallback } from "html-to-text"
import PostalMime, { type Attachment, type Email } from "postal-mime"
import { MAIL_LIMITS, MAX_MAIL_HTML_LENGTH, MAX_TEXT_LENGTH, MAX_XML_DEPTH } from "@/platform/decoder/limits"
import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import { findDocumentType } from "@/recognition/fields/documentType"
import { voucherFieldsIn } from "@/recognition/fields/voucherFields"
import { rowsOfText } from "@/recognition/layout/rowsOfText"

const MAX_ATTACHMENTS_READ = 3

const FORWARD_OR_REPLY = /^\s*(fwd?|re|転送)\s*[:：]/i

const cell: FormatCallback = (element, walk, builder) => {
	walk(element.children, builder)
	builder.addLiteral("\t")
}

const textOfHtml = compile({
	wordwrap: false,
	limits: { maxDepth: MAX_XML_DEPTH },
	formatters: { cell },
	selectors: [
		{ selector: "a", format: "inline" },
		{ selector: "tr", format: "block" },
		...["td", "th"].map(selector => ({ selector, format: "cell" })),
		...["h1", "h2", "h3", "h4", "h5", "h6"].map(selector => ({ selector, format: "block" })),
		...["img", "title", '[style*="display:none"]', '[style*="display: none"]'].map(selector => ({ selector, format: "skip" }))
	]
})

/** The day of sending dates a receipt that names no day. For any other mail it is only offered. */
async function readBody({ text = "", html = "", subject = "", date = "" }: Email, options: ReadingOptions): Promise<VoucherReading> {
	const bodies = [text.slice(0, MAX_TEXT_LENGTH), textOfHtml(html.slice(0, MAX_MAIL_HTML_LENGTH))]
	const readings = bodies.filter(body => body.trim() !== "").map(body => rowsOfText(body.replace(/^(> ?)+|(?<!\t)\t+$/gm, "")))
	const read = await voucherFieldsIn(readings, options)
	const docType = read.docType ?? findDocumentType(rowsOfText(subject.replace(/[【】[\]\s]|の/g, "\n")))
	const sent = Number.isNaN(Date.parse(date)) || FORWARD_OR_REPLY.test(subject) ? [] : [dateInJapan(new Date(date))]
	const isUndated = read.txDate === null && read.alternatives.txDate.length === 0
	const txDate = isUndated && docType === "receipt" ? (sent[0] ?? null) : read.txDate
	const offered = txDate === null ? uniq([...read.alternatives.txDate, ...sent]) : read.alternatives.txDate

	return { ...read, docType, txDate, alternatives: { ...read.alternatives, txDate: offered } }
}

/** A picture that the HTML shows is a logo or a banner. */
function isEnclosure({ related, mimeType }: Attachment): boolean {
	return !(related && mimeType.startsWith("image/")) && !/signature|calendar|vcard/.test(mimeType)
}

/** An attached voucher comes before the letter that covers it. Several with different totals leave the choice to the member. */
export async function readMail(
	bytes: Buffer,
	options: ReadingOptions,
	readAttachment: (bytes: Buffer) => Promise<VoucherReading | null>
): Promise<VoucherReading> {
	const mail = await PostalMime.parse(bytes, MAIL_LIMITS)
	const body = await readBody(mail, options)
	const vouchers: VoucherReading[] = []

	for (const { content } of mail.attachments.filter(isEnclosure).slice(0, MAX_ATTACHMENTS_READ)) {
		const reading = await readAttachment(Buffer.from(content as ArrayBuffer))

		if (reading?.docType) {
			vouchers.push(reading)
		}
	}

	// A voucher in another currency has no amount, and still says more than a letter that has none.
	const inYen = vouchers.filter(reading => reading.amountYen !== null)
	const attached = inYen.length > 0 || body.amountYen !== null ? inYen : vouchers.filter(reading => reading.txDate !== null)

	const [first] = attached
	const amounts = uniq(attached.flatMap(reading => reading.amountYen ?? []))

	if (!first) {
		return body
	}

	const voucher = { ...first, txDate: first.txDate ?? body.txDate, counterparty: first.counterparty ?? body.counterparty }
	const dates = uniq(attached.flatMap(reading => reading.txDate ?? []))

	return amounts.length === 1 || (amounts.length === 0 && dates.length === 1)
		? voucher
		: { ...voucher, txDate: null, amountYen: null, alternatives: { ...first.alternatives, txDate: dates, amountYen: amounts } }
}
