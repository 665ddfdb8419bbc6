import { clamp, maxBy, median } from "es-toolkit"
import type { DocumentType } from "@/platform/decoder/results"
import type { Piece, Row } from "@/recognition/layout/rows"
import { choose, type Candidate, type Choice } from "./choice"
import { mentionsOfDates } from "./dateMentions"
import { ADDRESSEE, isBesideAddressee, phoneNumbersIn } from "./identifiers"
import { compact } from "./labels"
import { ADDRESS, LEGAL_FORM, LEGAL_FORM_HINT, spellingIn, tidyName } from "./names"

type Line = { piece: Piece; row: Row; index: number }
type Name = Line & { name: string; confidence: number }
type Rated = Candidate<string> & { sources: Name[] }

const HEADING_ROWS = 7
const MAX_CLOSE_READINGS = 12

const NOT_A_NAME =
	/領.?収|請求|見積|納品|契約書|レシート|明細|証明|売上票|買上|控え?\)?$|ありがと|有難|ござい|ください|下さい|ます|です|いらっしゃ|毎度|ご?来店|利用|営業時間|定休|年中無休|[番香]号|(?<![A-Z\d])\d{5}|\d[時:]\d|年月日|^[ぁ-ん]{2}$|収[書証]|#|担当|責任|取引|伝票|印紙|税|合計|小計|金額|但し|上記|下記|件名|発行日|日付|時刻|募集|クーポン|ポイント|キャンペーン|[。!]$|No[.:]|¥|http|www|@|\.jp|\.com|^(?:receipt|invoice|thank|welcome|tel|fax)/i

const THIRD_PARTY = /カード会社|振込|口座|名義|銀行.*支店|信用金庫|提供|商標|powered/i

function isAddressee(rows: Row[], { piece, row }: Line): boolean {
	const next = row.pieces[row.pieces.indexOf(piece) + 1]

	return ADDRESSEE.test(piece.text) || /^(御中|様|殿)$/.test(compact(next?.text ?? "")) || isBesideAddressee(rows, piece)
}

/** A letter to a person has their company on the line above 様. */
function isAbovePerson(rows: Row[], piece: Piece): boolean {
	const isJustBelow = (other: Piece): boolean => other.middle > piece.middle && other.middle < piece.middle + 4 * piece.height

	return rows.some(row =>
		row.pieces.some(other => ADDRESSEE.test(other.text) && isJustBelow(other) && other.left < piece.right && other.right > piece.left)
	)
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

async function nameOn(line: Line, looks: 1 | 3): Promise<Name[]> {
	const { text, confidence } = await line.piece.readClosely(looks)
	const name = tidyName(text)
	const isName = LEGAL_FORM.test(name)
		? compact(name.replace(LEGAL_FORM, "")).length > 1 && !/ます|ください/.test(name)
		: !NOT_A_NAME.test(compact(name)) && !ADDRESS.test(name)

	return isName && name.length <= 50 && /\p{L}.*\p{L}/u.test(name) && !ADDRESSEE.test(name) ? [{ ...line, name, confidence }] : []
}

/** A branch's name alone, such as 新宿駅前店, does not say whose branch it is. */
function branchPenalty({ name, index }: Name, all: Name[]): number {
	if (!/^\S{1,14}[店所]$/.test(name) || /[商書酒肉花茶理門食物貨]店$|(製作|事務|研究|製麺)所$/.test(name)) {
		return 0
	}

	return /^[\p{Script=Han}\d]{2,7}店$/u.test(name) && !name.endsWith("本店") ? 3.5 : all.some(other => other.index < index) ? 1.5 : 0
}

function rate(found: Name, all: Name[], rows: Row[], isTill: boolean): Rated {
	const { name, piece, index, confidence } = found
	const size = piece.height / median(rows.map(row => row.height))
	const isInHeading = isTill && index < HEADING_ROWS
	const echo = all.find(other => other !== found && other.name.length >= name.length - 1 && spellingIn(other.name, name))
	const isLogo = isInHeading && size > 1.3

	const score =
		(LEGAL_FORM.test(name) ? (isTill ? 3 : 6) + 0.05 * Math.min(name.length, 14) : 0) +
		(isInHeading ? 2.5 - 0.3 * index + 2 * clamp(Math.log2(size), -1, 1) : 0) +
		(isAboveContact(rows, found) ? 1 : 0) +
		(echo ? 2 : 0) -
		branchPenalty(found, all) -
		(/[,、]|\..*\./.test(name) && !LEGAL_FORM.test(name) ? 1 : 0) -
		(!isTill && isAbovePerson(rows, piece) ? 3 : 0) -
		(compact(name).length < 3 ? 1 : 0) -
		(echo ? 3 : 10) * Math.max(0, 0.92 - confidence) -
		(1 - confidence)

	// A logo's lettering misleads recognition. The same name in plain print is spelled better.
	const spelling =
		isLogo && echo && echo.piece.height < piece.height && echo.confidence > confidence - 0.1 ? spellingIn(echo.name, name) : undefined

	return { value: spelling ?? name, score, sources: spelling && echo ? [found, echo] : [found] }
}

async function candidatesIn(rows: Row[], isTill: boolean): Promise<Rated[]> {
	const rated = (names: Name[]): Rated[] => names.map(name => rate(name, names, rows, isTill))
	const glanced = (await Promise.all(linesToRead(rows).map(line => nameOn(line, 1)))).flat()
	const leaders = maxBy(rated(glanced), ({ score }) => score)?.sources ?? []
	const names: Name[] = []

	for (const name of glanced) {
		names.push(...(leaders.includes(name) ? await nameOn(name, 3) : [name]))
	}

	return rated(names)
}

/** Who issued the document: a shop's heading on a till receipt, and otherwise the company that is not its addressee. */
export async function findCounterparty(readings: Row[][], type: DocumentType | null): Promise<Choice<string>> {
	const candidates: Rated[] = []

	for (const rows of readings) {
		candidates.push(...(await candidatesIn(rows, type === "receipt" || type === null)))
	}

	return choose(candidates, { propose: 0.5, lead: 0, offer: -0.5 })
}
