import { sql, type RawBuilder, type SqlBool } from "kysely"

type Scope = RawBuilder<unknown>

function memberRanks(scope: Scope): RawBuilder<unknown> {
	return sql`(
		select coalesce(grants.user_id, group_members.user_id) as user_id, max(grants.rank) as rank
		from folder_grants grants left join group_members on group_members.group_id = grants.group_id
		where grants.folder_id = ${scope} group by 1
	)`
}

/** Whether any member holds more on one scope folder than on another. */
export function anyoneGains(from: Scope, to: Scope): RawBuilder<SqlBool> {
	return sql`(${from} <> ${to} and exists (
		select from ${memberRanks(to)} gained
		join users on users.id = gained.user_id and users.role <> 'admin'
		left join ${memberRanks(from)} held on held.user_id = gained.user_id
		where gained.rank > coalesce(held.rank, 0)
	))`
}

/** Whether the Accounting group can view a scope folder, by its own grant or by Everyone's. */
export function accountingSees(scope: Scope): RawBuilder<SqlBool> {
	return sql`exists (
		select from folder_grants join groups on groups.id = folder_grants.group_id
		where folder_grants.folder_id = ${scope} and groups.built_in in ('everyone', 'accounting') and folder_grants.rank > 0
	)`
}
