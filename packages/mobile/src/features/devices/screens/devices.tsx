import { useMutation } from "@tanstack/react-query"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { DeviceRow } from "@/features/devices/components/deviceRow"
import { approveAll, approveChosen } from "@/features/devices/decide"
import { useDevices, usePendingDevices } from "@/features/devices/devices.queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button } from "@/ui/controls/button"
import { SearchBar } from "@/ui/controls/searchBar"
import { Segments } from "@/ui/controls/segments"
import { noResults } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { type Selection, useSelection } from "@/ui/lists/useSelection"
import { BottomBar } from "@/ui/screen/bottomBar"
import { ScreenHeader } from "@/ui/screen/screenHeader"

const VIEWS = ["pending", "approved", "closed"] as const

function ApproveBar({ selection: { ids, stop } }: { selection: Selection }): ReactNode {
	const { mutate, isPending } = useMutation({
		mutationFn: async () => (ids ? (await approveChosen([...ids])) && stop() : approveAll())
	})

	return (
		<BottomBar>
			<Button
				variant={ids ? "primary" : "secondary"}
				label={ids ? t("admin.devices.approveChosen", { count: ids.size }) : t("admin.devices.approveAll")}
				busy={isPending}
				needs={{ online: true }}
				blockedBecause={ids?.size === 0 && t("admin.devices.chooseFirst")}
				onPress={() => mutate()}
			/>
		</BottomBar>
	)
}

export function DevicesScreen(): ReactNode {
	const me = useMe()
	const [status, setStatus] = useState<(typeof VIEWS)[number]>("pending")
	const [q, setQ] = useState("")
	const selection = useSelection()

	// A search covers every state, so that a lost phone is found from whichever view is open.
	const devices = useDevices(q ? { q } : { status })
	const pending = usePendingDevices()
	const waiting = pending.hasMore ? me.pendingDevices : (pending.items?.length ?? 0)
	const chosen = selection.ids
	const approvesMany = chosen !== null || (!q && status === "pending" && waiting > 1)

	return (
		<>
			<ScreenHeader
				title={chosen ? t("common.selected", { count: chosen.size }) : t("admin.devices.title")}
				actions={[approvesMany && !chosen && { label: t("admin.devices.select"), onPress: () => selection.select([]) }]}
				onCancel={chosen ? selection.stop : undefined}
			/>
			{!chosen && (
				<View className="pt-2">
					<SearchBar
						label={t("admin.devices.search")}
						onSearch={setQ}
					/>
				</View>
			)}
			{!chosen && !q && (
				<Segments
					className="mx-4 mb-2"
					options={VIEWS.map(value => ({
						value,
						label: t(`admin.devices.views.${value}`),
						count: value === "pending" ? waiting : 0
					}))}
					value={status}
					onChange={setStatus}
				/>
			)}
			<PagedList
				key={q || status}
				list={devices}
				keyOf={device => device.id}
				renderItem={device => (
					<DeviceRow
						device={device}
						showsStatus={q !== "" || status === "closed"}
						selection={approvesMany ? selection : undefined}
					/>
				)}
				empty={
					q
						? noResults()
						: { icon: "phone-portrait-outline", title: t(`admin.devices.none.${status}`), message: t("admin.devices.noneHint") }
				}
			/>
			{approvesMany && <ApproveBar selection={selection} />}
		</>
	)
}
