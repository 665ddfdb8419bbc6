import type { ReactNode } from "react"
import { LoadingState } from "@/components/spinner"

export function CardsScreen(): ReactNode {
	return <LoadingState />
}
