import type { ReactNode } from "react"
import { PlanReview } from "@/features/rewind/components/planReview"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { Text } from "@/ui/display/text"

export function UndoRewindScreen({ route }: ScreenProps<"UndoRewind">): ReactNode {
	return (
		<PlanReview
			source={{ rewindId: route.params.rewindId }}
			applyLabel={t("trash.rewind.undo")}
		>
			<Text variant="small">{t("trash.rewind.undoIntro")}</Text>
		</PlanReview>
	)
}
