import type { Device } from "@bcs/shared/api/devices"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { decideOnDevice, type Decision, useDevices, usePendingDevices } from "@/features/devices/devices.queries"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button } from "@/ui/controls/button"
import { Segments } from "@/ui/controls/segments"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt, confirm } from "@/ui/overlay/dialogs"

const VIEWS = ["pending", "approved", "closed"] as const
const DECISIONS: Record<Device["status"], Decision[]> = {
	pending: ["approve", "reject"],
	approved: ["revoke"],
	rejected: ["approve"],
	revoked: ["approve"]
}

async function decide(device: Device, decision: Decision): Promise<void> {
	const names = { name: device.name, member: device.user.displayName }

	// Letting a stolen phone back in, or shutting out a working one, is worth a second look.
	if (device.status !== "pending") {
		const question = decision === "revoke" ? "revoke" : "approveAgain"

		const agreed = await confirm({
			title: t(`admin.devices.${question}Title`, names),
			message: t(`admin.devices.${question}Message`, names),
			confirmLabel: t(`admin.devices.${decision}`),
			destructive: decision === "revoke"
		})

		if (!agreed) {
			return
		}
	}

	await attempt(() => decideOnDevice(device.id, decision), t(`admin.devices.decided.${decision}`))
}

function DeviceRow({ device, isThisOne }: { device: Device; isThisOne: boolean }): ReactNode {
	const isClosed = device.status === "rejected" || device.status === "revoked"

	return (
		<View
			role="group"
			aria-label={`${device.user.displayName}, ${device.name}`}
		>
			<ItemRow
				title={device.user.displayName}
				subtitle={device.user.email}
				icon={/^(ios|ipados|android)/i.test(device.os) ? "phone-portrait-outline" : "desktop-outline"}
			>
				<Text variant="small">{joinFacts(device.name, device.model !== device.name && device.model, device.os)}</Text>
				<Text
					variant="caption"
					tone="muted"
				>
					{t("admin.devices.firstSeen", { date: formatDateTime(device.requestedAt) })}
				</Text>
				{device.lastIp && (
					<Text
						variant="caption"
						tone="muted"
					>
						{t("admin.devices.lastAddress", { ip: device.lastIp })}
					</Text>
				)}
				<View className="flex-row flex-wrap items-center gap-2 pt-1.5">
					{DECISIONS[device.status].map(decision => (
						<Button
							key={decision}
							label={t(`admin.devices.${decision}`)}
							variant={decision === "approve" && !isClosed ? "primary" : "secondary"}
							destructive={decision !== "approve"}
							className="min-w-24"
							needs={{ online: true }}
							onPress={() => decide(device, decision)}
						/>
					))}
					{isThisOne && (
						<Badge
							label={t("admin.devices.thisDevice")}
							tone="action"
						/>
					)}
					{isClosed && (
						<Badge
							label={t(`audit.values.${device.status}`)}
							tone="danger"
						/>
					)}
				</View>
			</ItemRow>
		</View>
	)
}

export function DevicesScreen(): ReactNode {
	const me = useMe()
	const [status, setStatus] = useState<(typeof VIEWS)[number]>("pending")
	const devices = useDevices(status)
	const pending = usePendingDevices()

	return (
		<>
			<Segments
				className="mx-4 my-2"
				options={VIEWS.map(value => ({
					value,
					label: t(`admin.devices.views.${value}`),
					count: value === "pending" ? pending.items?.length : 0
				}))}
				value={status}
				onChange={setStatus}
			/>
			<PagedList
				list={devices}
				keyOf={device => device.id}
				renderItem={device => (
					<DeviceRow
						device={device}
						isThisOne={device.id === me.device.id}
					/>
				)}
				empty={{ icon: "phone-portrait-outline", title: t(`admin.devices.none.${status}`), message: t("admin.devices.noneHint") }}
			/>
		</>
	)
}
