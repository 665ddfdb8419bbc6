import type { ReactNode } from "react"
import { View } from "react-native"
import { archiveMoreRows } from "@/features/archive/archive.menus"
import { recentEntry } from "@/features/files/files.menus"
import { networksMoreRows } from "@/features/networks/networks.menus"
import { adminMoreRows } from "@/features/settings/settings.menus"
import { transfersMoreRows } from "@/features/transfers/transfers.menus"
import { trashMoreRows } from "@/features/trash/trash.menus"
import { StorageWarning } from "@/features/usage/components/storageWarning"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { RowGroup } from "@/ui/lists/rowGroup"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

export function MoreScreen(): ReactNode {
	const me = useMe()
	const { displayName, email, role } = me.user

	return (
		<ScrollScreen>
			<View className="flex-row items-center gap-4 rounded-3xl bg-card p-4">
				<View
					aria-hidden
					className="size-12 items-center justify-center rounded-full bg-action-fill"
				>
					<Text
						variant="heading"
						tone="white"
					>
						{Array.from(displayName)[0]}
					</Text>
				</View>
				<View className="flex-1">
					<View className="flex-row items-center gap-2">
						<Text
							variant="heading"
							numberOfLines={2}
							className="flex-1"
						>
							{displayName}
						</Text>
						{role === "admin" && <Badge label={t("settings.administrator")} />}
					</View>
					<Text
						variant="small"
						tone="muted"
						numberOfLines={1}
					>
						{me.organisation.name}
					</Text>
					<Text
						variant="small"
						tone="muted"
						numberOfLines={1}
					>
						{email}
					</Text>
				</View>
			</View>
			<StorageWarning withLink />
			<RowGroup
				rows={[
					recentEntry(),
					{
						label: t("files.share.withMe"),
						icon: "people-outline",
						count: me.newShares,
						onPress: () => openScreen("SharedWithMe")
					},
					...transfersMoreRows(me),
					...trashMoreRows(me)
				]}
			/>
			{role === "admin" && (
				<RowGroup
					title={t("settings.adminSection")}
					rows={[...adminMoreRows(me), ...networksMoreRows(me), ...archiveMoreRows(me)]}
				/>
			)}
			<RowGroup rows={[{ label: t("settings.title"), icon: "settings-outline", onPress: () => openScreen("Settings") }]} />
		</ScrollScreen>
	)
}
