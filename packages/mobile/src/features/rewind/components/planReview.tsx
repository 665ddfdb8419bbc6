import { reason as reasonText } from "@bcs/shared/api/common"
import type { RewindPreview } from "@bcs/shared/api/rewind"
import { xor } from "es-toolkit/array/xor"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PlanLines } from "@/features/rewind/components/planLines"
import { RewindDone } from "@/features/rewind/components/rewindDone"
import { type PlanSource, useApplyRewind, useRewindPlan } from "@/features/rewind/rewind.queries"
import { counted } from "@/features/rewind/rewindText"
import { isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { askForText } from "@/ui/overlay/askForText"
import { showError } from "@/ui/overlay/dialogs"
import { BottomBar } from "@/ui/screen/bottomBar"

type Props = {
	source: PlanSource
	applyLabel: string
	/** Says what is being taken back. */
	children: ReactNode
}

function askForReason({ voucherCount }: RewindPreview, confirmLabel: string): Promise<string | undefined> {
	return askForText({
		title: t("trash.rewind.reasonTitle"),
		message: t("trash.rewind.reasonMessage", counted(voucherCount)),
		label: t("files.reason"),
		initial: t("trash.rewind.title"),
		confirmLabel,
		schema: reasonText.min(1, "reason_required")
	})
}

/** Shows a plan, applies it, and then shows what was done. */
export function PlanReview({ source, applyLabel, children }: Props): ReactNode {
	// Leaving one item can change what happens to others, so new ticks are previewed before they are applied.
	const [unticked, setUnticked] = useState<string[]>([])
	const [previewedWithout, setPreviewedWithout] = useState(unticked)
	const ticksChanged = xor(unticked, previewedWithout).length > 0
	const preview = useRewindPlan(source, previewedWithout)
	const apply = useApplyRewind(error => (isApiError(error, "stale") ? preview.refetch() : showError(error)))
	const plan = preview.error ? undefined : preview.data

	async function confirm(shown: RewindPreview): Promise<void> {
		const reason = shown.voucherCount > 0 ? await askForReason(shown, applyLabel) : undefined

		if (reason || shown.voucherCount === 0) {
			apply.mutate({ plan: shown, reason })
		}
	}

	if (apply.isSuccess) {
		return (
			<RewindDone
				plan={apply.variables.plan}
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
				ticks={{ unticked, toggle: id => apply.isPending || setUnticked(ids => xor(ids, [id])) }}
			>
				<View
					pointerEvents={apply.isPending ? "none" : "auto"}
					className="gap-3"
				>
					{children}
					{plan?.leavesOutMarked && (
						<Notice
							kind="warning"
							message={t("networks.marks.notRewound")}
						/>
					)}
				</View>
			</PlanLines>
			{plan && ticksChanged && (
				<BottomBar>
					<Caption text={t("trash.rewind.unticked", counted(unticked.length))} />
					<Button
						label={t("trash.rewind.updatePreview")}
						needs={{ online: true }}
						onPress={() => setPreviewedWithout(unticked)}
					/>
				</BottomBar>
			)}
			{plan && !ticksChanged && plan.changeCount > 0 && (
				<BottomBar>
					{isApiError(apply.error, "stale") ? (
						<Notice
							kind="danger"
							message={t("trash.rewind.stale")}
						/>
					) : (
						<Caption text={apply.isPending ? t("trash.rewind.applying") : t("trash.rewind.reassurance")} />
					)}
					<Button
						label={applyLabel}
						needs={{ online: true }}
						busy={apply.isPending || preview.isFetching}
						onPress={() => confirm(plan)}
					/>
				</BottomBar>
			)}
		</>
	)
}

function Caption({ text }: { text: string }): ReactNode {
	return (
		<Text
			variant="caption"
			tone="muted"
			className="text-center"
		>
			{text}
		</Text>
	)
}
