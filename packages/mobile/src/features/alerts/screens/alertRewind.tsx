import type { ReactNode } from "react"
import { useAlert } from "@/features/alerts/alerts.queries"
import { namesIn } from "@/features/alerts/alertText"
import { PlanReview } from "@/features/rewind/components/planReview"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { Text } from "@/ui/display/text"

export function AlertRewindScreen({
	route: {
		params: { alertId }
	}
}: ScreenProps<"AlertRewind">): ReactNode {
	const { data: alert } = useAlert(alertId)

	return (
		<PlanReview
			source={{ alertId }}
			applyLabel={t("alerts.apply")}
		>
			{alert && <Text variant="small">{t("alerts.undoIntro", { ...namesIn(alert), time: formatDateTime(alert.from) })}</Text>}
		</PlanReview>
	)
}
