import type { Device } from "@bcs/shared/api/devices"
import { View } from "react-native"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Facts } from "@/ui/lists/facts"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

export function showDevice({ id, name, user, model, os, status, requestedAt, lastSeenAt, lastIp }: Device): void {
	void openOverlay(close => (
		<Sheet
			title={name}
			onClose={close}
			footer={
				<Button
					variant="secondary"
					label={t("audit.ofDevice")}
					onPress={() => {
						close()
						openScreen("Audit", { deviceId: id, name })
					}}
				/>
			}
		>
			<View className="px-4">
				<Facts
					facts={[
						{
							label: t("audit.fields.member"),
							value: user.displayName,
							onPress: () => {
								close()
								openScreen("Member", { userId: user.id })
							}
						},
						{ label: t("audit.fields.email"), value: user.email },
						{ label: t("audit.fields.status"), value: t(`audit.values.${status}`) },
						{ label: t("audit.fields.model"), value: model },
						{ label: t("audit.fields.os"), value: os },
						{ label: t("admin.devices.firstSeen"), value: formatDateTime(requestedAt) },
						{ label: t("admin.devices.lastUsed"), value: lastSeenAt && formatDateTime(lastSeenAt) },
						{ label: t("admin.devices.lastAddress"), value: lastIp }
					]}
				/>
			</View>
		</Sheet>
	))
}
