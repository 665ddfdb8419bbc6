import { previewKindOf } from "@bcs/shared/api/previews"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { errorText } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { usePreviewImage, usePreviewText } from "@/lib/api/previews"
import { t } from "@/lib/i18n/i18n"
import { Button, IconButton } from "@/ui/controls/button"
import { ItemIcon } from "@/ui/display/itemIcon"
import { LoadingState } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { ZoomableImage } from "@/ui/preview/zoomableImage"

type Props = {
	versionId: string
	mime: string
	name: string
	/** For a screen with no download: said in place of the advice to download a file that has no preview. */
	withoutDownload?: string
}

/** Fills its parent, which must have a height. */
export function VersionPreview(props: Props): ReactNode {
	const kind = previewKindOf(props.mime)

	return (
		<View
			key={props.versionId}
			className="flex-1 overflow-hidden rounded-2xl bg-card"
		>
			{kind === "image" && <Pages {...props} />}
			{kind === "text" && <PlainText {...props} />}
			{kind === null && (
				<NoPreview
					name={props.name}
					reason={props.withoutDownload ?? t("errors.no_preview")}
				/>
			)}
		</View>
	)
}

function Pages(props: Props): ReactNode {
	const { versionId, name } = props
	const [page, setPage] = useState(1)
	const total = usePreviewImage(versionId).data?.pageCount ?? 1
	const { data, error, refetch } = usePreviewImage(versionId, page)

	return (
		<>
			{data ? (
				<ZoomableImage
					key={page}
					uri={data.uri}
					label={t("common.preview.of", { name, page })}
				/>
			) : (
				<Pending
					{...props}
					error={error}
					onRetry={refetch}
				/>
			)}
			{total > 1 && (
				<View className="absolute bottom-2 left-2 flex-row items-center rounded-full border border-separator bg-sheet">
					<IconButton
						icon="chevron-back"
						label={t("common.preview.previous")}
						repeatable
						disabled={page === 1}
						onPress={() => setPage(page - 1)}
					/>
					<Text variant="label">{t("common.preview.page", { page, total })}</Text>
					<IconButton
						icon="chevron-forward"
						label={t("common.preview.next")}
						repeatable
						disabled={page === total}
						onPress={() => setPage(page + 1)}
					/>
				</View>
			)}
		</>
	)
}

function PlainText(props: Props): ReactNode {
	const { versionId, name } = props
	const { data, error, refetch } = usePreviewText(versionId)

	if (!data) {
		return (
			<Pending
				{...props}
				error={error}
				onRetry={refetch}
			/>
		)
	}

	if (data.text.trim() === "") {
		return (
			<NoPreview
				name={name}
				reason={t("common.preview.empty")}
			/>
		)
	}

	return (
		<ScrollView
			nestedScrollEnabled
			tabIndex={0}
			contentContainerClassName="gap-3 p-4"
		>
			<Text
				selectable
				variant="small"
			>
				{data.text}
			</Text>
			{data.truncated && (
				<Text
					variant="caption"
					tone="muted"
				>
					{t("common.preview.truncated")}
				</Text>
			)}
		</ScrollView>
	)
}

function Pending({ name, withoutDownload, error, onRetry }: Props & { error: Error | null; onRetry: () => unknown }): ReactNode {
	const isFinal = isApiError(error) && error.status < 429
	const advisesDownload = isApiError(error, "no_preview") || isApiError(error, "preview_too_large")

	return error ? (
		<NoPreview
			name={name}
			reason={(advisesDownload && withoutDownload) || errorText(error)}
			onRetry={isFinal ? undefined : onRetry}
		/>
	) : (
		<LoadingState />
	)
}

function NoPreview({ name, reason, onRetry }: { name: string; reason: string; onRetry?: () => unknown }): ReactNode {
	return (
		<View className="flex-1 items-center justify-center gap-3 p-6">
			<ItemIcon
				kind="file"
				name={name}
				size={80}
			/>
			<Text
				variant="caption"
				tone="muted"
				className="max-w-xs text-center"
			>
				{reason}
			</Text>
			{onRetry && (
				<Button
					variant="plain"
					label={t("common.retry")}
					onPress={onRetry}
				/>
			)}
		</View>
	)
}
