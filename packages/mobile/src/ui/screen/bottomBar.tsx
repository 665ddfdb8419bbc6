import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** A screen's main action, kept under the thumb while the list above it scrolls, and above the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
	const { bottom } = useSafeAreaInsets()

	return (
		<KeyboardStickyView offset={{ opened: bottom }}>
			<View
				className="border-t border-separator/60 bg-page px-4 pt-3"
				style={{ paddingBottom: bottom + 12 }}
			>
				<View className="w-full max-w-lg gap-2 self-center">{children}</View>
			</View>
		</KeyboardStickyView>
	)
}
