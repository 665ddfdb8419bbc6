import type { ReactNode } from "react"
import { View } from "react-native"
import { errorText } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { ItemIcon } from "@/ui/display/itemIcon"
import { LoadingState } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"

export type PreviewedFile = {
	versionId: string
	name: string
	/** For a screen with no download: said in place of the advice to download a file that has no preview. */
	withoutDownload?: string
}

type PendingProps = PreviewedFile & { error: Error | null; onRetry: () => unknown }

export function Pending({ name, withoutDownload, error, onRetry }: PendingProps): ReactNode {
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

export function NoPreview({ name, reason, onRetry }: { name: string; reason: string; onRetry?: () => unknown }): ReactNode {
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
