import { once } from "es-toolkit"
import type { Engines } from "./engines"
import { loadPaddle } from "./paddle"
import { readJapanese } from "./tesseract"

export const loadEngines = once(async (): Promise<Engines> => ({ ...(await loadPaddle()), readJapanese }))
