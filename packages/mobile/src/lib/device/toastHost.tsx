import type { ReactNode } from "react"

/** A phone's toasts are drawn by the system. */
export function ToastHost(): ReactNode {
	return null
}
