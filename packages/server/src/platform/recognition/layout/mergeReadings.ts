import { minBy } from "es-toolkit"
import type { Glyph } from "@/platform/recognition/engines/engines"
import { isEverydayKanji, isKanji } from "@/platform/recognition/engines/japaneseForms"

type Pair = { first?: Glyph; japanese?: Glyph }
type Alignment = { cost: number; pairs: Pair[] }

const KANA = /[ぁ-ヿ]/

/** What a recogniser without kana makes of kana. */
const KANA_LOOKALIKE = /[一二三七力刀口工才夕卜八人入之乙小儿又毛木不了少千子女中世丁卡于巴〓]/

function align(first: Glyph[], japanese: Glyph[]): Pair[] {
	const gap = (from: Alignment | undefined, pair: Pair): Alignment[] =>
		from ? [{ cost: from.cost + 1, pairs: [...from.pairs, pair] }] : []

	let above: Alignment[] = []

	for (let row = 0; row <= first.length; row++) {
		const line: Alignment[] = []

		for (let column = 0; column <= japanese.length; column++) {
			const [a, b, diagonal] = [first[row - 1], japanese[column - 1], above[column - 1]]
			const ways = [...gap(above[column], { first: a }), ...gap(line[column - 1], { japanese: b })]

			if (a && b && diagonal) {
				const unlike = a.character === b.character ? 0 : isKanji(a.character) === isKanji(b.character) ? 0.7 : 1
				const apart = 0.4 * Math.abs(a.centre - b.centre) * Math.max(first.length, japanese.length)

				ways.push({ cost: diagonal.cost + unlike + apart, pairs: [...diagonal.pairs, { first: a, japanese: b }] })
			}

			line.push(minBy(ways, way => way.cost) ?? { cost: 0, pairs: [] })
		}

		above = line
	}

	return above.at(-1)?.pairs ?? []
}

function isTrusted({ character, confidence }: Glyph, needed: number): boolean {
	return confidence > needed && (isEverydayKanji(character) || /[A-Za-z0-9&★]/.test(character))
}

function choose({ first, japanese }: Pair): Glyph | undefined {
	if (!first || !japanese) {
		return first && (!isTrusted(first, 0.9) || KANA_LOOKALIKE.test(first.character)) ? undefined : (first ?? japanese)
	}

	if (first.character === japanese.character) {
		return { ...first, confidence: 1 }
	}

	if (KANA.test(japanese.character)) {
		const isPlainlyKanji = isKanji(first.character) && !KANA_LOOKALIKE.test(first.character) && isTrusted(first, 0.97)

		return isPlainlyKanji ? first : japanese
	}

	return isTrusted(first, isKanji(first.character) ? 0.9 - 0.5 * (1 - japanese.confidence) : 0.6) ? first : japanese
}

/** Takes kana from the Japanese reading, and kanji, letters and digits from whichever is surer. */
export function mergeReadings(first: Glyph[], japanese: Glyph[]): Glyph[] {
	const inked = (glyph: Glyph): boolean => glyph.character.trim() !== ""
	const spaces = first.filter(glyph => !inked(glyph))
	const glyphs = align(first.filter(inked), japanese).map(pair => ({
		glyph: choose(pair),
		place: pair.first && first.indexOf(pair.first)
	}))

	return glyphs.flatMap(({ glyph, place }) => {
		const space = spaces.find(candidate => place !== undefined && first[place + 1] === candidate)

		return [glyph, space].filter(kept => kept !== undefined)
	})
}
