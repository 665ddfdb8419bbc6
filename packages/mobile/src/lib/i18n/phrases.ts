import { Platform } from "react-native"

const ZERO_WIDTH_SPACE = "\u200b"
const WORD_JOINER = "\u2060"

// After punctuation, or after a particle that a new word follows. Other hiragana may be inside a word, as in 取り消す.
const PHRASE_END = /([、。・」）]|(?:[のはがをにでとへもや]|から|ください)(?=[^ぁ-ん、。・」）？\s]))(?=.)/gu

/** Japanese may break between any two characters. This marks a heading so that it breaks between phrases only. */
export function breakableAtPhrases(text: string): string {
	const marked = text.replace(PHRASE_END, `$1${ZERO_WIDTH_SPACE}`)

	// A browser keeps the rest together with `word-break: keep-all`, which a phone's text lacks.
	return Platform.OS === "web" ? marked : marked.replace(/([ぁ-ヿ一-鿿])(?=[ぁ-ヿ一-鿿])/g, `$1${WORD_JOINER}`)
}
