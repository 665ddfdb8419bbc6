import type { Me } from "@bcs/shared/api/accounts"
import { NO_OFFLINE_COPY } from "@bcs/shared/rules/markedFolders"
import type { QueryKey } from "@tanstack/react-query"
import type { AxiosResponse } from "axios"
import { pathOf } from "@/lib/api/client"
import { http } from "@/lib/api/http"
import { preferences } from "@/lib/storage/preferences"

// What the server has said about folders for company networks only, of which the device keeps nothing.

const paths = new Set<unknown>()
const versionIds = new Set<string>()
const listeners = new Set<() => void>()

function noteMarks({ lastMarkedAt }: Me): void {
	const isNew = lastMarkedAt && lastMarkedAt !== preferences.getString("lastMarkedAt")

	preferences.set("lastMarkedAt", lastMarkedAt ?? "")

	if (isNew) {
		listeners.forEach(listener => listener())
	}
}

function noteReply(response: AxiosResponse): AxiosResponse {
	const { config, headers, data } = response
	const note = headers[NO_OFFLINE_COPY] ? "add" : "delete"

	if (config.url === pathOf("getMe")) {
		noteMarks(data)
	}

	// A download is always started from one of these: a file, a voucher, or a page of versions.
	const versions: { id: string }[] = config.url?.endsWith("/versions") ? data.items : []

	paths[note](config.url)
	versions.forEach(({ id }) => versionIds[note](id))

	if (data?.currentVersionId) {
		versionIds[note](data.currentVersionId)
	}

	return response
}

export function watchMarks(): () => void {
	const id = http.interceptors.response.use(noteReply)

	return () => http.interceptors.response.eject(id)
}

export function mayKeepReply([path]: QueryKey): boolean {
	return !paths.has(path)
}

export function mayKeepVersion(id: string): boolean {
	return !versionIds.has(id)
}

/** A ZIP or a table may hold anything. */
export function mayKeepExports(): boolean {
	return !preferences.getString("lastMarkedAt")
}

/** Runs when a folder has been marked. The device cannot tell what it kept of that folder before, so every copy goes. */
export function onNewMark(forget: () => void): () => void {
	listeners.add(forget)

	return () => listeners.delete(forget)
}
