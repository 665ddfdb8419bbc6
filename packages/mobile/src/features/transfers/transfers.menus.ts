import type { Me } from "@bcs/shared/api/accounts"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"

export function transfersMoreRows(_me: Me): Entries<GroupRow> {
	return [{ label: t("transfers.title"), icon: "swap-vertical-outline", onPress: () => openScreen("Transfers") }]
}
