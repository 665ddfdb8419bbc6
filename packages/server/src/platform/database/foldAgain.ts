import { sortNameOf } from "@bcs/shared/rules/names"
import { foldForSearch } from "@bcs/shared/rules/text"
import { mapValues } from "es-toolkit"
import type pg from "pg"
import type { Logger } from "pino"

type Row = Record<string, string | null>

/** `columns` gives, for each folded column, the column that it is made from and how. */
type FoldedTable = { key: string[]; columns: Record<string, [source: string, fold: (text: string) => string]> }

export const FOLD_BATCH = 2000

// Cards and a rewind's lines keep several fields in one column. Folding what is stored keeps the marks between the fields.
const TABLES: Record<string, FoldedTable> = {
	items: { key: ["id"], columns: { search_name: ["name", foldForSearch], sort_name: ["name", sortNameOf] } },
	vouchers: {
		key: ["id"],
		columns: {
			search_counterparty: ["counterparty", foldForSearch],
			search_ledger_ref: ["ledger_ref", foldForSearch],
			search_memo: ["memo", foldForSearch]
		}
	},
	cards: { key: ["id"], columns: { search_text: ["search_text", text => text.split(" ").map(foldForSearch).join(" ")] } },
	rewind_items: { key: ["item_id", "rewind_id"], columns: { search_text: ["search_text", foldForSearch] } }
}

/** Writes only the folded columns, and only where they differ, so no history, journal line or revision comes of it. */
async function foldTable(pool: pg.Pool, table: string, { key, columns }: FoldedTable): Promise<number> {
	const folded = Object.keys(columns)
	const sources = Object.values(columns).map(([source]) => source)
	const of = (row: string, names: string[]): string => names.map(name => `${row}.${name}`).join()
	const afterLast = `where (${key.join()}) > (${key.map((_name, place) => `$${place + 1}`).join()})`
	let last: Row | undefined
	let changed = 0

	do {
		const { rows } = await pool.query<Row>(
			`select ${[...key, ...sources, ...folded].join()} from ${table} ${last ? afterLast : ""} order by ${key.join()} limit ${FOLD_BATCH}`,
			last && key.map(name => last?.[name])
		)

		const stale = rows.flatMap(row => {
			const fresh = mapValues(columns, ([source, fold]) => row[source] && fold(row[source]))

			return folded.some(name => fresh[name] !== row[name]) ? [{ ...row, ...fresh }] : []
		})

		await pool.query(
			`update ${table} stored set (${folded.join()}) = row(${of("fresh", folded)})
			from json_populate_recordset(null::${table}, $1) fresh where (${of("stored", key)}) = (${of("fresh", key)})`,
			[JSON.stringify(stale)]
		)

		changed += stale.length
		last = rows.at(-1)
	} while (last)

	return changed
}

/** Folds the tables that a migration listed in `stale_folds` by today's rule. Each batch commits, so an interrupted start loses no work. */
export async function foldAgain(ownerPool: pg.Pool, log: Logger): Promise<void> {
	for (const [table, folding] of Object.entries(TABLES)) {
		if ((await ownerPool.query("select from stale_folds where table_name = $1", [table])).rowCount) {
			log.info({ table, rows: await foldTable(ownerPool, table, folding) }, "folded stored text for search again")

			await ownerPool.query("delete from stale_folds where table_name = $1", [table])
		}
	}
}
