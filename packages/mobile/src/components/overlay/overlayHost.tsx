import { Fragment, type ReactNode } from "react"
import { useOverlays } from "@/components/overlay/overlay.store"
import { Snackbar } from "@/components/snackbar"

export function OverlayHost(): ReactNode {
	const overlays = useOverlays(state => state.overlays)

	return overlays.length === 0 ? <Snackbar /> : overlays.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>)
}
