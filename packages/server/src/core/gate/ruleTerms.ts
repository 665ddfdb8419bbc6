import { ANY_NETWORK, type RuleTerms } from "@bcs/shared/rules/networks"
import { sql } from "kysely"
import type { Db } from "@/platform/database/db"

export type StoredTerms = RuleTerms & { id: string }

export const cidrText = sql<string>`coalesce(cidr::text, ${sql.lit(ANY_NETWORK)})`.as("cidr")

export function termsOf(db: Db, orgId: string): Promise<StoredTerms[]> {
	return db
		.selectFrom("ipRules")
		.select(["id", cidrText, "enabled", "expiresAt", "principalId"])
		.where("orgId", "=", orgId)
		.orderBy("position")
		.execute()
}
