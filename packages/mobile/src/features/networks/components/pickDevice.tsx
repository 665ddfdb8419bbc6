import type { Device } from "@bcs/shared/api/devices"
import { foldForSearch } from "@bcs/shared/rules/text"
import { type ReactNode, useState } from "react"
import { useApprovedDevices } from "@/features/networks/networks.queries"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { SearchBar } from "@/ui/controls/searchBar"
import { noResults } from "@/ui/feedback/emptyState"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

export function pickDevice(): Promise<Device | undefined> {
	return openOverlay<Device>(close => <DevicePicker close={close} />)
}

function DevicePicker({ close }: { close: Close<Device> }): ReactNode {
	const [search, setSearch] = useState("")
	const devices = useApprovedDevices()
	const wanted = foldForSearch(search)
	const items = devices.items?.filter(({ name, model, user }) =>
		foldForSearch([name, model, user.displayName].join("\0")).includes(wanted)
	)

	return (
		<Sheet
			tall
			title={t("networks.form.oneDevice")}
			onClose={() => close()}
		>
			<SearchBar
				label={t("networks.form.searchDevices")}
				onSearch={setSearch}
			/>
			<PagedList
				list={{ ...devices, items }}
				keyOf={device => device.id}
				renderItem={device => (
					<ItemRow
						icon="phone-portrait-outline"
						title={device.user.displayName}
						subtitle={joinFacts(device.name, device.model)}
						onPress={() => close(device)}
					/>
				)}
				empty={noResults()}
			/>
		</Sheet>
	)
}
