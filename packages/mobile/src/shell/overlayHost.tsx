import type { ReactNode } from "react"
import { View } from "react-native"
import { Snackbar } from "@/ui/feedback/snackbar"
import { IsSetAside, useOverlays } from "@/ui/overlay/overlay.store"

export function OverlayHost(): ReactNode {
	const { overlays, setAside } = useOverlays()

	return (
		<>
			{/* As siblings, two modal views would each hide the other from a screen reader. */}
			{[...setAside, ...overlays].map(overlay => (
				<View
					key={overlay.id}
					aria-hidden={overlay !== overlays.at(-1)}
					collapsable={false}
					pointerEvents="box-none"
					className="absolute inset-0"
				>
					<IsSetAside value={setAside.includes(overlay)}>{overlay.content}</IsSetAside>
				</View>
			))}
			{overlays.length === 0 && <Snackbar />}
		</>
	)
}
