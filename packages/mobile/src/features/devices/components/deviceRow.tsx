import type { Device } from "@bcs/shared/api/devices"
import type { ReactNode } from "react"
import { View } from "react-native"
import { showDevice } from "@/features/devices/components/deviceSheet"
import { decide, decisionsFor } from "@/features/devices/decide"
import { deviceDates, deviceFacts } from "@/features/devices/deviceText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button, IconButton } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import type { Selection } from "@/ui/lists/useSelection"

function Decisions({ device }: { device: Device }): ReactNode {
	return decisionsFor(device).map(decision =>
		decision === "reject" ? (
			<IconButton
				key={decision}
				icon="close-circle-outline"
				label={t("admin.devices.reject")}
				destructive
				needs={{ online: true }}
				onPress={() => decide(device, decision)}
			/>
		) : (
			<Button
				key={decision}
				variant="plain"
				label={t(`admin.devices.short.${decision}`)}
				destructive={decision === "revoke"}
				needs={{ online: true }}
				onPress={() => decide(device, decision)}
			/>
		)
	)
}

type Props = {
	device: Device
	/** For a list that mixes the states. An approved device is the usual case, and says nothing. */
	showsStatus?: boolean
	/** On its member's own page, the device's name leads. */
	hidesMember?: boolean
	selection?: Selection
}

export function DeviceRow({ device, showsStatus, hidesMember, selection }: Props): ReactNode {
	const { id, user, name, model, os, status } = device
	const isThisOne = useMe().device.id === id
	const chosen = selection?.ids

	const state = joinFacts(
		isThisOne && t("admin.devices.thisDevice"),
		showsStatus && status !== "approved" && t(`audit.values.${status}`),
		user.disabled && !hidesMember && t("audit.values.user_disabled")
	)

	return (
		<View
			role="group"
			aria-label={`${user.displayName}, ${name}`}
		>
			<ItemRow
				title={hidesMember ? name : user.displayName}
				subtitle={hidesMember ? joinFacts(model, os) : deviceFacts(device)}
				selected={chosen?.has(id)}
				control={!chosen && <Decisions device={device} />}
				onPress={() => (chosen ? selection.toggle(device) : showDevice(device))}
				onLongPress={selection && (() => selection.toggle(device))}
			>
				<Text
					variant="caption"
					tone="muted"
				>
					{deviceDates(device)}
				</Text>
				{state !== "" && (
					<Text
						variant="caption"
						tone={isThisOne ? "action" : "warning"}
						className="font-medium"
					>
						{state}
					</Text>
				)}
			</ItemRow>
		</View>
	)
}
