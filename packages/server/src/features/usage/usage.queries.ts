import type { Usage, UsageKind } from "@bcs/shared/api/usage"
import { sql } from "kysely"
import { underDeletion } from "@/core/access/access"
import type { Context } from "@/platform/context"
import type { Services } from "@/platform/services"

export type CompanyUse = {
	id: string
	name: string
	administrators: string[]
	members: number
	usedBytes: number
	quotaBytes: number | null
}

/** For a query that has `organisations` in it. */
export const usedBytes = sql<number>`(select coalesce(sum(bytes), 0)::bigint from storage_use where org_id = organisations.id)`

export function totalUse({ db, caller }: Context): Promise<Omit<Usage, "byKind">> {
	return db
		.selectFrom("organisations")
		.select([usedBytes.as("usedBytes"), "quotaBytes"])
		.where("id", "=", caller.orgId)
		.executeTakeFirstOrThrow()
}

export async function describeUsage(context: Context): Promise<Usage> {
	const { orgId } = context.caller

	const { rows } = await sql<{ kind: UsageKind; bytes: number }>`
		with place as materialized (
			select place.id, ${underDeletion()} as deleted, lineage[1] = cards_folder_id as holds_cards
			from folders place join organisations on organisations.id = place.org_id where place.org_id = ${orgId}
		)
		select sum(version.size)::bigint as bytes, case
			when item.deleted_at is not null or place.deleted then 'trash'
			when version.object_key <> current.object_key then 'earlierVersions'
			when item.voucher_id is not null then 'vouchers'
			when holds_cards then 'cards'
			else 'files'
		end as kind
		from place
		join items item on item.parent_id = place.id
		join file_versions current on current.id = item.current_version_id
		join file_versions version on version.file_id = item.id and version.restored_from is null
		group by 2`.execute(context.db)

	const found = Object.fromEntries(rows.map(row => [row.kind, row.bytes]))

	return { ...(await totalUse(context)), byKind: { files: 0, vouchers: 0, cards: 0, earlierVersions: 0, trash: 0, ...found } }
}

/** For the operator. The largest come first. */
export function listCompanies({ db }: Services): Promise<CompanyUse[]> {
	const active = sql`users where org_id = organisations.id and status = 'active'`

	return db
		.selectFrom("organisations")
		.select(["id", "name", "quotaBytes", usedBytes.as("usedBytes")])
		.select(sql<string[]>`array(select email from ${active} and role = 'admin' order by email)`.as("administrators"))
		.select(sql<number>`(select count(*) from ${active})`.as("members"))
		.orderBy("usedBytes", "desc")
		.execute()
}
