import { sumBy } from "es-toolkit"
import type { Page } from "@/platform/previews/pages"
import { loadEngines } from "./engines/loadEngines"
import { readPicture, type Treatment } from "./layout/readPicture"
import { readTextLayer } from "./layout/readTextLayer"
import type { Row } from "./layout/rows"
import { scannedDensityOf } from "./scannedImage"

/** A font without a character map gives a text layer of private or control characters, and no digits. */
function isLegible(rows: Row[]): boolean {
	const count = (pattern: RegExp): number => sumBy(rows, row => row.text.match(pattern)?.length ?? 0)

	return count(/\d/g) >= 3 && count(/[\p{Co}\p{Cc}\ufffd]/gu) < 0.1 * count(/\S/gu)
}

/** What a PDF states is exact, so it comes first. A scanner's own hidden text is not trusted over the picture. */
export async function readPage(page: Page, treatment: Treatment = "plain"): Promise<Row[]> {
	const stated = page.pdf && (await scannedDensityOf(page.pdf)) === null ? await readTextLayer(page.pdf) : []

	return isLegible(stated) ? stated : readPicture(await loadEngines(), page, treatment)
}
