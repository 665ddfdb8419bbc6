import type { ReactNode } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

type Props = { enabled: boolean; onPrevious?: () => void; onNext?: () => void; children: ReactNode }

const START_DISTANCE = 20
const TURN_DISTANCE = 80
/** A flick counts for as far as it would carry on in this time. */
const FLICK_SECONDS = 0.1
/** Where there is nothing to turn to, the page follows the finger only this much. */
const RESISTANCE = 0.25

/** Its children follow a finger sideways. A drag up or down is left to the screen's scrolling. */
export function Swipe({ enabled, onPrevious, onNext, children }: Props): ReactNode {
	const offset = useSharedValue(0)

	const pan = Gesture.Pan()
		.enabled(enabled && Boolean(onPrevious || onNext))
		.maxPointers(1)
		.activeOffsetX([-START_DISTANCE, START_DISTANCE])
		.failOffsetY([-START_DISTANCE, START_DISTANCE])
		.onUpdate(({ translationX }) => {
			"worklet"
			offset.set((translationX > 0 ? onPrevious : onNext) ? translationX : translationX * RESISTANCE)
		})
		.onEnd(({ translationX, velocityX }, isCompleted) => {
			"worklet"

			const reach = translationX + velocityX * FLICK_SECONDS
			const turn = reach > 0 ? onPrevious : onNext

			if (isCompleted && turn && Math.abs(reach) > TURN_DISTANCE) {
				// The new page comes in from the other side.
				offset.set(-Math.sign(reach) * TURN_DISTANCE)
				scheduleOnRN(turn)
			}

			offset.set(withTiming(0))
		})

	const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: offset.get() }] }))

	return (
		<GestureDetector
			gesture={pan}
			touchAction="pan-y"
		>
			<View
				collapsable={false}
				className="flex-1"
			>
				<Animated.View style={style}>{children}</Animated.View>
			</View>
		</GestureDetector>
	)
}
