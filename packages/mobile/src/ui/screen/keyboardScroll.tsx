import type { ReactNode } from "react"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

/** The button may be a `BottomBar`'s, which rides on the keyboard. */
const ROOM_FOR_ERROR_AND_BUTTON = 128

export function KeyboardScroll({ children }: { children: ReactNode }): ReactNode {
	return (
		<KeyboardAwareScrollView
			tabIndex={0}
			bottomOffset={ROOM_FOR_ERROR_AND_BUTTON}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ flexGrow: 1 }}
		>
			{children}
		</KeyboardAwareScrollView>
	)
}
