import type { CardReading } from "@/platform/decoder/results"
import { withPages } from "@/platform/previews/withPages"
import { cardFieldsIn } from "./fields/cardFields"
import { readPage } from "./readPage"

export function readCard(bytes: Buffer): Promise<CardReading> {
	return withPages(bytes, async pages => cardFieldsIn(await readPage(await pages.page(1))))
}
