import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { usePreviewImage } from "@/lib/api/previews"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Pending, type PreviewedFile } from "@/ui/preview/noPreview"
import { Swipe } from "@/ui/preview/swipe"
import { ZoomableImage } from "@/ui/preview/zoomableImage"

export type FullScreen = {
	/** The picture alone, with no controls. */
	isBare: boolean
	setBare: (isBare: boolean) => void
	onPreviousFile?: () => void
	onNextFile?: () => void
}

export function Pages({ fullScreen, ...file }: PreviewedFile & { fullScreen?: FullScreen }): ReactNode {
	const { versionId, name } = file
	const [page, setPage] = useState(1)
	const [zoomed, setZoomed] = useState(false)
	const total = usePreviewImage(versionId).data?.pageCount ?? 1
	const { data, error, refetch } = usePreviewImage(versionId, page)

	// The next page is read ahead. The next file is not, as the audit log would show it as viewed.
	usePreviewImage(versionId, data && page < total ? page + 1 : page)

	// With no picture to tap, nothing else would bring the controls back.
	useEffect(() => {
		if (error) {
			fullScreen?.setBare(false)
		}
	}, [error, fullScreen])

	function turnTo(wanted: number): void {
		setPage(wanted)
		setZoomed(false)
	}

	const onPrevious = page > 1 ? () => turnTo(page - 1) : fullScreen?.onPreviousFile
	const onNext = page < total ? () => turnTo(page + 1) : fullScreen?.onNextFile

	return (
		<>
			<Swipe
				enabled={!zoomed}
				onPrevious={onPrevious}
				onNext={onNext}
			>
				{data ? (
					<ZoomableImage
						key={page}
						uri={data.uri}
						label={t("common.preview.of", { name, page })}
						zoomed={zoomed}
						setZoomed={setZoomed}
						hidesButtons={fullScreen?.isBare}
						onTap={fullScreen && (() => fullScreen.setBare(!fullScreen.isBare))}
					/>
				) : (
					<View className="flex-1 bg-card">
						<Pending
							{...file}
							error={error}
							onRetry={refetch}
						/>
					</View>
				)}
			</Swipe>
			{(onPrevious || onNext) && !fullScreen?.isBare && (
				<View className="absolute bottom-2 left-2 flex-row items-center rounded-full border border-separator bg-sheet">
					<IconButton
						icon="chevron-back"
						label={t(page === 1 && onPrevious ? "common.preview.previousFile" : "common.preview.previous")}
						repeatable
						disabled={!onPrevious}
						onPress={() => onPrevious?.()}
					/>
					{total > 1 && <Text variant="label">{t("common.preview.page", { page, total })}</Text>}
					<IconButton
						icon="chevron-forward"
						label={t(page === total && onNext ? "common.preview.nextFile" : "common.preview.next")}
						repeatable
						disabled={!onNext}
						onPress={() => onNext?.()}
					/>
				</View>
			)}
		</>
	)
}
