import { maxBy } from "es-toolkit"
import type { DocumentType } from "@/platform/decoder/results"
import type { Row } from "@/recognition/layout/rows"
import { compact } from "./labels"

const TITLES: [DocumentType, RegExp][] = [
	["receipt", /領.?収.?[書証正]|^.?収[書証]$|領収$|レシート|買上.?(票|明細)|売上票|利用(証明|明細|控)|receipt/i],
	["quote", /見積.?書|御見積$|quotation|estimate/i],
	// Receipts call themselves 適格請求書 too.
	["invoice", /(?<!適格|簡易)請求(明細)?書|^適格請求書$|invoice/i],
	["contract", /契約書|覚書|合意書|agreement|contract/i]
]

const TILL_WORDS = /\d時\d+分|印紙税|釣|預|レジ|現[金計]|買上|領収|[内外]税|\d\d:\d\d/

/** The largest title decides, since an invoice may mention a receipt or a quote in its small print. */
export function findDocumentType(rows: Row[]): DocumentType | null {
	const titles = rows.flatMap((row, index) =>
		[row, ...row.pieces].flatMap(({ text, height }) => {
			const type = compact(text).length <= 16 ? TITLES.find(([, pattern]) => pattern.test(compact(text)))?.[0] : undefined

			return type ? [{ type, weight: height * (index < 6 ? 1.3 : 1) }] : []
		})
	)

	const says = (pattern: RegExp): boolean => rows.some(row => pattern.test(compact(row.text)))

	return maxBy(titles, title => title.weight)?.type ?? (says(/請求(金額|額|申)/) ? "invoice" : says(TILL_WORDS) ? "receipt" : null)
}
