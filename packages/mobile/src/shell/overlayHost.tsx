import { Fragment, type ReactNode } from "react"
import { Snackbar } from "@/ui/feedback/snackbar"
import { useOverlays } from "@/ui/overlay/overlay.store"

export function OverlayHost(): ReactNode {
	const overlays = useOverlays(state => state.overlays)

	return overlays.length === 0 ? <Snackbar /> : overlays.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>)
}
