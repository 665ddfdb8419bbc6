import type { Me } from "@bcs/shared/api/accounts"
import type { Entries } from "@/components/actions"
import type { GroupRow } from "@/components/rowGroup"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"

export function transfersMoreRows(_me: Me): Entries<GroupRow> {
	return [{ label: t("transfers.title"), icon: "swap-vertical-outline", onPress: () => openScreen("Transfers") }]
}
