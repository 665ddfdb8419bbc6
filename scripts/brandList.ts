import { readFileSync } from "node:fs"
import { join } from "node:path"
import { uniq } from "es-toolkit"

type Item = { locationSet: { include?: unknown[] }; tags: Record<string, string>; matchNames?: string[] }

const SOURCE = join(import.meta.dirname, "../node_modules/name-suggestion-index")

/** Shops, carriers and utilities. A mall or a drink is named on receipts that others issue. */
const SELLERS =
	/^(?:brands\/(?!shop\/mall|amenity\/(?:atm|vending_machine)|advertising)|transit\/|operators\/(?:route|power|amenity\/(?:parking|post_office|car_sharing)))/

const NAME_TAG = /^(?:name|brand|official_name|operator|network)(?::ja|:en)?$/

function isInJapan({ locationSet, tags }: Item): boolean {
	return Boolean(locationSet.include?.some(place => /^jp\b/i.test(String(place))) || tags["brand:ja"])
}

/** The spellings of Japan's chains and carriers in OpenStreetMap's name-suggestion-index, with its licence, as JSON. */
export function brandList(): string {
	const { nsi } = JSON.parse(readFileSync(join(SOURCE, "dist/json/nsi.min.json"), "utf8")) as { nsi: Record<string, { items: Item[] }> }

	const names = Object.entries(nsi)
		.filter(([category]) => SELLERS.test(category))
		.flatMap(([, { items }]) => items.filter(isInJapan))
		.flatMap(({ tags, matchNames = [] }) => [
			...Object.entries(tags).flatMap(([tag, name]) => (NAME_TAG.test(tag) ? name.split(";") : [])),
			// Those in Latin letters are search keys in lower case.
			...matchNames.filter(name => !/[a-z]/.test(name))
		])

	return JSON.stringify({
		licence: readFileSync(join(SOURCE, "LICENSE.md"), "utf8"),
		names: uniq(names.map(name => name.normalize("NFKC")))
	})
}
