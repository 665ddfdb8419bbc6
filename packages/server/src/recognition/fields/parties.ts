import { distance } from "fastest-levenshtein"
import type { Piece, Row } from "@/recognition/layout/rows"
import { compact } from "./labels"
import { coreOf, LEGAL_FORM, LEGAL_FORM_HINT, unmarked } from "./names"

const HONORIFIC = /御中|(?<![客皆名仕同])[様殿]\)?$/

const ADDRESSEE_WORDS = String.raw`[ごお御]?(?:請求|届け?|納品|送付|配送|得意|見積|取引|宛)先名?|宛名|賃?借[人主]|お?客様名|顧客名|(?:ご?購入|ご?注文|発注|契約)者名?|(?:bill(?:ed)?|sold|ship|invoice|issued) ?to|customer|client|buyer|attn|attention|to(?= ?:|$)`

/** A label by itself, or before the name. お客様名 is one, and "Customer service" is not. */
const ADDRESSEE_LABEL = new RegExp(String.raw`^[【[(■●◆]?(?:${ADDRESSEE_WORDS})[】\])]?(?: ?:| ?$|(?<=[^a-z]|to) |(?<=[】\])]))`, "i")

const DEPARTMENT = /^$|(?:[部課室係]|本[社店]|支[社店]|(?:営業|事業)所|工場|担当者?)$|^代表/

/** Whether `piece` lies in the column of `head`, at most this many lines lower. */
export function isUnder(head: Piece, piece: Piece, lines: number): boolean {
	const drop = (piece.middle - head.middle) / Math.max(head.height, piece.height)

	return drop > 0.5 && drop < lines && piece.left < head.right && piece.right > head.left
}

export function isMarkedAsAddressee(text: string): boolean {
	return HONORIFIC.test(text) || ADDRESSEE_LABEL.test(text)
}

export function withoutAddresseeMarks(text: string): string {
	return text.replace(ADDRESSEE_LABEL, "").replace(/(?: \S+[部課室係])* ?(?:御中.*|[様殿]\)?)$/, "")
}

/** By an honorific or a label on its line, a label over it, or a department or person with an honorific under it. */
export function isAddressee(rows: Row[], row: Row, piece: Piece): boolean {
	const pieces = rows.flatMap(({ pieces }) => pieces)
	const isBareLabel = ({ text }: Piece): boolean => ADDRESSEE_LABEL.test(text) && withoutAddresseeMarks(text).trim() === ""
	const before = row.pieces.findLast(other => other.left < piece.left)
	const after = row.pieces.filter(other => other.left >= piece.right)
	const next = after.find(other => !DEPARTMENT.test(compact(other.text)))
	const isCompany = (other: Piece): boolean => LEGAL_FORM_HINT.test(other.text)

	// A label or an honorific belongs to the nearest company only.
	const isNearest = (top: Piece, bottom: Piece): boolean =>
		isUnder(top, bottom, 4) && !pieces.some(other => isCompany(other) && isUnder(top, other, 4) && isUnder(other, bottom, 4))

	const hasValueBeside = (label: Piece): boolean =>
		pieces.some(
			other =>
				isCompany(other) &&
				other.left >= label.right &&
				other.left - label.right < 8 * label.height &&
				Math.abs(other.middle - label.middle) < label.height / 2
		)

	return (
		isMarkedAsAddressee(piece.text) ||
		/^(?:御中|様|殿)$/.test(compact(next?.text ?? "")) ||
		(before !== undefined && isBareLabel(before) && piece.left - before.right < 8 * piece.height) ||
		pieces.some(other => isBareLabel(other) && isNearest(other, piece) && !hasValueBeside(other)) ||
		pieces.some(other => HONORIFIC.test(other.text) && other.text.length > 2 && !isCompany(other) && isNearest(piece, other))
	)
}

/** Whether a name is the company's own or one of its offices, however its legal form is written. A long one may be a character off. */
export function isOwnCompany(name: string, ownNames: string[] = []): boolean {
	const formOf = (text: string): string | undefined => /株式|有限|合同/.exec(LEGAL_FORM.exec(unmarked(text))?.[0] ?? "")?.[0]
	const found = unmarked(coreOf(name))

	return ownNames.some(ownName => {
		const own = unmarked(coreOf(ownName))
		const [form, ownForm] = [formOf(name), formOf(ownName)]

		return (
			own !== "" &&
			(!form || !ownForm || form === ownForm) &&
			distance(found.slice(0, own.length), own) <= (own.length < 8 ? 0 : 1) &&
			DEPARTMENT.test(found.slice(own.length))
		)
	})
}
