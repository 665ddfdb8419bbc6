import { hasValidCheckDigit } from "@bcs/shared/rules/registrationNumber"
import { uniq } from "es-toolkit"
import type { Piece, Row } from "@/recognition/layout/rows"
import { compact } from "./labels"
import { isUnder } from "./parties"

const PHONE =
	/(?<![\d-])(?:\+81[ -]?(?:\(0\))?|\(?0)(\d{1,4}) ?[-()] ?(\d{1,4}) ?[-)] ?(\d{3,4})(?![\d-])|(?<=(?:TEL|電話|携帯|Mobile)\D{0,4})0(\d{9,10})(?!\d)/gi

/** The numbers in a line that can be called, as they are usually written. A fax is not one. */
export function phoneNumbersIn(text: string): string[] {
	return Array.from(text.matchAll(PHONE))
		.filter(match => !/(?<!\/ ?)F(AX)?[ .:]*$/i.test(text.slice(0, match.index)))
		.map(match => `0${match.slice(1).filter(Boolean).join("-")}`)
		.filter(number => /^\d{10,11}$/.test(number.replaceAll("-", "")))
}

/** The addressee's own number stands in the few lines under 御中. */
function isUnderAddressee(rows: Row[], piece: Piece): boolean {
	return rows.some(row => row.pieces.some(other => other.text.includes("御中") && isUnder(other, piece, 4)))
}

export function findIssuerPhones(rows: Row[]): string[] {
	const numbers = rows.flatMap(row => row.pieces.filter(piece => phoneNumbersIn(piece.text).length > 0 && !isUnderAddressee(rows, piece)))

	// Further down come the help lines of card and points companies, which other shops print too.
	return uniq(numbers.flatMap(piece => phoneNumbersIn(piece.text)).map(number => number.replaceAll("-", ""))).slice(0, 1)
}

/** Only a number whose check digit holds, since a misread one would be worse than none. */
export function findRegistrationNumber(rows: Row[]): string | null {
	const numbers = rows.flatMap(row => {
		const text = compact(row.text).replaceAll("-", "")
		// After its label, the T may have been read as 1 or 7, or not at all.
		const pattern = /[登番香].?号|事業者/.test(text) ? /(?<!\d)[17]?(\d{13})(?!\d)/g : /(?<![A-Z])T(\d{13})(?!\d)/g

		return Array.from(text.matchAll(pattern), match => `T${match[1]}`)
	})

	return numbers.find(hasValidCheckDigit) ?? null
}
