import type { Issuer } from "@bcs/shared/api/issuers"
import { sql } from "kysely"
import type { Db } from "@/platform/database/db"

/** What the tax agency's register says of a number. Null while the operator has loaded none. */
export async function lookUpIssuer(db: Db, registrationNumber: string | null): Promise<Issuer | null> {
	if (registrationNumber === null) {
		return null
	}

	const { rows } = await sql<Issuer>`
		select coalesce(issuer.status, 'not_found') as status, issuer.name, issuer.trade_name, issuer.ended_on, register.as_of
		from (select max(updated_on) as as_of from issuer_imports) register
		left join invoice_issuers issuer on issuer.number = ${registrationNumber.slice(1)} and issuer.status <> 'deleted'
		where register.as_of is not null`.execute(db)

	return rows[0] ?? null
}
