import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { sql } from "kysely"
import { queryBuilderOn } from "@/platform/database/connect"
import type { Db } from "@/platform/database/db"
import type { Services } from "@/platform/services"
import { readRegisterFile } from "./registerFile"
import type { IssuerRow } from "./registerRow"

export type Imported = { rows: number; superseded: number; updatedOn: string }

const BATCH_ROWS = 5000

/** An older row never replaces a newer one, so files may come in any order, and twice. One that has no date is today's. */
async function store(db: Db, rows: IssuerRow[], today: string): Promise<void> {
	await sql`
		insert into invoice_issuers as old (number, name, trade_name, status, ended_on, updated_on)
		select distinct on (number) number, name, "tradeName", status, "endedOn", coalesce("updatedOn", ${today}) as updated_on
		from rows from (
			json_to_recordset(${JSON.stringify(rows)}) as (number bigint, name text, "tradeName" text, status text, "endedOn" date, "updatedOn" date)
		) with ordinality
		order by number, updated_on desc, ordinality desc
		on conflict (number) do update
		set (name, trade_name, status, ended_on, updated_on) = (excluded.name, excluded.trade_name, excluded.status, excluded.ended_on, excluded.updated_on)
		where excluded.updated_on >= old.updated_on and excluded is distinct from old`.execute(db)
}

/** All the files or none, in one transaction. Until it commits, running servers answer from the register as it was. */
export function importIssuers({ ownerPool, now }: Services, paths: string[], replace: boolean): Promise<Imported> {
	const today = dateInJapan(now())

	return queryBuilderOn(ownerPool)
		.transaction()
		.execute(async db => {
			const counts = { rows: 0, superseded: 0 }

			let batch: IssuerRow[] = []
			let latestDay = ""

			// Imports take turns. This lock lets readers and backups through.
			await sql`lock table invoice_issuers in share row exclusive mode`.execute(db)

			if (replace) {
				await sql`delete from invoice_issuers; delete from issuer_imports`.execute(db)
			}

			for (const path of paths) {
				for await (const row of readRegisterFile(path)) {
					counts.rows++
					counts.superseded += row.isLatest ? 0 : 1
					latestDay = row.updatedOn && row.updatedOn > latestDay ? row.updatedOn : latestDay

					if (row.isLatest && batch.push(row) === BATCH_ROWS) {
						await store(db, batch, today)
						batch = []
					}
				}
			}

			const updatedOn = latestDay || today

			await store(db, batch, today)
			await db.insertInto("issuerImports").values({ updatedOn }).execute()

			return { ...counts, updatedOn }
		})
}
