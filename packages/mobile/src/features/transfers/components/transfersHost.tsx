import { useEffect } from "react"
import { startTransfers } from "@/features/transfers/startTransfers"

export function TransfersHost(): null {
	useEffect(() => startTransfers(), [])

	return null
}
