import type { Folder } from "@bcs/shared/api/files"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { moveIn } from "@/features/moveIn/moveIn"
import { useInFront } from "@/lib/api/queries"
import { watchDrops } from "@/lib/device/folderPicker"
import { t } from "@/lib/i18n/i18n"
import { needsEdit, useWhyUnavailable } from "@/ui/controls/actions"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { inform } from "@/ui/overlay/dialogs"
import { classes } from "@/ui/theme"

/** Takes what is dropped anywhere on the page into the folder in front, and covers its list while files are held over the page. */
export function DropTarget({ folder }: { folder: Folder }): ReactNode {
	const [isOver, setOver] = useState(false)
	const inFront = useInFront()
	const refusal = useWhyUnavailable({ needs: needsEdit(folder.level) })
	const { id } = folder

	useEffect(() => {
		if (inFront) {
			return watchDrops({
				onOver: setOver,
				onDrop: picked => (refusal ? void inform(t("common.notDone"), refusal) : moveIn(id, picked))
			})
		}
	}, [inFront, refusal, id])

	if (!isOver || !inFront) {
		return null
	}

	return (
		<View
			pointerEvents="none"
			className={classes(
				"absolute inset-2 items-center justify-center gap-3 rounded-3xl border-2 border-dashed bg-page p-6",
				refusal ? "border-separator" : "border-action"
			)}
		>
			<Icon
				name={refusal ? "ban-outline" : "cloud-upload-outline"}
				size={64}
				tone={refusal ? "muted" : "action"}
			/>
			<Text
				variant="strong"
				className="text-center"
			>
				{refusal ?? t("moveIn.dropHere", { name: folder.builtIn === "root" ? t("files.title") : folder.name })}
			</Text>
		</View>
	)
}
