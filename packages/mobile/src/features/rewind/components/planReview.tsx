import type { Rewind, RewindPreview, RewindPreviewBody } from "@bcs/shared/api/rewind"
import { useMutation, useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PlanLines } from "@/features/rewind/components/planLines"
import { RewindDone } from "@/features/rewind/components/rewindDone"
import { api, isApiError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { showError } from "@/ui/overlay/dialogs"
import { BottomBar } from "@/ui/screen/bottomBar"

type Props = {
	/** The route that previews the plan, and what it takes. */
	path: string
	body: Partial<RewindPreviewBody>
	applyLabel: string
	/** Says what is being taken back. */
	children: ReactNode
}

/** Shows a plan, applies it, and then shows what was done. */
export function PlanReview({ path, body, applyLabel, children }: Props): ReactNode {
	// Never refreshed unasked: what is applied has to be what the member read.
	const preview = useQuery({
		queryKey: [path, body],
		queryFn: async ({ signal }) => (await api.post<RewindPreview>(path, body, { signal })).data,
		staleTime: "static",
		gcTime: 0,
		meta: { inMemoryOnly: true }
	})

	const apply = useMutation({
		mutationFn: async ({ folderId, planId }: RewindPreview) => (await api.post<Rewind>(`/folders/${folderId}/rewind`, { planId })).data,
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
