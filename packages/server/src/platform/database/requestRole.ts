import { sql } from "kysely"
import { deriveKey } from "@/platform/secrets"
import type { Db } from "./db"

// One bad plan must not hold an organisation's tree lock for ever.
const STATEMENT_TIMEOUT = "120s"

/**
 * Requests log in under a role that owns nothing, so it can neither drop nor disable the triggers that keep history.
 * Makes that role where it is missing, and returns its connection string.
 */
export async function prepareRequestRole(ownerDb: Db, ownerUrl: string, masterKey: Buffer): Promise<string> {
	const password = deriveKey(masterKey, "request role").toString("hex")

	return ownerDb.transaction().execute(async db => {
		const { rows } = await sql<{ name: string }>`
			select left(current_database(), 54) || '_requests' as name, pg_advisory_xact_lock(hashtext('request role'), 0)`.execute(db)
		const name = rows[0]?.name ?? ""
		const existing = await sql`select from pg_roles where rolname = ${name}`.execute(db)
		const role = sql`${sql.raw(`"${name.replaceAll('"', '""')}"`)}`

		await sql`
			${sql.raw(existing.rows.length > 0 ? "alter" : "create")} role ${role} login password ${sql.lit(password)};
			alter role ${role} set statement_timeout = ${sql.lit(STATEMENT_TIMEOUT)};
			grant usage on schema public to ${role};
			grant select, insert, update, delete on all tables in schema public to ${role};
			grant usage on all sequences in schema public to ${role};
			revoke update, delete on audit_entries, voucher_edits from ${role};
			revoke all on installation, kysely_migration, kysely_migration_lock from ${role}`.execute(db)

		const url = new URL(ownerUrl)

		url.username = name
		url.password = password
		url.searchParams.delete("user")
		url.searchParams.delete("password")

		return url.href
	})
}
