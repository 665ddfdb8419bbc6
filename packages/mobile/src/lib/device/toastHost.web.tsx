import { Toaster } from "burnt/web"
import type { ReactNode } from "react"

export function ToastHost(): ReactNode {
	return (
		<Toaster
			theme="system"
			position="top-center"
			offset={64}
			mobileOffset={{ top: 64 }}
			visibleToasts={1}
			// A toast must not swallow the next tap on what lies under it.
			style={{ pointerEvents: "none" }}
		/>
	)
}
