import { maxBy } from "es-toolkit"
import type { CardReading } from "@/platform/decoder/results"
import type { Row } from "@/recognition/layout/rows"
import { phoneNumbersIn } from "./identifiers"
import { compact } from "./labels"
import { ADDRESS, LEGAL_FORM, tidyName } from "./names"

type Line = { text: string; height: number }

const MAX_LINES = 30

const EMAIL = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/
const CONTACT = /@|http|www\.|\d{3}|^(?:tel|fax|e-?mail|mobile|url)\b/i
const FIRM = /事務所|商店|商事|工業|製作所|銀行|大学|病院|医院|クリニック|協会|市役所|研究所$/

const TITLE = new RegExp(
	[
		"(?:代表|専務|常務|社外)?取締役(?: ?(?:副?社長|会長|CEO|COO|CTO|CFO))?|(?:常務|専務)?執行役員|代表(?:社員|理事)?|監査役|顧問|理事長?",
		"(?:副|担当)?(?:本部|事業部|支店|支社|工場|[社会部次課係室所店院局])長(?:代理|補佐)?|主[任査幹事]|准?教授|講師",
		"(?:弁護|税理|公認会計|司法書|行政書|社会保険労務|弁理|建築)士(?!法人|事務所)",
		"[ァ-ー]*(?:マネー?ジャー?|リーダー?|ディレクター?|エンジニア(?!リング)|デザイナー|コンサルタント|プロデューサー|プランナー|チーフ|アドバイザー)",
		String.raw`\b(?:C[EOTFI]O|(?:(?:Vice|Senior|General|Managing|Sales|Product|Project|Software) )*(?:President|Director|Manager|Engineer|Designer|Consultant))\b`
	].join("|")
)

const DEPARTMENT = /^.+(?:[部課室局係科]|部門|グループ|チーム|センター|支店|支社|営業所|Dept\.?|Department|Division)$/
const JAPANESE_NAME = /^[\p{Script=Han}ぁ-ヿ]{1,6} ?[\p{Script=Han}ぁ-ヿ]{1,6}$/u
const LATIN_NAME = /^[A-Z][A-Za-z.'-]+(?: [A-Z][A-Za-z.'-]*){1,2}$/

/** A name is spaced out so widely that each character can be found as a piece of its own. */
async function linesOf(row: Row): Promise<Line[]> {
	const lines: (Line & { right: number })[] = []

	for (const piece of row.pieces.filter(({ text }) => !CONTACT.test(text))) {
		const { text } = await piece.readClosely(3)
		const last = lines.at(-1)

		if (last && piece.left - last.right < 1.5 * piece.height && Math.abs(piece.height / last.height - 1) < 0.25) {
			// Where two boxes overlap, the edge of a character in one is read as a stray mark in the other.
			const rest = piece.left < last.right ? text.replace(/^[!-~](?=\p{Script=Han})/u, "") : text

			Object.assign(last, { text: `${last.text} ${rest}`, right: piece.right })
		} else {
			lines.push({ text, height: piece.height, right: piece.right })
		}
	}

	return lines.map(({ text, height }) => ({ text: tidyName(text), height })).filter(({ text }) => text !== "" && !ADDRESS.test(text))
}

function emailIn(rows: Row[]): string | null {
	const texts = rows
		.flatMap(row => row.pieces)
		.map(({ text }) => text.replace(/^(?:e-?mail|mail)[ :.]*(?=\S+@)/i, "").replace(/ ?([@.]) ?/g, "$1"))

	return texts.map(text => EMAIL.exec(text)?.[0].toLowerCase()).find(Boolean) ?? null
}

export async function cardFieldsIn(rows: Row[]): Promise<CardReading> {
	const lines: Line[] = []

	for (const row of rows.slice(0, MAX_LINES)) {
		lines.push(...(await linesOf(row)))
	}

	const company = lines.find(({ text }) => LEGAL_FORM.test(text)) ?? lines.find(({ text }) => FIRM.test(text) && !TITLE.test(text))
	const others = lines.filter(line => line !== company)

	// The title often shares its line with the department or the name. In 営業部長 the two share a character.
	const untitled = others.map(line => ({
		...line,
		text: line.text
			.replace(/(?<=[^\s部課室])([部課室])長/, "$1 ")
			.replace(TITLE, " ")
			.trim()
	}))
	const departments = untitled.filter(({ text }) => DEPARTMENT.test(text))
	const names = untitled.filter(({ text }) => JAPANESE_NAME.test(text) || LATIN_NAME.test(text))

	// 阿部 and 服部 end like departments, but a name is the largest print on a card.
	const name = maxBy(names, line => line.height * (departments.includes(line) ? 0.6 : LATIN_NAME.test(line.text) ? 0.8 : 1))
	const department = departments.filter(line => line !== name).map(line => line.text)

	return {
		personName: name?.text ?? null,
		company: company?.text ?? null,
		department: department.join(" ") || null,
		title: others.map(({ text }) => (TITLE.exec(text) ?? TITLE.exec(compact(text)))?.[0]).find(Boolean) ?? null,
		email: emailIn(rows),
		phone: rows.flatMap(row => phoneNumbersIn(row.text))[0] ?? null
	}
}
