import type { StoredFile } from "@bcs/shared/api/files"
import type { ReactNode } from "react"

export function VersionList(_props: { file: StoredFile }): ReactNode {
	return null
}
