import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { RowGroup } from "@/ui/lists/rowGroup"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

type Answer = "together" | "alone"

export function askAboutFolders(names: string[]): Promise<Answer | undefined> {
	return openOverlay<Answer>(close => (
		<Sheet
			title={t("trash.folderGone.title")}
			onClose={close}
		>
			<View className="gap-3 px-4 pb-4">
				<Text variant="small">
					{names.length === 1
						? t("trash.folderGone.one", { name: names[0] })
						: t("trash.folderGone.many", { name: names[0], count: names.length })}
				</Text>
				<RowGroup
					rows={[
						{
							icon: "folder-open-outline",
							label: t("trash.folderGone.together"),
							hint: t("trash.folderGone.togetherHint"),
							onPress: () => close("together")
						},
						{
							icon: "document-outline",
							label: t("trash.folderGone.alone"),
							hint: t("trash.folderGone.aloneHint"),
							onPress: () => close("alone")
						}
					]}
				/>
			</View>
		</Sheet>
	))
}
