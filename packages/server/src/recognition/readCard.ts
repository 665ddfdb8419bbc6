import type { CardReading } from "@/platform/decoder/results"
import { withPages } from "@/platform/previews/withPages"
import { cardFieldsIn } from "./fields/cardFields"
import { recognisedRowsOf, statedRowsOf } from "./readPage"

export function readCard(bytes: Buffer): Promise<CardReading> {
	return withPages(bytes, async pages => {
		const page = await pages.page(1)

		return cardFieldsIn((await statedRowsOf(page)) ?? (await recognisedRowsOf(page, "exact")))
	})
}
