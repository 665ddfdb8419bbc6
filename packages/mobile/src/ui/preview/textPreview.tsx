import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { usePreviewText } from "@/lib/api/previews"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { NoPreview, Pending, type PreviewedFile } from "@/ui/preview/noPreview"
import { Workbook } from "@/ui/preview/workbook"

export function TextPreview(file: PreviewedFile): ReactNode {
	const { data, error, refetch } = usePreviewText(file.versionId)

	if (!data) {
		return (
			<Pending
				{...file}
				error={error}
				onRetry={refetch}
			/>
		)
	}

	if (data.text.trim() === "") {
		return (
			<NoPreview
				name={file.name}
				reason={t("common.preview.empty")}
			/>
		)
	}

	return (
		<>
			{data.sheets ? (
				<Workbook sheets={data.sheets} />
			) : (
				<ScrollView
					nestedScrollEnabled
					tabIndex={0}
					contentContainerClassName="p-4"
				>
					<Text
						selectable
						variant="small"
					>
						{data.text}
					</Text>
				</ScrollView>
			)}
			{data.truncated && (
				<Text
					variant="caption"
					tone="muted"
					className="border-t border-separator/60 px-4 py-2"
				>
					{t("common.preview.truncated")}
				</Text>
			)}
		</>
	)
}
