import type { VoucherDetail, VoucherEdit } from "@bcs/shared/api/vouchers"
import { withConfirmation } from "@bcs/shared/rules/vouchers"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { View } from "react-native"
import { DownloadControl } from "@/features/transfers/components/downloadControl"
import { findVersion, useVoucherEdits } from "@/features/vouchers/vouchers.queries"
import { editText } from "@/features/vouchers/voucherText"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { LoadingState } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { FailedState } from "@/ui/feedback/emptyState"
import { showError } from "@/ui/overlay/dialogs"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"
import { VersionPreview } from "@/ui/preview/versionPreview"

/** From here and not from File detail, which a deleted voucher no longer has. */
async function showVersion({ fileId, name }: VoucherDetail, number: number): Promise<void> {
	const version = await findVersion(fileId, number)

	if (version) {
		const file = { ...version, versionId: version.id, name }

		void openOverlay(close => (
			<Sheet
				tall
				title={t("vouchers.edits.earlierVersion", { number })}
				onClose={close}
				footer={<DownloadControl file={file} />}
			>
				<View className="flex-1 px-4">
					<VersionPreview {...file} />
				</View>
			</Sheet>
		))
	}
}

function Line({ title, who, at, children }: { title: string; who: string; at: string; children?: ReactNode }): ReactNode {
	return (
		<View
			role="listitem"
			className="items-start gap-0.5 border-b border-separator/60 px-1 py-3"
		>
			<Text variant="label">{title}</Text>
			{children}
			<Text
				variant="caption"
				tone="muted"
			>
				{joinFacts(who, formatDateTime(at))}
			</Text>
		</View>
	)
}

function EditLine({ voucher, edit }: { voucher: VoucherDetail; edit: VoucherEdit }): ReactNode {
	const { title, change } = editText(edit)
	const number = Number(edit.oldValue)

	return (
		<Line
			title={title}
			who={edit.user.displayName}
			at={edit.at}
		>
			{change && (
				<Text
					selectable
					className="max-w-full"
				>
					{change}
				</Text>
			)}
			{edit.reason && (
				<Text
					selectable
					variant="small"
					className="max-w-full"
				>
					{t("vouchers.edits.reason", { reason: edit.reason })}
				</Text>
			)}
			{edit.field === "file" && (
				<Button
					variant="plain"
					className="-ml-4"
					label={t("vouchers.edits.showVersion", { number })}
					needs={{ online: true }}
					onPress={() => showVersion(voucher, number).catch(showError)}
				/>
			)}
		</Line>
	)
}

export function EditHistory({ voucher }: { voucher: VoucherDetail }): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = useVoucherEdits(voucher.id)
	const refresh = useEffectEvent(refetch)

	// Recognition adds lines by itself, while this is open or while it is closed.
	useEffect(() => void refresh(), [voucher.revision])

	if (!items) {
		return error ? (
			<FailedState
				error={error}
				onRetry={refetch}
			/>
		) : (
			<LoadingState />
		)
	}

	return (
		<>
			<View
				role="list"
				className="-mt-2"
			>
				{(hasMore ? items : withConfirmation(items, voucher)).map(edit => (
					<EditLine
						key={edit.id}
						voucher={voucher}
						edit={edit}
					/>
				))}
				{!hasMore && (
					<Line
						title={t("vouchers.edits.first")}
						who={voucher.submittedBy.displayName}
						at={voucher.savedAt}
					/>
				)}
			</View>
			{hasMore && (
				<Button
					variant="plain"
					label={t("vouchers.edits.more")}
					onPress={loadMore}
				/>
			)}
		</>
	)
}
