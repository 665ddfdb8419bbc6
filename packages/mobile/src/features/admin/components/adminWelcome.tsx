import type { ReactNode } from "react"

/** Stands above the list of the root folder. */
export function AdminWelcome(): ReactNode {
	return null
}
