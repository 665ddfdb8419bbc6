import { foldForSearch } from "@bcs/shared/rules/text"
import { clamp, median, minBy, range } from "es-toolkit"
import { distance } from "fastest-levenshtein"
import type { DocumentType } from "@/platform/decoder/results"
import type { Piece, Row } from "@/platform/recognition/layout/rows"
import { choose, type Candidate, type Choice } from "./choice"
import { mentionsOfDates } from "./date"
import { ADDRESSEE, isBesideAddressee, phoneNumbersIn } from "./identifiers"
import { compact } from "./labels"
import { ADDRESS, LEGAL_FORM, LEGAL_FORM_HINT, tidyName } from "./names"

type Line = { piece: Piece; row: Row; index: number }
type Name = Line & { name: string; confidence: number }

const HEADING_ROWS = 7
const MAX_CLOSE_READINGS = 12

const NOT_A_NAME =
	/領.?収|請求|見積|納品|契約書|レシート|明細|証明|売上票|買上|控え?\)?$|ありがと|有難|ござい|ください|下さい|ます|です|いらっしゃ|毎度|ご?来店|利用|営業時間|定休|年中無休|登.番号|事業者番号|担当|責任|取引|伝票|印紙|税|合計|小計|金額|但し|上記|下記|件名|発行日|日付|時刻|募集|クーポン|ポイント|キャンペーン|[。!]$|No[.:]|¥|http|www|@|\.jp|\.com|^(?:receipt|invoice|thank|welcome|tel|fax)/i

const THIRD_PARTY = /カード会社|振込|口座|名義|銀行.*支店|信用金庫|提供|商標|powered/i

function isAddressee(rows: Row[], { piece, row }: Line): boolean {
	const next = row.pieces[row.pieces.indexOf(piece) + 1]

	return ADDRESSEE.test(piece.text) || /^(御中|様|殿)$/.test(compact(next?.text ?? "")) || isBesideAddressee(rows, piece)
}

function isWorthReading({ text }: Piece): boolean {
	const rest = tidyName(text)

	return (
		!NOT_A_NAME.test(compact(rest)) &&
		!ADDRESS.test(rest) &&
		mentionsOfDates(text).length === 0 &&
		!(/\d{4}/.test(text) && !/\p{L}{2}/u.test(rest))
	)
}

/** The lines that may name the issuer: the heading, any with a legal form, and those just above a phone or registration number. */
function linesToRead(rows: Row[]): Line[] {
	const lines = rows.flatMap((row, index) => row.pieces.map(piece => ({ piece, row, index })))
	const firstSale = rows.findIndex(row => row.text.includes("¥") || (mentionsOfDates(row.text).length > 0 && /\d[:時]\d/.test(row.text)))
	const headingEnd = Math.min(HEADING_ROWS, firstSale < 0 ? HEADING_ROWS : firstSale)

	return [
		...new Set([
			...lines.filter(({ piece }) => LEGAL_FORM_HINT.test(piece.text)).slice(0, 5),
			...lines.filter(({ piece, index }) => index < headingEnd && isWorthReading(piece)),
			...lines.filter(line => isAboveContact(rows, line) && isWorthReading(line.piece))
		])
	]
		.filter(line => !isAddressee(rows, line) && !THIRD_PARTY.test(line.row.text))
		.slice(0, MAX_CLOSE_READINGS)
}

function isAboveContact(rows: Row[], { piece, index }: Line): boolean {
	return rows
		.slice(index, index + 3)
		.flatMap(row => row.pieces)
		.filter(other => other.left < piece.right && other.right > piece.left && Math.abs(other.middle - piece.middle) < 4 * piece.height)
		.some(({ text }) => phoneNumbersIn(text).length > 0 || /登.番号/.test(text) || ADDRESS.test(text))
}

async function nameOn(line: Line): Promise<Name[]> {
	const { text, confidence } = await line.piece.readClosely()
	const name = tidyName(text)
	const isName = LEGAL_FORM.test(name)
		? compact(name.replace(LEGAL_FORM, "")).length > 1 && !/ます|ください/.test(name)
		: !NOT_A_NAME.test(compact(name)) && !ADDRESS.test(name)

	return isName && name.length <= 50 && /\p{L}.*\p{L}/u.test(name) && !ADDRESSEE.test(name) ? [{ ...line, name, confidence }] : []
}

/** The part of a longer line that spells this name, give or take a misread character in three. */
function spellingIn(line: string, name: string): string | undefined {
	const [plain, wanted] = [compact(line), foldForSearch(name)]
	const parts = range(Math.max(1, plain.length - wanted.length + 1)).map(start => plain.slice(start, start + wanted.length))
	const closest = minBy(parts, part => distance(foldForSearch(part), wanted))

	return closest && distance(foldForSearch(closest), wanted) <= (wanted.length < 4 ? 0 : 0.4 * wanted.length) ? closest : undefined
}

function rate(found: Name, all: Name[], rows: Row[], isTill: boolean): Candidate<string> {
	const { name, piece, index, confidence } = found
	const size = piece.height / median(rows.map(row => row.height))
	const isInHeading = isTill && index < HEADING_ROWS
	const echo = all.find(other => other !== found && other.name.length >= name.length - 1 && spellingIn(other.name, name))
	const isLogo = isInHeading && size > 1.3
	const isBranch = /^\S{1,14}[店所]$/.test(name) && !/(商|書|酒|本|支|茶|理|門)店$/.test(name) && all.some(other => other.index < index)

	const score =
		(LEGAL_FORM.test(name) ? (isTill ? 3.5 : 6) : 0) +
		(isInHeading ? 2.5 - 0.3 * index + 1.5 * clamp(Math.log2(size), -1, 1) : 0) +
		(isAboveContact(rows, found) ? 1 : 0) +
		(echo ? 2 : 0) -
		(isBranch ? 1 : 0) -
		(compact(name).length < 3 ? 1 : 0) -
		(echo ? 3 : 10) * Math.max(0, 0.92 - confidence)

	// A logo's lettering misleads recognition. The same name in plain print is spelled better.
	const spelling = isLogo && echo && echo.piece.height < piece.height && !/^[ -~]+$/.test(name) ? spellingIn(echo.name, name) : undefined

	return { value: spelling ?? name, score }
}

/** Who issued the document: a shop's heading on a till receipt, and otherwise the company that is not its addressee. */
export async function findCounterparty(rows: Row[], type: DocumentType | null): Promise<Choice<string>> {
	const names: Name[] = []

	for (const line of linesToRead(rows)) {
		names.push(...(await nameOn(line)))
	}

	const isTill = type === "receipt" || type === null

	return choose(
		names.map(name => rate(name, names, rows, isTill)),
		{ propose: 0.5, lead: 0, offer: -0.5 }
	)
}
