import type { RewindPreview } from "@bcs/shared/api/rewind"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PlanCounts } from "@/features/rewind/components/planCounts"
import { PlanLines } from "@/features/rewind/components/planLines"
import { counted } from "@/features/rewind/rewindText"
import { t } from "@/lib/i18n/i18n"
import { openFolder, replaceScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { BottomBar } from "@/ui/screen/bottomBar"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

/** What a rewind did, and each item that it left, with the reason. */
export function RewindDone({ plan, rewindId }: { plan: RewindPreview; rewindId: string }): ReactNode {
	const leftCount = plan.counts.left + plan.counts.purged

	const outcome = (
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
				{t("trash.rewind.done", counted(plan.changeCount))}
			</Text>
			{leftCount > 0 && (
				<Text
					variant="small"
					tone="warning"
					className="text-center"
				>
					{t("trash.rewind.doneLeft", counted(leftCount))}
				</Text>
			)}
		</View>
	)

	return (
		<>
			<ScreenHeader title={t("trash.rewind.title")} />
			{leftCount > 0 ? (
				<PlanLines plan={plan}>{outcome}</PlanLines>
			) : (
				<ScrollScreen className="justify-center">
					{outcome}
					<PlanCounts counts={plan.counts} />
				</ScrollScreen>
			)}
			<BottomBar>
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
			</BottomBar>
		</>
	)
}
