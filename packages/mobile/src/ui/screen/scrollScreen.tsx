import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { KeyboardScroll } from "@/ui/screen/keyboardScroll"
import { classes, useWideLayout } from "@/ui/theme"

/** A column of sections 16 apart, clear of the keyboard and the home bar, and of readable width on a wide screen. */
export function ScrollScreen({ children, className }: { children: ReactNode; className?: string }): ReactNode {
	const { bottom } = useSafeAreaInsets()

	return (
		<KeyboardScroll>
			<View
				className={classes("w-full max-w-2xl grow gap-4 self-center px-4 pt-3", className)}
				style={{ paddingBottom: bottom + 72 }}
			>
				{children}
			</View>
		</KeyboardScroll>
	)
}

/** A preview beside its details on a wide screen, and above them on a phone. */
export function PreviewScreen({ preview, children }: { preview: ReactNode; children: ReactNode }): ReactNode {
	const wide = useWideLayout()

	return (
		<View className="flex-1 flex-row">
			{wide && <View className="flex-1 pt-3 pb-4 pl-4">{preview}</View>}
			<View className={wide ? "w-110" : "flex-1"}>
				<ScrollScreen>
					{!wide && <View className="h-80">{preview}</View>}
					{children}
				</ScrollScreen>
			</View>
		</View>
	)
}
