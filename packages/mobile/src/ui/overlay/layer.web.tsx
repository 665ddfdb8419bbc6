import type { ReactNode } from "react"
import { Modal } from "react-native"
import { SecondTapShield } from "@/ui/controls/secondTap"
import type { LayerProps } from "@/ui/overlay/layer"

// A browser has no BackHandler. Its Modal closes on Escape and keeps the keyboard's focus inside.
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
	return (
		<Modal
			transparent
			aria-label={label}
			onRequestClose={onClose}
		>
			{children}
			{/* A Modal is drawn above the app's own shield. */}
			<SecondTapShield />
		</Modal>
	)
}
