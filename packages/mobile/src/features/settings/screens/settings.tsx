import { language as languages } from "@bcs/shared/api/accounts"
import { deviceName } from "@bcs/shared/api/devices"
import Constants from "expo-constants"
import type { ReactNode } from "react"
import { View } from "react-native"
import { signOutUnlessUploading } from "@/features/accounts/signOut"
import { renameOwnDevice } from "@/features/devices/devices.queries"
import { serverAddress } from "@/lib/api/serverAddress"
import { LANGUAGE_NAMES, setLanguage, t, useLanguage } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Facts } from "@/ui/lists/facts"
import { RowGroup } from "@/ui/lists/rowGroup"
import { askForText } from "@/ui/overlay/askForText"
import { confirm } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

function chooseLanguage(): void {
	openMenu(
		t("settings.language"),
		languages.options.map(language => ({
			label: LANGUAGE_NAMES[language],
			checked: language === useLanguage.getState().language,
			onPress: () => setLanguage(language)
		}))
	)
}

async function renameDevice(initial: string): Promise<void> {
	await askForText({
		title: t("settings.renameDevice"),
		label: t("accounts.deviceName"),
		hint: t("settings.deviceNameHint"),
		initial,
		schema: deviceName,
		save: renameOwnDevice
	})
}

async function confirmSignOut(): Promise<void> {
	if (
		await confirm({
			title: t("settings.signOutTitle"),
			message: t("settings.signOutMessage"),
			confirmLabel: t("accounts.signOut"),
			destructive: true
		})
	) {
		await signOutUnlessUploading()
	}
}

export function SettingsScreen(): ReactNode {
	const { device, ip } = useMe()
	const language = useLanguage(state => state.language)

	return (
		<ScrollScreen>
			<RowGroup
				rows={[
					{ label: t("settings.language"), icon: "language-outline", value: LANGUAGE_NAMES[language], onPress: chooseLanguage },
					{
						label: t("accounts.deviceName"),
						icon: "phone-portrait-outline",
						value: device.name,
						needs: { online: true },
						onPress: () => renameDevice(device.name)
					},
					{
						label: t("settings.changePassword"),
						icon: "key-outline",
						needs: { online: true },
						onPress: () => openScreen("Password")
					}
				]}
			/>
			<RowGroup
				rows={[{ label: t("settings.support.title"), icon: "chatbubble-ellipses-outline", onPress: () => openScreen("Support") }]}
			/>
			<RowGroup rows={[{ label: t("accounts.signOut"), icon: "log-out-outline", destructive: true, onPress: confirmSignOut }]} />
			<View className="px-4">
				<Facts
					facts={[
						{ label: t("accounts.server"), value: serverAddress() },
						{ label: t("settings.ip"), value: ip },
						{ label: t("settings.version"), value: Constants.expoConfig?.version }
					]}
				/>
			</View>
		</ScrollScreen>
	)
}
