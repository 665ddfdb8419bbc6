import { median, sumBy, takeWhile } from "es-toolkit"
import type { CloseReading, Piece, Row } from "@/recognition/layout/rows"
import { isStated } from "@/recognition/layout/statedText"
import { mentionsOfDates } from "./dateMentions"
import { phoneNumbersIn } from "./identifiers"
import { compact } from "./labels"
import { ADDRESS, coreOf, LEGAL_FORM_HINT, tidyName } from "./names"
import { isOtherText, THIRD_PARTY, TRADE_NAME } from "./nameWords"
import { isAddressee, isUnder } from "./parties"

/** `size` is the height of its print against the document's usual. `contact` grows with what stands just under it. */
export type NameLine = {
	piece: Piece
	index: number
	size: number
	isLarge: boolean
	isInHeading: boolean
	isUnderAddress: boolean
	isAddressee: boolean
	contact: number
}

const HEADING_ROWS = 7
const MAX_LINES = 12
const MAX_COMPANIES = 6

// The parties stand at the head or the foot. The middle of a long statement names others, and costs time.
const ROWS_AT_EACH_END = 80
const MAX_PIECES_IN_ROW = 30

/** Only an issuer prints its registration number. An addressee has an address too, and now and then a phone number. */
const CONTACTS: [(text: string) => boolean, number][] = [
	[text => /[登番香].?号.?[T17]?[\d-]{13}|T[\d-]{13}|登.番号/.test(compact(text)), 1],
	[text => phoneNumbersIn(text).length > 0, 0.7],
	[text => ADDRESS.test(text), 0.5]
]

const ISSUER_LABEL =
	/^(?:事業者|加盟店|店舗?|会社)名|^(?:発行[元者]|販売[元者]|請求[元者]|差出人)|^(?:from|seller|supplier|vendor|issued by|sold by) ?:/i

function joinReadings(parts: CloseReading[]): CloseReading {
	const join = (readings: CloseReading[]): CloseReading => ({
		text: readings.map(({ text }) => text).join(" "),
		confidence: Math.min(...readings.map(({ confidence }) => confidence))
	})

	const surestOf = (part: CloseReading): CloseReading => part.looks?.find(look => compact(look.text) === compact(part.text)) ?? part
	const isSeen = parts.every(part => surestOf(part) !== part)

	return { ...join(parts), looks: parts[0]?.looks && (isSeen ? [join(parts.map(surestOf))] : []) }
}

function joined(first: Piece, second: Piece): Piece {
	return {
		...first,
		text: `${first.text} ${second.text}`.trim(),
		right: Math.max(first.right, second.right),
		readClosely: async looks => joinReadings([await first.readClosely(looks), await second.readClosely(looks)])
	}
}

/** A logo's spaced letters, and a legal form set apart from its name, are found as pieces of their own. */
function withNamesWhole(row: Row): Row {
	const pieces: Piece[] = []

	for (const piece of row.pieces.slice(0, MAX_PIECES_IN_ROW)) {
		const last = pieces.at(-1)
		const isNext = last && piece.left - last.right < 0.9 * piece.height && Math.abs(piece.height / last.height - 1) < 0.35
		const isEmblem = last?.text.length === 1 && piece.text.length > 2

		pieces.push(isNext && !isEmblem && !/\d{2}/.test(last.text + piece.text) ? joined(pieces.pop() ?? last, piece) : piece)
	}

	return { ...row, pieces }
}

/** Contact details count when they begin within two rows, and down to the next company's name. */
function contactUnder(rows: Row[], piece: Piece, index: number): number {
	const column = rows.slice(index, index + 6).flatMap(row => row.pieces.filter(other => other === piece || isUnder(piece, other, 9)))
	const block = takeWhile(column, other => other === piece || !LEGAL_FORM_HINT.test(other.text))
	const isContact = ({ text }: Piece): boolean => CONTACTS.some(([is]) => is(text))
	const isClose = (other: Piece): boolean => isUnder(piece, other, 4) && !rows[index + 3]?.pieces.includes(other)

	return block.some(other => isContact(other) && isClose(other))
		? sumBy(CONTACTS, ([is, weight]) => (block.some(({ text }) => is(text)) ? weight : 0))
		: 0
}

function isWorthReading({ text }: Piece): boolean {
	const rest = tidyName(text)

	return !isOtherText(rest) && mentionsOfDates(text).length === 0 && !(/\d{4}/.test(text) && !/\p{L}{2}/u.test(rest))
}

/** The lines that may name a party: any with a legal form or an issuer's label, the heading, and those above contact details. */
export function nameLinesIn(found: Row[]): NameLine[] {
	const rows = found.filter((_, index) => index < ROWS_AT_EACH_END || index >= found.length - ROWS_AT_EACH_END).map(withNamesWhole)
	const usual = median(rows.map(row => row.height))
	const isSale = ({ text }: Row): boolean => /¥ ?\d|\d円/.test(text) || (mentionsOfDates(text).length > 0 && /\d[:時]\d/.test(text))
	const headingEnd = Math.min(HEADING_ROWS, ...rows.slice(0, HEADING_ROWS).flatMap((row, index) => (isSale(row) ? [index] : [])))

	const lines = rows.flatMap((row, index) =>
		row.pieces.map(piece => ({ piece, row, index, contact: ISSUER_LABEL.test(piece.text) ? 2.5 : contactUnder(rows, piece, index) }))
	)

	const isThirdParty = ({ piece, row }: (typeof lines)[number]): boolean =>
		THIRD_PARTY.test(row.pieces.flatMap(other => (other.left <= piece.left ? [other.text] : [])).join(""))

	const chosen = new Set([
		...lines.filter(({ piece }) => LEGAL_FORM_HINT.test(piece.text)).slice(0, MAX_COMPANIES),
		...lines.filter(({ piece, index }) => index < headingEnd && isWorthReading(piece)),
		...lines.filter(({ piece, row, contact }) => contact > 0 && isWorthReading(piece) && !(isSale(row) && piece === row.pieces[0])),
		...lines.filter(({ piece }) => isStated(piece) && TRADE_NAME.test(piece.text)),
		...lines.filter(({ piece }) => /御中|[^客名]様$/.test(piece.text) && coreOf(piece.text).length > 3)
	])

	return [...chosen]
		.filter(line => line.contact > 1 || !isThirdParty(line))
		.slice(0, MAX_LINES)
		.map(({ piece, row, index, contact }) => ({
			piece,
			index,
			contact,
			size: piece.height / usual,
			isLarge: piece.height > 1.3 * usual,
			isInHeading: index < headingEnd,
			isUnderAddress: ADDRESS.test(rows[index - 1]?.text ?? ""),
			isAddressee: isAddressee(rows, row, piece)
		}))
}
