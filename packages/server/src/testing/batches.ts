import { multipart, type Client } from "./client"

export type TestEntry = { path: string; content?: string | Uint8Array; modifiedAt?: string }

/** An entry with `content` is a file, and any other a folder. */
export function batchForm(entries: TestEntry[], options: { onClash?: string; reason?: string } = {}) {
	const listed = entries.map(({ path, content, modifiedAt }) => ({ path, modifiedAt, kind: content === undefined ? "folder" : "file" }))
	const files = entries.flatMap(({ content }) => (content === undefined ? [] : { content }))

	return multipart({ manifest: JSON.stringify({ onClash: "version", ...options, entries: listed }) }, ...files)
}

export async function sendBatch(client: Client, folderId: string, ...batch: Parameters<typeof batchForm>) {
	return (await client.post(`/folders/${folderId}/batch`, batchForm(...batch))).items
}

/** Every path below a folder. Those of folders end in "/". */
export async function pathsUnder(client: Client, folderId: string, prefix = ""): Promise<string[]> {
	const paths: string[] = []

	for (const { kind, id, name } of await client.list(`/folders/${folderId}/children?limit=1000`)) {
		paths.push(...(kind === "file" ? [prefix + name] : [`${prefix}${name}/`, ...(await pathsUnder(client, id, `${prefix}${name}/`))]))
	}

	return paths
}
