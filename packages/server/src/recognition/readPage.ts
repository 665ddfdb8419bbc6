import { sumBy } from "es-toolkit"
import type { Page } from "@/platform/previews/pages"
import { loadEngines } from "./engines/loadEngines"
import { readPicture, type Treatment } from "./layout/readPicture"
import { readTextLayer } from "./layout/readTextLayer"
import type { Row } from "./layout/rows"
import { scannedDensityOf } from "./scannedImage"

/** A font without a character map gives a text layer of private or control characters, with no digits or words. */
function isLegible(rows: Row[]): boolean {
	const count = (pattern: RegExp): number => sumBy(rows, row => row.text.match(pattern)?.length ?? 0)

	return count(/\d|[のはをに年月日円]|\bthe\b/g) >= 3 && count(/[\p{Co}\p{Cc}\ufffd]/gu) < 0.1 * count(/\S/gu)
}

/** What a PDF states is exact. Null for a page that has to be recognised: a scanner's hidden text is not trusted over its picture. */
export async function statedRowsOf(page: Page): Promise<Row[] | null> {
	const stated = page.pdf && (await scannedDensityOf(page.pdf)) === null ? await readTextLayer(page, page.pdf) : []

	return isLegible(stated) ? stated : null
}

export async function recognisedRowsOf(page: Page, treatment: Treatment): Promise<Row[]> {
	return readPicture(await loadEngines(), page, treatment)
}
