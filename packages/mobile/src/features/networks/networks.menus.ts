import type { Me } from "@bcs/shared/api/accounts"
import type { Entry } from "@bcs/shared/api/files"
import { queryClient } from "@/lib/api/queryClient"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { meQuery } from "@/lib/session/me"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"
import type { MenuEntry } from "@/ui/overlay/menu"
import { toggleMark } from "./markFolder"

export function networksMoreRows({ organisation, networkRequests }: Me): Entries<GroupRow> {
	return [
		{
			label: t("networks.title"),
			icon: "globe-outline",
			value: t(organisation.ipEnforced ? "networks.on" : "networks.off"),
			onPress: () => openScreen("IpRules")
		},
		networkRequests > 0 && {
			label: t("networks.requests.title"),
			icon: "hand-right-outline",
			count: networkRequests,
			onPress: () => openScreen("NetworkRequests")
		}
	]
}

export function networksItemEntries(item: Entry): Entries<MenuEntry> {
	if (item.kind !== "folder" || item.builtIn === "root" || queryClient.getQueryData(meQuery.queryKey)?.user.role !== "admin") {
		return []
	}

	return [
		{
			label: t(item.companyNetworksOnly ? "networks.marks.unmark" : "networks.marks.mark"),
			icon: item.companyNetworksOnly ? "lock-open-outline" : "lock-closed-outline",
			needs: { online: true },
			blockedBecause: item.inMarkedFolder && !item.companyNetworksOnly && t("networks.marks.inherited"),
			onPress: () => toggleMark(item)
		}
	]
}
