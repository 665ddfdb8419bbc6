import { useConnection } from "@/lib/api/connection.store"
import { UnreachableError } from "@/lib/api/http"
import { keepText, storedText } from "@/lib/device/deviceFiles"

// A downloaded version's preview lies beside it, among the transfers' files, and is wiped with them.

export function previewsSlotOf(versionId: string): string {
	return `transfers/previews/${versionId}`
}

export function keepPreview(versionId: string, part: string, preview: unknown): Promise<void> {
	return keepText(`${previewsSlotOf(versionId)}/${part}`, JSON.stringify(preview))
}

export async function keptPreview<Preview>(versionId: string, part: string): Promise<Preview | undefined> {
	const text = await storedText(`${previewsSlotOf(versionId)}/${part}`)

	return text ? JSON.parse(text) : undefined
}

/** The server comes first while it can be reached, as it checks the member's rights and records the viewing. */
export async function fetchOrKept<Preview>(versionId: string, part: string, fetch: () => Promise<Preview>): Promise<Preview> {
	const kept = (): Promise<Preview | undefined> => keptPreview(versionId, part)

	try {
		return (!useConnection.getState().online && (await kept())) || (await fetch())
	} catch (error) {
		return (error instanceof UnreachableError && (await kept())) || Promise.reject(error)
	}
}
