import type { ReactNode } from "react"
import { LoadingState } from "@/components/spinner"

export function FolderScreen(): ReactNode {
	return <LoadingState />
}
