import type { Me } from "@bcs/shared/api/accounts"
import type { Entries } from "@/components/actions"
import type { GroupRow } from "@/components/rowGroup"

export function transfersMoreRows(_me: Me): Entries<GroupRow> {
	return []
}
