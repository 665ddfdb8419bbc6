import type { Me } from "@bcs/shared/api/accounts"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"

export function networksMoreRows({ organisation }: Me): Entries<GroupRow> {
	return [
		{
			label: t("networks.title"),
			icon: "globe-outline",
			value: t(organisation.ipEnforced ? "networks.on" : "networks.off"),
			onPress: () => openScreen("IpRules")
		}
	]
}
