import type { ReactNode } from "react"
import { Modal } from "react-native"
import { isComposing } from "@/lib/device/keyboard.web"
import { SecondTapShield } from "@/ui/controls/secondTap"
import type { LayerProps } from "@/ui/overlay/layer"

// Escape also cancels a conversion in Japanese input. The Modal acts on the key's release, which no longer tells that.
let keyWasComposing = false

document.addEventListener("keydown", event => (keyWasComposing = isComposing(event)), true)

// A browser has no BackHandler. Its Modal closes on Escape and keeps the keyboard's focus inside.
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
	return (
		<Modal
			transparent
			aria-label={label}
			onRequestClose={() => keyWasComposing || onClose()}
		>
			{children}
			{/* A Modal is drawn above the app's own shield. */}
			<SecondTapShield />
		</Modal>
	)
}
