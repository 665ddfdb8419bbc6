import { maxBy } from "es-toolkit"
import type { DocumentType } from "@/platform/decoder/results"
import type { Row } from "@/recognition/layout/rows"
import { compact } from "./labels"

/** Delivery notes and orders are filed as "other", but have dates of their own. */
export type Form = DocumentType | "delivery" | "order"

const MAX_TITLE_LENGTH = 18

/** The first that matches decides. The number weighs a title against the others on its page. */
const TITLES: [Form, RegExp, number][] = [
	["receipt", /領.?収.?[書証正]|^.?収[書証]$|領収$|受領[書証]|レシート|買上.?(票|明細)|売上票|(支払い?|購入)証明|receipt/i, 1],
	["quote", /見積.?書|^[御お]?見積も?り?$|quotation|estimate|^quote$/i, 1],
	["invoice", /(?<!適格|簡易)請求(明細)?書|invoice/i, 1],
	["contract", /契約書|覚書|合意書|agreement|contract/i, 1],
	// Receipts and invoices also call themselves by these names.
	["invoice", /^適格請求書$/, 0.5],
	["receipt", /利用証明|簡易請求書/, 0.5],
	["delivery", /納品(明細)?書|deliverynote|packingslip/i, 0.5],
	["order", /[発受]注書|注文請?書|purchaseorder/i, 0.5]
]

/** The number after a title, or the order that it is for, as in 注文番号123の領収書. */
const AROUND_TITLE = /(No\.?|#)[\w-]*\d$|^.*\dの(?=..書$)/i

/** 請求書番号 and 領収書は発行しません name a document without being its title. */
const MENTION = /(書|invoice|receipt)[^\p{L}]?(番号|[はのをにがと]|発行|日|no|#|number|date|total|amount)|。/iu

/** For a document without a title. The first that any line says decides. */
const WORDINGS: [Form, RegExp][] = [
	["receipt", /(領収|受領)(いた|致)?しました|正に?(領収|受領)|(領収|受領)(金額|日)|釣|預(?!金)|現計|amountpaid/i],
	["invoice", /請求(金額|額|申|いた|し)|(amount|balance|total)due/i],
	["quote", /見積(金額|申|有効)/],
	["receipt", /\d時\d+分|利用(明細|控)|印紙税|レジ|現金|買上|領収|[内外]税|\d\d:\d\d/]
]

/** The largest title decides, since an invoice may mention a receipt or a quote in its small print. */
export function findForm(rows: Row[]): Form | null {
	const titles = rows.flatMap((row, index) =>
		[row, ...row.pieces].flatMap(({ text, height }) => {
			const line = compact(text).replace(AROUND_TITLE, "")
			const title = line.length <= MAX_TITLE_LENGTH && !MENTION.test(line) && TITLES.find(([, pattern]) => pattern.test(line))
			const isLabel = /(No\.?|#) ?[\w-]*\d$/i.test(text)

			return title ? [{ form: title[0], weight: title[2] * height * (index < 6 ? 1.3 : 1) * (isLabel ? 0.6 : 1) }] : []
		})
	)

	const isSaid = ([, pattern]: [Form, RegExp]): boolean => rows.some(row => pattern.test(compact(row.text)))

	return maxBy(titles, title => title.weight)?.form ?? WORDINGS.find(isSaid)?.[0] ?? null
}

export function findDocumentType(rows: Row[]): DocumentType | null {
	const form = findForm(rows)

	return form === "delivery" || form === "order" ? null : form
}
