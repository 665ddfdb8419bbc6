import type { ReactNode } from "react"

export function TransfersPill(): ReactNode {
	return null
}
