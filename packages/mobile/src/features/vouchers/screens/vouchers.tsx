import type { ReactNode } from "react"
import { LoadingState } from "@/components/spinner"

export function VouchersScreen(): ReactNode {
	return <LoadingState />
}
