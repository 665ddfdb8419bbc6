import type { ReactNode } from "react"
import { View } from "react-native"

/** Not a control: it must take no focus. Screen readers and keyboards use the close button or Escape. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
	return (
		<View
			className="absolute inset-0 bg-scrim"
			onStartShouldSetResponder={() => true}
			onResponderRelease={() => onPress()}
		/>
	)
}
