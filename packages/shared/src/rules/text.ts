import { z } from "zod"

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

/** The form in which text is searched: width, case, kana, spaces and abbreviated company forms make no difference. */
export function foldForSearch(text: string): string {
	return text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/\s+/g, "")
		.replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - 0x60))
		.replaceAll("(株)", "株式会社")
		.replaceAll("(有)", "有限会社")
		.replaceAll("(同)", "合同会社")
}
