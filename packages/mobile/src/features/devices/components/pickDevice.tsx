import type { Device, DeviceStatus } from "@bcs/shared/api/devices"
import { type ReactNode, useState } from "react"
import { useDevices } from "@/features/devices/devices.queries"
import { deviceFacts } from "@/features/devices/deviceText"
import { t } from "@/lib/i18n/i18n"
import { SearchBar } from "@/ui/controls/searchBar"
import { noResults } from "@/ui/feedback/emptyState"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

export function pickDevice(status?: DeviceStatus): Promise<Device | undefined> {
	return openOverlay<Device>(close => (
		<DevicePicker
			status={status}
			close={close}
		/>
	))
}

function DevicePicker({ status, close }: { status?: DeviceStatus; close: Close<Device> }): ReactNode {
	const [q, setQ] = useState("")
	const devices = useDevices({ status, q: q || undefined })

	return (
		<Sheet
			tall
			title={t("audit.device")}
			onClose={() => close()}
		>
			<SearchBar
				label={t("admin.devices.search")}
				onSearch={setQ}
			/>
			<PagedList
				list={devices}
				keyOf={device => device.id}
				renderItem={device => (
					<ItemRow
						title={device.user.displayName}
						subtitle={deviceFacts(device)}
						onPress={() => close(device)}
					/>
				)}
				empty={noResults()}
			/>
		</Sheet>
	)
}
