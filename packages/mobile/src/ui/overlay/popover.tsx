import { clamp } from "es-toolkit/math/clamp"
import { type MouseEvent, type ReactNode, use, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import type { TapPoint } from "@/ui/controls/secondTap"
import { Text } from "@/ui/display/text"
import { Snackbar } from "@/ui/feedback/snackbar"
import { Layer } from "@/ui/overlay/layer"
import { IsSetAside } from "@/ui/overlay/overlay.store"

type Props = { title: string; at: TapPoint; onClose: () => void; children: ReactNode }

const WIDTH = 320
const MARGIN = 8

/** Opens at the pointer, and moves as far as it must to stay inside the window. */
export function Popover({ title, at, onClose, children }: Props): ReactNode {
	const window = useWindowDimensions()
	const [height, setHeight] = useState(0)

	const closesOnRightClick = {
		onContextMenu(event: MouseEvent) {
			event.preventDefault()
			onClose()
		}
	}

	if (use(IsSetAside)) {
		return null
	}

	return (
		<Layer
			label={title}
			onClose={onClose}
		>
			<View
				{...closesOnRightClick}
				className="absolute inset-0"
				onStartShouldSetResponder={() => true}
				onResponderRelease={() => onClose()}
			/>
			<View
				className="absolute overflow-hidden rounded-2xl border border-separator/60 bg-sheet py-1 shadow-lg"
				style={{
					width: WIDTH,
					maxHeight: window.height - 2 * MARGIN,
					left: clamp(at.x, MARGIN, window.width - WIDTH - MARGIN),
					top: clamp(at.y, MARGIN, window.height - height - MARGIN)
				}}
				onLayout={event => setHeight(event.nativeEvent.layout.height)}
			>
				<Text
					variant="caption"
					tone="muted"
					numberOfLines={1}
					className="shrink-0 px-4 py-1.5"
				>
					{title}
				</Text>
				<ScrollView>{children}</ScrollView>
			</View>
			<Snackbar />
		</Layer>
	)
}
