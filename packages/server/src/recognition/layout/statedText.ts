import { tidy, type Piece } from "./rows"

export type Place = Pick<Piece, "left" | "right" | "middle" | "height">

// A font draws a radical and its kanji with one glyph, and PDF writers often name the radical. NFKC misses these, or gives an old form.
const RADICALS = Object.fromEntries(
	"⺟母 ⺠民 ⺽臼 ⻁虎 ⻄西 ⻆角 ⻑長 ⻘青 ⻝食 ⻣骨 ⻤鬼 ⻨麦 ⻩黄 ⻫斉 ⻭歯 ⻯竜 ⻱龜 ⻲亀 ⼾戸 ⾭青 ⿈黄 ⿊黒"
		.split(" ")
		.map(pair => Array.from(pair))
) as Record<string, string>

/** Text that a file states, as opposed to text recognised in a picture. It is exact, however closely it is read. */
export function statedPiece(text: string, place: Place): Piece {
	const plain = text.replace(/[\u2e80-\u2fdf]/g, radical => RADICALS[radical] ?? radical).replace(/\p{Cf}/gu, "")
	const reading = { text: tidy(plain), confidence: 1 }

	return { ...place, ...reading, readClosely: async () => reading }
}

export function isStated(piece: Piece | undefined): boolean {
	return piece?.confidence === 1
}

/** In half-width characters. */
export function columnsOf(text: string): number {
	return text.length + text.replace(/[ -¥｡-ﾟ]/g, "").length
}
