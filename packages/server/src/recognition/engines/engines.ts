import type { Image } from "paddleocr"

export type Point = { x: number; y: number }

/** The corners of a stretch of text, clockwise. */
export type Quad = [Point, Point, Point, Point]

/** `centre` runs from 0 at the left of the strip to 1 at its right. */
export type Glyph = { character: string; confidence: number; centre: number }

/** A strip is the picture of one stretch of text, cut out and turned upright. */
export type Engines = {
	findText: (picture: Image) => Promise<Quad[]>
	/** How likely it is, from 0 to 1. */
	isUpsideDown: (strip: Image) => Promise<number>
	/** Sure of digits, Latin letters and most kanji. It has almost no kana. */
	read: (strip: Image) => Promise<Glyph[]>
	/** Slower and less sure, but it knows kana. Each `look`, from 0 to 2, reads in another way and makes other mistakes. */
	readJapanese: (strip: Image, look: number) => Promise<Glyph[]>
}
