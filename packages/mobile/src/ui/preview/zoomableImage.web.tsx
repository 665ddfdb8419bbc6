import { type ReactNode, useLayoutEffect, useRef, useState } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import type { ZoomableImageProps } from "@/ui/preview/zoomableImage"

const SCALES = [1, 1.5, 2, 3, 4, 6]
const DOUBLE_CLICK_STEP = 3

export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
	const [zoom, setZoom] = useState({ step: 0, across: 0.5, down: 0.5 })
	const frame = useRef<HTMLDivElement>(null)
	const { step } = zoom
	const size = `${(SCALES[step] ?? 1) * 100}%`

	// What was in the middle of the frame stays there.
	useLayoutEffect(() => {
		const box = frame.current

		box?.scrollTo(zoom.across * box.scrollWidth - box.clientWidth / 2, zoom.down * box.scrollHeight - box.clientHeight / 2)
	}, [zoom])

	function zoomTo(next: number): void {
		const box = frame.current

		if (box) {
			setZoom({
				step: next,
				across: (box.scrollLeft + box.clientWidth / 2) / box.scrollWidth,
				down: (box.scrollTop + box.clientHeight / 2) / box.scrollHeight
			})
		}
	}

	return (
		<View className="flex-1">
			<div
				ref={frame}
				tabIndex={0}
				className="absolute inset-0 overflow-auto"
				onDoubleClick={() => zoomTo(step === 0 ? DOUBLE_CLICK_STEP : 0)}
			>
				<img
					src={uri}
					alt={label}
					draggable={false}
					className="max-w-none object-contain"
					style={{ width: size, height: size }}
				/>
			</div>
			<View className="absolute right-2 bottom-2 flex-row rounded-full border border-separator bg-sheet">
				<IconButton
					icon="remove"
					label={t("common.preview.zoomOut")}
					disabled={step === 0}
					onPress={() => zoomTo(step - 1)}
				/>
				<IconButton
					icon="add"
					label={t("common.preview.zoomIn")}
					disabled={step === SCALES.length - 1}
					onPress={() => zoomTo(step + 1)}
				/>
			</View>
		</View>
	)
}
