import { memoize, range } from "es-toolkit"
import { Converter } from "opencc-js"

const toJapanese = Converter({ from: "cn", to: "jp" })

function charactersOfShiftJis(firstCode: number, lastCode: number): Set<string> {
	const decoder = new TextDecoder("shift_jis")

	return new Set(range(firstCode, lastCode + 1).map(code => decoder.decode(Uint8Array.of(code >> 8, code & 0xff))))
}

const JIS_LEVEL_1 = charactersOfShiftJis(0x889f, 0x9872)
const JIS_LEVEL_2 = charactersOfShiftJis(0x989f, 0xeaa4)

export function isKanji(character: string): boolean {
	return /\p{Script=Han}/u.test(character)
}

export function isEverydayKanji(character: string): boolean {
	return JIS_LEVEL_1.has(character)
}

/**
 * The recogniser was trained on Chinese, and writes 合计 for 合計. Everyday kanji are left alone, as conversion would turn 里 into 裏.
 * One that Japanese does not have becomes 〓, the printer's mark for a missing character.
 */
export const inJapaneseForm = memoize((character: string): string => {
	if (!isKanji(character) || JIS_LEVEL_1.has(character) || character === "々") {
		return character
	}

	return [toJapanese(character), character].find(form => JIS_LEVEL_1.has(form) || JIS_LEVEL_2.has(form)) ?? "〓"
})
