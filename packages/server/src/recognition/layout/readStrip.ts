import { maxBy, meanBy, memoize, once, range, sumBy } from "es-toolkit"
import type { Image } from "paddleocr"
import type { Engines, Glyph } from "@/recognition/engines/engines"
import { condense } from "./condense"
import { mergeReadings } from "./mergeReadings"
import { tidy, type CloseReading, type Piece, type Reading } from "./rows"

// Measured: with the coarse search for text, narrowing takes a receipt's median from 4.7 s to 2.7 s.
const NARROWING = 0.65
const NARROWEST_ASPECT = 2

const SURE_DIGIT = 0.8
const SURE_JAPANESE = 0.9

// No sum or check digit would show that a date has lost a digit, but one with all eight has lost none.
const DATE_LIKE = /(?<!\d)20\d\d? ?[/.-] ?\d|\d年|\d月 ?\d|(?<!\d)2\d([/.-]) ?\d\d?\1 ?\d/
const WHOLE_DATE = /20\d\d ?[年/.-] ?\d\d ?[月/.-] ?\d\d(?:日|(?![\d:]))/

function readingOf(glyphs: Glyph[]): Reading {
	const inked = glyphs.filter(glyph => glyph.character !== " ")

	return {
		text: tidy(glyphs.map(glyph => glyph.character).join("")),
		confidence: inked.length > 0 ? meanBy(inked, glyph => glyph.confidence) : 0
	}
}

function sureLengthOf(glyphs: Glyph[]): number {
	return sumBy(glyphs, glyph => glyph.confidence - 0.5)
}

function isLatin({ text, confidence }: Reading): boolean {
	return !/\p{Script=Han}/u.test(text) && confidence > (/[A-Z]{3}/i.test(text) ? 0.75 : 0.9)
}

/** Whether the glyphs run from end to end, with no gap where kana could have been passed over. */
function fills(glyphs: Glyph[], strip: Image): boolean {
	const places = [0, ...glyphs.map(glyph => glyph.centre), 1]

	return places.every((place, index) => place - (places[index - 1] ?? 0) < (1.1 * strip.height) / strip.width)
}

/** Digits run together in a narrowed strip. */
function mayLackDigits(glyphs: Glyph[]): boolean {
	const digits = glyphs.filter(glyph => /\d/.test(glyph.character))
	const { text } = readingOf(glyphs)
	const isDoubtful = digits.some(digit => digit.confidence < SURE_DIGIT) && (digits.length > 2 || /[¥円]/.test(text))

	return isDoubtful || (DATE_LIKE.test(text) && !WHOLE_DATE.test(text))
}

async function readQuickly(engines: Engines, strip: Image): Promise<Glyph[]> {
	const condensed = condense(strip)
	const { height } = condensed
	const width = Math.round(Math.max(NARROWING * condensed.width, NARROWEST_ASPECT * height))
	const narrow = width < condensed.width ? await engines.read(condensed.resize({ width, height, filter: "triangle" })) : undefined

	return narrow && !mayLackDigits(narrow) ? narrow : engines.read(condensed)
}

/** The vote can spell what no engine saw. A sure reading of the whole line is better than that. */
function voteOn(first: Glyph[], japanese: Glyph[][]): Reading {
	const voted = readingOf(mergeReadings(first, japanese))
	const surest = maxBy(japanese.map(readingOf), look => look.confidence)
	const wasSeen = [first, ...japanese]
		.map(readingOf)
		.some(look => look.text.replaceAll(" ", "") === voted.text.replaceAll(" ", "") && look.confidence > 0.85)

	return surest && surest.confidence > SURE_JAPANESE && japanese.length > 1 && !wasSeen ? surest : voted
}

export async function readStrip(
	engines: Engines,
	strip: Image,
	{ narrowed }: { narrowed: boolean }
): Promise<Pick<Piece, "text" | "confidence" | "readClosely">> {
	const quick = await (narrowed ? readQuickly(engines, strip) : engines.read(condense(strip)))
	const inFull = once(() => engines.read(strip))
	const inJapanese = memoize((look: number) => engines.readJapanese(strip, look))

	async function readClosely(looks: number): Promise<CloseReading> {
		const first = maxBy(looks > 1 ? [await inFull(), quick] : [quick], sureLengthOf) ?? quick
		const letters = readingOf(first)

		// Tesseract makes kana of a logo's letters, so it has a vote only where it is sure of what lies in a gap.
		if (isLatin(letters) && (fills(first, strip) || readingOf(await inJapanese(0)).confidence < 0.8)) {
			return { ...letters, looks: [letters] }
		}

		const japanese = await Promise.all(range(looks).map(inJapanese))

		return { ...voteOn(first, japanese), looks: [first, ...japanese].map(readingOf) }
	}

	return { ...readingOf(quick), readClosely }
}
