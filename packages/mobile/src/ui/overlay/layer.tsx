import { type ReactNode, useEffect, useEffectEvent } from "react"
import { BackHandler, StyleSheet } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { FadeIn, FadeOut } from "react-native-reanimated"

export type LayerProps = { label: string; onClose: () => void; children: ReactNode }

// Not a Modal: iOS refuses to present the camera or a second Modal while one is closing.
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
	const goBack = useEffectEvent(() => {
		onClose()

		return true
	})

	useEffect(() => {
		const listener = BackHandler.addEventListener("hardwareBackPress", () => goBack())

		return () => listener.remove()
	}, [])

	return (
		<Animated.View
			aria-modal
			aria-label={label}
			onAccessibilityEscape={onClose}
			entering={FadeIn.duration(150)}
			exiting={FadeOut.duration(100)}
			style={StyleSheet.absoluteFill}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={{ flex: 1 }}
			>
				{children}
			</KeyboardAvoidingView>
		</Animated.View>
	)
}
