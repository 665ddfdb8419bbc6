import type { Me } from "@bcs/shared/api/accounts"
import type { Entries } from "@/components/actions"
import type { GroupRow } from "@/components/rowGroup"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"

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
