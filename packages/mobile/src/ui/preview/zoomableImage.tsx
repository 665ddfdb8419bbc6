import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"

type Props = {
	uri: string
	label: string
	zoomed: boolean
	setZoomed: (zoomed: boolean) => void
	hidesButtons?: boolean
	onTap?: () => void
}
type Frame = { width: number; height: number }
type Zoom = { scale: number; x: number; y: number }

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 3
const BUTTON_STEP = 1.5
/** A finger that moves further is dragging. */
const TAP_DISTANCE = 18

function movedBy(frame: Frame, { scale, x, y }: Zoom, changeX: number, changeY: number): Zoom {
	"worklet"

	const slackX = (frame.width * (scale - 1)) / 2
	const slackY = (frame.height * (scale - 1)) / 2

	return { scale, x: clamp(x + changeX, -slackX, slackX), y: clamp(y + changeY, -slackY, slackY) }
}

/** The point under the fingers stays where it is. */
function scaledTo(frame: Frame, zoom: Zoom, wanted: number, focalX: number, focalY: number): Zoom {
	"worklet"

	const scale = clamp(wanted, 1, MAX_SCALE)
	const growth = scale / zoom.scale - 1

	return movedBy(frame, { ...zoom, scale }, (frame.width / 2 + zoom.x - focalX) * growth, (frame.height / 2 + zoom.y - focalY) * growth)
}

export function ZoomableImage({ uri, label, zoomed, setZoomed, hidesButtons, onTap }: Props): ReactNode {
	const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 })
	const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 })

	const pinch = Gesture.Pinch()
		.onChange(event => {
			"worklet"
			zoom.set(scaledTo(frame, zoom.get(), zoom.get().scale * event.scaleChange, event.focalX, event.focalY))
		})
		.onEnd(() => {
			"worklet"
			scheduleOnRN(setZoomed, zoom.get().scale > 1)
		})

	// Off until zoomed, so that a drag over the picture still scrolls the screen.
	const pan = Gesture.Pan()
		.enabled(zoomed)
		.onChange(event => {
			"worklet"
			zoom.set(movedBy(frame, zoom.get(), event.changeX, event.changeY))
		})

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onEnd(event => {
			"worklet"
			zoom.set(withTiming(scaledTo(frame, zoom.get(), zoomed ? 1 : DOUBLE_TAP_SCALE, event.x, event.y)))
			scheduleOnRN(setZoomed, !zoomed)
		})

	const tap = Gesture.Tap()
		.maxDistance(TAP_DISTANCE)
		.runOnJS(true)
		.onEnd((_, isCompleted) => isCompleted && onTap?.())

	function zoomBy(factor: number): void {
		const next = scaledTo(frame, zoom.get(), zoom.get().scale * factor, frame.width / 2, frame.height / 2)

		zoom.set(next)
		setZoomed(next.scale > 1)
	}

	const style = useAnimatedStyle(() => ({
		flex: 1,
		transform: [{ translateX: zoom.get().x }, { translateY: zoom.get().y }, { scale: zoom.get().scale }]
	}))

	return (
		<View className="flex-1">
			<GestureDetector
				gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap))}
				touchAction={zoomed ? "none" : "pan-y"}
			>
				<View
					collapsable={false}
					className="flex-1"
					onLayout={event => setFrame(event.nativeEvent.layout)}
				>
					<Animated.View
						pointerEvents="none"
						style={style}
					>
						<Image
							accessible
							accessibilityLabel={label}
							source={{ uri }}
							cachePolicy="none"
							allowDownscaling={false}
							contentFit="contain"
							style={{ flex: 1 }}
						/>
					</Animated.View>
				</View>
			</GestureDetector>
			{!hidesButtons && (
				<View className="absolute right-2 bottom-2 flex-row rounded-full border border-separator bg-sheet">
					<IconButton
						repeatable
						icon="remove"
						label={t("common.preview.zoomOut")}
						disabled={!zoomed}
						onPress={() => zoomBy(1 / BUTTON_STEP)}
					/>
					<IconButton
						repeatable
						icon="add"
						label={t("common.preview.zoomIn")}
						onPress={() => zoomBy(BUTTON_STEP)}
					/>
				</View>
			)}
		</View>
	)
}
