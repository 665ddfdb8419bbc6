import type { ReactNode } from "react"
import { Modal } from "react-native"
import type { LayerProps } from "@/ui/overlay/layer"

export function Layer({ label, onClose, children }: LayerProps): ReactNode {
	return (
		<Modal
			transparent
			aria-label={label}
			onRequestClose={onClose}
		>
			{children}
		</Modal>
	)
}
