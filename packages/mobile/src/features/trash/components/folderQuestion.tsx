import { View } from "react-native"
import { openOverlay } from "@/components/overlay/overlay.store"
import { Sheet } from "@/components/overlay/sheet"
import { RowGroup } from "@/components/rowGroup"
import { Text } from "@/components/text"
import { t } from "@/lib/i18n"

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
