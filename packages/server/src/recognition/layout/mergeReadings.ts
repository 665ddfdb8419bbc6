import { maxBy, meanBy, minBy, sumBy, uniq } from "es-toolkit"
import type { Glyph } from "@/recognition/engines/engines"
import { isEverydayKanji, isKanji } from "@/recognition/engines/japaneseForms"

/** One place in the line, with what each reading saw there. The first reading is the one without kana. */
type Slot = (Glyph | undefined)[]
type Alignment = { cost: number; slot?: Slot; before?: Alignment }

const KANA = /[ぁ-ヿ]/
const LATIN = /[!-~]/

/** What a recogniser without kana makes of kana. */
const KANA_LOOKALIKE = /[一二三七十力刀口工才夕卜八人入之乙小儿又毛木不了少千子女中世丁卡于巴書試虧廿於〓]/

function distanceOf(slot: Slot, glyph: Glyph, length: number): number {
	const seen = slot.filter(other => other !== undefined)
	const isAlike = (other: Glyph): boolean => isKanji(other.character) === isKanji(glyph.character)
	const unlike = seen.some(other => other.character === glyph.character) ? 0 : seen.some(isAlike) ? 0.7 : 1

	return unlike + 0.3 * length * Math.abs(meanBy(seen, other => other.centre) - glyph.centre)
}

/** Adds one more reading to the slots, by the least edit distance. */
function align(slots: Slot[], reading: Glyph[], earlierReadings: number): Slot[] {
	const after = (before: Alignment | undefined, cost: number, slot: Slot): Alignment[] =>
		before ? [{ cost: before.cost + cost, slot, before }] : []

	let above: Alignment[] = []

	for (let row = 0; row <= slots.length; row++) {
		const line: Alignment[] = []

		for (let column = 0; column <= reading.length; column++) {
			const [slot, glyph] = [slots[row - 1], reading[column - 1]]

			const ways = [
				...(slot && glyph
					? after(above[column - 1], distanceOf(slot, glyph, Math.max(slots.length, reading.length)), [...slot, glyph])
					: []),
				...after(above[column], 1, [...(slot ?? []), undefined]),
				...after(line[column - 1], 1, [...Array<undefined>(earlierReadings), glyph])
			]

			line.push(minBy(ways, way => way.cost) ?? { cost: 0 })
		}

		above = line
	}

	const aligned: Slot[] = []

	for (let step = above.at(-1); step?.slot; step = step.before) {
		aligned.unshift(step.slot)
	}

	return aligned
}

function weightOfFirst(first: Glyph | undefined, others: Glyph[], isAmongLetters: boolean): number {
	// The first engine skips kana and unknown kanji, but never a Latin letter within a word.
	if (!first) {
		return isAmongLetters && others.every(glyph => /[A-Za-z0-9]/.test(glyph.character)) ? 1.3 : 0
	}

	const { character, confidence } = first
	const isKanaInDisguise = others.some(glyph => KANA.test(glyph.character)) && (KANA_LOOKALIKE.test(character) || !isKanji(character))
	const trust = isEverydayKanji(character) || character === "★" ? 1.2 * confidence ** 2 : LATIN.test(character) ? 1.3 * confidence : 0.3

	return isKanaInDisguise ? 0.3 * trust : trust
}

function weightOfJapanese(glyph: Glyph | undefined, first: Glyph | undefined): number {
	if (!glyph) {
		return first && isEverydayKanji(first.character) && !KANA_LOOKALIKE.test(first.character) ? 0.3 : 0.65
	}

	return (0.4 + 0.5 * glyph.confidence) * (isKanji(glyph.character) && !isEverydayKanji(glyph.character) ? 0.6 : 1)
}

function vote([first, ...others]: Slot, isAmongLetters: boolean): Glyph[] {
	const seen = others.filter(glyph => glyph !== undefined)

	// Tesseract's readings share their mistakes, so together they count little more than one.
	const votes = [
		{ glyph: first, weight: weightOfFirst(first, seen, isAmongLetters) },
		...others.map(glyph => ({ glyph, weight: weightOfJapanese(glyph, first) / others.length ** 0.75 }))
	]

	const votesFor = (character?: string): typeof votes => votes.filter(({ glyph }) => glyph?.character === character)
	const winner = maxBy(uniq(votes.map(({ glyph }) => glyph?.character)), character => sumBy(votesFor(character), ({ weight }) => weight))
	const backers = votesFor(winner).flatMap(({ glyph }) => glyph ?? [])

	return backers
		.slice(0, 1)
		.map(glyph => ({ ...glyph, confidence: 1 - backers.reduce((doubt, backer) => doubt * (1 - backer.confidence), 1) }))
}

/** Takes kana from the Japanese readings, and kanji, letters and digits from whichever are surer. Spaces are the first reading's. */
export function mergeReadings(first: Glyph[], japanese: Glyph[][]): Glyph[] {
	const inked = first.filter(glyph => glyph.character.trim() !== "")
	const slots = japanese.reduce(
		(found, reading, index) => align(found, reading, index + 1),
		inked.map((glyph): Slot => [glyph])
	)

	return slots.flatMap((slot, index) => {
		const next = slot[0] && first[first.indexOf(slot[0]) + 1]
		const isSpaced = next?.character.trim() === "" && slots[index + 1]?.[0]

		const letters = slots.slice(Math.max(0, index - 3), index + 4).filter(([glyph]) => /[A-Za-z0-9]/.test(glyph?.character ?? ""))

		return [...vote(slot, letters.length >= 3), ...(isSpaced ? [next] : [])]
	})
}
