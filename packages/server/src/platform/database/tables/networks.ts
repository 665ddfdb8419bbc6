import type { Generated } from "kysely"

export type NetworkTables = {
	ipRules: { id: Generated<string>; orgId: string; cidr: string; label: string }
}
