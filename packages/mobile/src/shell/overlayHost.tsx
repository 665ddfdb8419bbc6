import type { ReactNode } from "react"
import { View } from "react-native"
import { Snackbar } from "@/ui/feedback/snackbar"
import { useOverlays } from "@/ui/overlay/overlay.store"

export function OverlayHost(): ReactNode {
	const overlays = useOverlays(state => state.overlays)

	if (overlays.length === 0) {
		return <Snackbar />
	}

	// As siblings, two modal views would each hide the other from a screen reader.
	return overlays.map(({ id, content }, index) => (
		<View
			key={id}
			aria-hidden={index < overlays.length - 1}
			collapsable={false}
			pointerEvents="box-none"
			className="absolute inset-0"
		>
			{content}
		</View>
	))
}
