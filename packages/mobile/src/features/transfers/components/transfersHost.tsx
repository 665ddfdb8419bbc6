import type { ReactNode } from "react"

export function TransfersHost(): ReactNode {
	return null
}
