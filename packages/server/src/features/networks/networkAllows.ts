import { sql, type RawBuilder } from "kysely"

/** The third check, for a query that has `users` and `organisations` in it. */
export function networkAllows(ip: string | null, _at: Date): RawBuilder<boolean> {
	return sql`(not organisations.ip_enforced or exists (select from ip_rules where org_id = organisations.id and cidr >>= ${ip}::inet))`
}
