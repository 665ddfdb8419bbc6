import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { hideSnackbar, useSnackbar } from "@/ui/feedback/snackbar.store"

const ABOVE_TABS_AND_PILL = 116

export function Snackbar(): ReactNode {
	const snack = useSnackbar(state => state.snack)
	const { bottom } = useSafeAreaInsets()

	useEffect(() => {
		if (!snack) {
			return
		}

		AccessibilityInfo.announceForAccessibility(snack.message)

		const timer = setTimeout(hideSnackbar, snack.action ? 10_000 : 4000)

		return () => clearTimeout(timer)
	}, [snack])

	if (!snack) {
		return null
	}

	return (
		<View
			pointerEvents="box-none"
			className="absolute inset-x-0 items-center px-4"
			style={{ bottom: bottom + ABOVE_TABS_AND_PILL }}
		>
			<View
				role="status"
				pointerEvents={snack.action ? "auto" : "none"}
				className="min-h-12 w-full max-w-lg flex-row items-center rounded-2xl border border-separator bg-card pl-4 shadow-lg"
			>
				<Text
					variant="small"
					className="flex-1 py-3 pr-4"
				>
					{snack.message}
				</Text>
				{snack.action && (
					<Button
						variant="plain"
						label={snack.action.label}
						onPress={() => {
							hideSnackbar()
							snack.action?.onPress()
						}}
					/>
				)}
			</View>
		</View>
	)
}
