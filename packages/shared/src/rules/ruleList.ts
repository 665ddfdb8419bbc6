import { isProblem, type Problem } from "../errors"
import type { Range } from "./addresses"
import { ruleLabel } from "./networks"
import { dropInvisible, foldWidth, parseRange } from "./typedRange"

export type ListLine = { number: number; text: string } & (
	{ verdict: "rule"; range: Range; label: string } | { verdict: "skipped" } | { verdict: "refused"; problem: Problem }
)

const MAX_LINE_LENGTH = 400

// Looser than an address, so that a mistyped one is found and its fault named.
const ADDRESS = String.raw`(?:\[?[\da-f]*:[\da-f]*:[\w:.%]*\]?|\d+(?: ?\. ?[\d*]+){2,}\w*)(?::\d+)?`
const RANGE = new RegExp(String.raw`(?<![\w./])${ADDRESS}(\s*/\s*[\w.]*|\s*[-~]\s*${ADDRESS}|[~-]\d+|["\s,]+(?:255|0)\.[\d.]+)?`, "i")
const EDGE = String.raw`[\s,;:#"'|=*・•\-，、；：＃]+`
const EDGES = new RegExp(`^${EDGE}|${EDGE}$`, "g")

function readLine(text: string, number: number, isTitle: boolean): ListLine {
	const refused = (problem: Problem): ListLine => ({ number, text, verdict: "refused", problem })

	if (text.length > MAX_LINE_LENGTH) {
		return refused("too_long")
	}

	const folded = foldWidth(text)
	const found = RANGE.exec(folded)

	if (isTitle || /^(#|\/\/)/.test(folded)) {
		return { number, text, verdict: "skipped" }
	}

	const typed = parseRange(found?.[0].replaceAll('"', "") ?? folded)

	if ("problem" in typed) {
		return refused(typed.problem)
	}

	const [before, after] = found ? [text.slice(0, found.index), text.slice(found.index + found[0].length)] : ["", ""]
	const [ahead = "", behind = ""] = [before, after].map(part => part.replace(EDGES, "").replace(/"?\t"?|","/g, " "))

	if (RANGE.test(foldWidth(behind))) {
		return refused("address_several")
	}

	if (!found?.[1] && /^\/?\d+($|[\s,/.])/.test(foldWidth(behind))) {
		return refused("number_after_address")
	}

	const { data: label = "", error } = ruleLabel.safeParse(`${ahead} ${behind}`)
	const message = error?.issues[0]?.message

	return isProblem(message) ? refused(message) : { number, text, verdict: "rule", range: typed.range, label }
}

/** Anything like a mistyped address or a host name is no title, so that it is refused and not passed over. */
function couldBeTitle(text: string): boolean {
	return text.length <= MAX_LINE_LENGTH && !RANGE.test(foldWidth(text)) && !/[a-z\d]\.[a-z\d]|\d,\d/i.test(foldWidth(text))
}

/** A verdict for each line that is not blank. A label may stand before or after the range; title rows and `#` comments are skipped. */
export function parseRuleList(pasted: string): ListLine[] {
	const lines = dropInvisible(pasted)
		.split(/\r\n|[\r\n]/)
		.map((text, index) => ({ text: text.trim(), number: index + 1 }))
		.filter(({ text }) => /[^\s,;"`|-]/.test(text))

	const firstRule = lines.findIndex(({ text }) => !couldBeTitle(text))

	return lines.map(({ text, number }, index) => readLine(text, number, firstRule === -1 || index < firstRule))
}
