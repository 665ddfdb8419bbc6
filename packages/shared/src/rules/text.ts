import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import { without } from "es-toolkit/array/without"
import { z } from "zod"
import { KANJI_VARIANTS } from "./kanjiVariants"

// Lone surrogates cannot be stored as UTF-8, and direction overrides disguise a file's extension.
const UNSAFE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u

export function lengthOf(text: string): number {
	return Array.from(text).length
}

export function hasControlCharacters(text: string): boolean {
	return UNSAFE.test(text)
}

/** One line of text as it is stored: trimmed, in NFC, and counted in code points. It may be empty. */
export function lineOfText(maxLength: number): z.ZodString {
	return z
		.string("required")
		.trim()
		.normalize("NFC")
		.refine(text => !hasControlCharacters(text), "control_characters")
		.refine(text => lengthOf(text) <= maxLength, "too_long")
}

/** Like `lineOfText`, with line breaks and tabs allowed. */
export function linesOfText(maxLength: number): z.ZodString {
	return z
		.string("required")
		.trim()
		.normalize("NFC")
		.refine(text => !hasControlCharacters(text.replace(/[\r\n\t]/g, "")), "control_characters")
		.refine(text => lengthOf(text) <= maxLength, "too_long")
}

const STANDARD_KANJI = new Map(
	KANJI_VARIANTS.split(/\s/).flatMap(word => {
		const [standard = "", ...variants] = word

		return variants.map(variant => [variant, standard])
	})
)

const UNSEEN = /[\s\p{Cf}\p{Variation_Selector}]/gu
const MAYBE_KANJI = /[\u2e80-\u2eff\u3400-\u{3ffff}]/gu

/** The long vowel mark counts too: it is typed for a dash, and a dash for it. */
const DASHES = /[\p{Pd}−ー─━~・·•]+/gu

/** Width, case, kana, spaces, curly quotes, variant kanji and abbreviated company forms make no difference. */
export function foldLetters(text: string): string {
	return text
		.normalize("NFKC")
		.toLowerCase()
		.replace(UNSEEN, "")
		.replace(/[‘’]/g, "'")
		.replace(/[“”]/g, '"')
		.replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - 0x60))
		.replace(MAYBE_KANJI, kanji => STANDARD_KANJI.get(kanji) ?? kanji)
		.replaceAll("(株)", "株式会社")
		.replaceAll("(有)", "有限会社")
		.replaceAll("(同)", "合同会社")
}

/**
 * The form in which text is searched: `foldLetters`, and without dashes or middle dots. One stays between digits, where 1-23 is not 12-3,
 * and for text that has nothing else, which would otherwise be found in everything.
 * The server stores this form, so a change needs a migration that adds to `stale_folds`.
 */
export function foldForSearch(text: string): string {
	const letters = foldLetters(text).replace(DASHES, "-")

	return letters.replace(/(\d-(?=\d))|-/g, "$1") || (text.trim() && "-")
}

/** What was typed into a search, as folded words that must all be found, in any order. */
export function searchWords(typed: string = ""): string[] {
	const words = uniq(compact(typed.split(/\s+/).map(foldForSearch)))

	return words.length > 1 ? without(words, "-") : words
}

/** A test for whether each word typed is in one of some texts. */
export function matcherFor(typed: string | undefined): (texts: (string | null | undefined)[]) => boolean {
	const words = searchWords(typed)

	return texts => {
		const folded = compact(texts).map(foldForSearch)

		return words.every(word => folded.some(text => text.includes(word)))
	}
}
