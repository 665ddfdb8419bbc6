import type { RewindPreview } from "@bcs/shared/api/rewind"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PlanCounts } from "@/features/rewind/components/planCounts"
import { counted } from "@/features/rewind/rewindText"
import { t } from "@/lib/i18n/i18n"
import { openFolder, replaceScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

export function RewindDone({ plan, rewindId }: { plan: RewindPreview; rewindId: string }): ReactNode {
	return (
		<ScrollScreen className="justify-center">
			<ScreenHeader title={t("trash.rewind.title")} />
			<View
				role="alert"
				className="items-center gap-2"
			>
				<Icon
					name="checkmark-circle"
					size={64}
					tone="success"
				/>
				<Text
					variant="heading"
					className="text-center"
				>
					{t("trash.rewind.done", counted(plan.changes.length))}
				</Text>
			</View>
			<PlanCounts counts={plan.counts} />
			{plan.left.length > 0 && (
				<Notice
					kind="warning"
					message={t("trash.rewind.doneLeft", counted(plan.left.length))}
				/>
			)}
			<Button
				label={t("trash.rewind.openFolder")}
				onPress={() => openFolder(plan.folderId)}
			/>
			<Button
				variant="plain"
				label={t("trash.rewind.undo")}
				needs={{ online: true }}
				onPress={() => replaceScreen("UndoRewind", { rewindId })}
			/>
		</ScrollScreen>
	)
}
