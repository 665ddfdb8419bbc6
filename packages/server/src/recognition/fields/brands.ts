import { readFileSync } from "node:fs"
import { minBy, once, orderBy, uniqBy } from "es-toolkit"
import { distance } from "fastest-levenshtein"
import { distPath } from "@/platform/distPath"
import { coreOf, LEGAL_FORM, unmarked } from "./names"
import { endsInBranch, withoutTradeWords } from "./nameWords"

type Brand = { name: string; key: string; misreadsAllowed: number }
type Match = { brand: Brand; end: number; misreads: number }

/** `name` is the line as it should be spelled. */
export type Branded = { name: string; isExact: boolean }

const LATIN = /^[^\p{Script=Han}ぁ-ヿ]+$/u

/** Each is read for the one under it. */
const LOOKALIKES = ["0l1一力口工夕卜二八ぁぃぅぇぉっゃゅょ", "oiiーかろえたとにはあいうえおつやゆよ"] as const

/** One character for each of the text's, without what recognition loses or confuses. A space or a sign gives none. */
function keysOf(text: string): string[] {
	return Array.from(text, character => {
		const plain = unmarked(character).replace(/\p{M}|[^\p{L}\d]|ー/gu, "")

		return plain && (LOOKALIKES[1][LOOKALIKES[0].indexOf(plain)] ?? plain).replace("ー", "")
	})
}

/** Made by the build, in scripts/brandList.ts. */
const brands = once((): Brand[] => {
	const { names } = JSON.parse(readFileSync(distPath("brands.json"), "utf8")) as { names: string[] }
	const listed = names.map(coreOf).map(name => ({ name, key: keysOf(name).join(""), misreadsAllowed: misreadsAllowedIn(name) }))

	return uniqBy(listed, brand => brand.key).filter(brand => brand.key.length > 1)
})

/** A short name is one character away from many others, and a wrong brand is the most believable of mistakes. */
function misreadsAllowedIn(name: string): number {
	const { length } = withoutTradeWords(name).replace(/[^\p{L}\d]/gu, "")
	const weight = LATIN.test(name) ? 0.8 * length : length

	return weight < 4.5 ? 0 : weight < 8 ? 1 : 2
}

/** The brand that a line is, or that stands before its branch. */
function matchIn(line: string): Match | undefined {
	const characters = Array.from(line)
	const keys = keysOf(line)
	const isBranch = endsInBranch(line)
	const isWordEnd = (at: number): boolean => !/^(?:[ァ-ヶー]{2}|[ぁ-ん]{2}|[a-z]{2})$/i.test(characters.slice(at - 1, at + 1).join(""))
	const ends = keys.map((_, at) => at + 1).filter(end => end === keys.length || characters[end] === " " || (isBranch && isWordEnd(end)))

	const matches = ends.flatMap(end => {
		const key = keys.slice(0, end).join("")
		const isWhole = end === keys.length

		return brands()
			.filter(brand => Math.abs(brand.key.length - key.length) <= 2 && (isWhole || brand.key.length > 2))
			.map(brand => ({ brand, end, misreads: distance(brand.key, key) }))
			.filter(({ brand, misreads }) => misreads <= brand.misreadsAllowed)
	})

	const fitOf = ({ brand, misreads }: Match): number => brand.key.length - 2 * misreads
	const [best, ...others] = orderBy(matches, [fitOf], ["desc"])

	// 東日本旅客鉄道 and 西日本旅客鉄道 are equally near a line that has lost its first character.
	return best && !others.some(other => other.brand !== best.brand && fitOf(other) === fitOf(best) && best.misreads > 0) ? best : undefined
}

/** Corrects a name to the listed brand that its readings, the best first, come nearest to. A branch after the brand is dropped. */
export function asBrand(readings: string[]): Branded | undefined {
	const found = readings.flatMap(reading => {
		const core = coreOf(reading)
		const match = matchIn(core)

		return match ? [{ ...match, reading, core }] : []
	})

	const nearest = minBy(found, match => match.misreads)

	if (!nearest) {
		return undefined
	}

	const { brand, end, misreads, reading, core } = nearest
	const [printed, rest] = [Array.from(core).slice(0, end).join(""), Array.from(core).slice(end).join("")]
	const lettersOf = (text: string): string => text.replace(/[^a-z\d]/gi, "").toLowerCase()

	// The list leaves out a logo's signs, such as a star.
	const isSpelledRight = LATIN.test(printed) && /[^\w ]/.test(printed) && lettersOf(printed) === lettersOf(brand.name)
	const corrected = (isSpelledRight ? printed : brand.name) + (endsInBranch(rest) ? "" : rest)

	return { name: LEGAL_FORM.test(reading) ? reading.replace(core, () => corrected) : corrected, isExact: misreads === 0 }
}

/** The emblem before a logo is read as a character or two. What follows them has to be a brand exactly. */
export function brandAfterEmblem(readings: string[]): Branded | undefined {
	const rests = readings.flatMap(reading => [reading.slice(1), reading.slice(2)]).filter(rest => rest.length > 3)

	return rests.map(rest => asBrand([rest])).find(brand => brand?.isExact)
}
