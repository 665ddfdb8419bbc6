import type { Piece, Row } from "@/recognition/layout/rows"
import { mentionsOfDates } from "./date"
import { compact, labelNear, pieceAt } from "./labels"

export type Role =
	"billed" | "total" | "price" | "subtotal" | "taxable" | "tax" | "tendered" | "change" | "paid" | "discount" | "aside" | "item"

/** A number that may be money, with what its label says that it is. */
export type Figure = {
	value: number
	role: Role
	hasYenSign: boolean
	/** Written as a formal receipt writes its amount: ¥1,000-, 金1,000円 or ¥1,000(税込). */
	isFormal: boolean
	piece: Piece
}

// The recogniser has no 込 and few kana, and takes a double-width 計 for its halves or for a look-alike.
const KEI = "(?:計|言十|[針訂討許封升十])"

/** The first that matches decides. */
const ROLES: [Role, RegExp][] = [
	["aside", /点数|個数|数量|人数|残高|残額|前回|繰越|入金|累計|獲得|付与|番号|単価|距離|時間|No\.?$|TEL|FAX|[@〒×]$/i],
	["change", /釣|[鉤約鈞]銭?.?$|つり|返金|change/i],
	["tendered", /預|あずかり|投入|受取金|tender/i],
	["billed", /請求(金額|額|合計|総額)|領収(金額|額|合計)|見積(金額|額|合計|総額)|契約金額|amountdue|amountpaid/i],
	["discount", /(値引|割引|還元|クーポン|ポイント|源泉|discount)(?!後)/i],
	["taxable", /対象|課税|税対|対.額/],
	["subtotal", new RegExp(`小${KEI}|^小$|税抜|本体|税別|商品(代金|${KEI}|合計)|sub-?total`, "i")],
	["tax", /消費|[内外]税|税(額|等|合計|計|金額?)|標準税|軽減税|[湯泊油用]税|%税?\)?$|^\(?税$|tax|vat/i],
	[
		"total",
		new RegExp(`[合総会]${KEI}|[含台舎]計|総額|買上.?(金?額|計)|売上(金額|計)|支払.?(金額|額|総額)|利用(金額|額)|^[合計]$|total`, "i")
	],
	[
		"paid",
		/現[金計]|^信|信計|クレジット|カード|電子|交通系|支払|決済|商品券|金券|pay|visa|master|jcb|amex|suica|pasmo|icoca|waon|nanaco|edy|^iD|card|credit|cash/i
	],
	["price", /金額|料金|運賃|代金|amount/i]
]

const NUMBER =
	/(?<![\d/]|\d[-.:])(?:([-▲△]) ?)?([¥半羊夫Y] *)?([-▲△])?(\d{1,3}(?: ?[,.、] {0,2}\d{3})+(?!\d)|(?<=¥ *)\d{1,3}(?: \d{3})+(?![\d,.])|(?<=¥ *)\d(?: \d){2,}(?![\d,.])|\d+)/g
const NOT_MONEY = /^(?: *(?:[%点個名枚人件本回泊階号番年時分秒]|[kK]m|[pP](?![a-z])|ポイント)|[:/]|[.-] ?\d|\.? ?\d+ ?%)/

const YEN_AFTER = /^ *(円|[巴丹月門円H](?![\p{L}\d]))/u
const FORMAL_ENDING = /^ *円? *(\.?[-ー一也]( |$)|\((消[^\d抜別]{2,6}|税[^\d抜別]{0,3})\))/

function roleOf(label: string): Role {
	// 税込合計 and 合計(税込) are totals, whatever else they say about tax.
	const plain = label.replace(/\((消費)?税[^抜別)]{0,3}\)|税込み?|税[遅辺入送達認](?=.)/g, "").replace(/[:¥*・]+$/, "")

	return ROLES.find(([, pattern]) => pattern.test(plain))?.[0] ?? "item"
}

function withoutDates(text: string): string {
	return mentionsOfDates(text).reduce((rest, { start, end }) => rest.slice(0, start) + "/".repeat(end - start) + rest.slice(end), text)
}

/** Numbers that begin with a zero or run long without commas are codes. */
function isCode(written: string, hasSign: boolean): boolean {
	return /^0\d/.test(written) || (/^\d{8}/.test(written) && !hasSign)
}

function figuresInRow(rows: Row[], rowIndex: number): Figure[] {
	const row = rows[rowIndex] as Row
	const text = withoutDates(row.text)
	const figures: Figure[] = []

	let labelStart = 0

	for (const match of text.matchAll(NUMBER)) {
		const [whole, minusBefore, sign, minusAfter, written = ""] = match
		const end = match.index + whole.length
		const after = text.slice(end)
		const piece = pieceAt(row, end - 1)

		if (!piece || isCode(written, Boolean(sign)) || NOT_MONEY.test(after)) {
			continue
		}

		const label = compact(text.slice(labelStart, match.index))
		const isAfterKin = /(^|[^\p{L}]|券)金$/u.test(label)
		const hasYenSign = Boolean(sign) || isAfterKin || YEN_AFTER.test(after)
		const looksLikeMoney = hasYenSign || /\D/.test(written)
		const hasLabel = /\p{L}/u.test(label)
		const previous = figures.at(-1)

		// In 合計 3 ¥500 the count has lost its 点, and the label belongs to the second number.
		const count = previous && !/\p{L}{2}/u.test(label) && !previous.hasYenSign && previous.value < 100 ? figures.pop() : undefined
		const role = count?.role ?? roleOf(hasLabel || !looksLikeMoney ? label : labelNear(rows, rowIndex, piece))

		labelStart = end

		figures.push({
			value: Number(written.replace(/\D/g, "")),
			role: (minusBefore || minusAfter) && role !== "paid" ? "discount" : role,
			hasYenSign,
			isFormal: isAfterKin || (looksLikeMoney && FORMAL_ENDING.test(after)),
			piece
		})
	}

	return figures
}

export function figuresIn(rows: Row[]): Figure[] {
	return rows.flatMap((_, index) => figuresInRow(rows, index))
}
