import type { ReactNode } from "react"
import { Text } from "@/components/text"
import { PlanReview } from "@/features/rewind/components/planReview"
import { t } from "@/lib/i18n"
import type { ScreenProps } from "@/lib/navigation"

export function UndoRewindScreen({ route }: ScreenProps<"UndoRewind">): ReactNode {
	return (
		<PlanReview
			path={`/rewinds/${encodeURIComponent(route.params.rewindId)}/undo/preview`}
			body={{}}
			applyLabel={t("trash.rewind.undo")}
		>
			<Text variant="small">{t("trash.rewind.undoIntro")}</Text>
		</PlanReview>
	)
}
