import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PlanLines } from "@/features/rewind/components/planLines"
import { RewindDone } from "@/features/rewind/components/rewindDone"
import { applyRewind, type PlanSource, useRewindPlan } from "@/features/rewind/rewind.queries"
import { isApiError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { showError } from "@/ui/overlay/dialogs"
import { BottomBar } from "@/ui/screen/bottomBar"

type Props = {
	source: PlanSource
	applyLabel: string
	/** Says what is being taken back. */
	children: ReactNode
}

/** Shows a plan, applies it, and then shows what was done. */
export function PlanReview({ source, applyLabel, children }: Props): ReactNode {
	const preview = useRewindPlan(source)

	const apply = useMutation({
		mutationFn: applyRewind,
		onSuccess: () => void refreshQueries(),
		onError: error => (isApiError(error, "stale") ? preview.refetch() : showError(error))
	})

	const plan = preview.error ? undefined : preview.data

	if (apply.isSuccess) {
		return (
			<RewindDone
				plan={apply.variables}
				rewindId={apply.data.id}
			/>
		)
	}

	return (
		<>
			<PlanLines
				plan={plan}
				error={preview.error}
				onRetry={preview.refetch}
			>
				<View
					pointerEvents={apply.isPending ? "none" : "auto"}
					className="gap-3"
				>
					{children}
				</View>
			</PlanLines>
			{plan && plan.changes.length > 0 && (
				<BottomBar>
					{isApiError(apply.error, "stale") ? (
						<Notice
							kind="danger"
							message={t("trash.rewind.stale")}
						/>
					) : (
						<Text
							variant="caption"
							tone="muted"
							className="text-center"
						>
							{t("trash.rewind.reassurance")}
						</Text>
					)}
					<Button
						label={applyLabel}
						needs={{ online: true }}
						busy={apply.isPending || preview.isFetching}
						onPress={() => apply.mutate(plan)}
					/>
				</BottomBar>
			)}
		</>
	)
}
