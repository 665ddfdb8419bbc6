import { TUS_BYTES, TUS_VERSION, writeMetadata } from "@bcs/shared/api/tus"
import type { Client } from "./client"

export const TUS = { "tus-resumable": TUS_VERSION }

export function askForUpload(client: Client, size: number | string, metadata: Record<string, string>) {
	return client.call("POST", "/uploads", undefined, { ...TUS, "upload-length": String(size), "upload-metadata": writeMetadata(metadata) })
}

/** The new upload's path. */
export async function beginUpload(client: Client, size: number, metadata: Record<string, string>) {
	const answer = await askForUpload(client, size, metadata)

	return answer.headers.get("location") ?? Promise.reject(new Error(answer.bytes.toString()))
}

export function append(client: Client, path: string, offset: number, body: RequestInit["body"], init: RequestInit = {}) {
	const headers = { ...client.headers(), ...TUS, "content-type": TUS_BYTES, "upload-offset": String(offset), ...init.headers }

	return fetch(client.url + path, { method: "PATCH", body, duplex: "half", ...init, headers })
}

export async function offsetOf(client: Client, path: string) {
	const answer = await client.call("HEAD", path, undefined, TUS)

	return answer.status === 200 ? Number(answer.headers.get("upload-offset")) : `${answer.status} ${answer.headers.get("x-error-code")}`
}
