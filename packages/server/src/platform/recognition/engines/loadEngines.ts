import { once } from "es-toolkit"
import type { Engines } from "./engines"
import { loadPaddle } from "./paddle"
import { loadTesseract } from "./tesseract"

export const loadEngines = once(async (): Promise<Engines> => {
	const [paddle, tesseract] = await Promise.all([loadPaddle(), loadTesseract()])

	return { ...paddle, ...tesseract }
})
