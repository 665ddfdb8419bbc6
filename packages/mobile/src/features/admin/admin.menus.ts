import type { Me } from "@bcs/shared/api/accounts"
import type { Entry } from "@bcs/shared/api/files"
import type { Entries } from "@/components/actions"
import type { MenuEntry } from "@/components/menu"
import type { GroupRow } from "@/components/rowGroup"

export function adminMoreRows(_me: Me): Entries<GroupRow> {
	return []
}

export function adminItemEntries(_item: Entry): Entries<MenuEntry> {
	return []
}
