import { once } from "node:events"
import { request, type IncomingMessage } from "node:http"
import type { Client } from "./client"

/** A download whose body is not yet read, and which may be reset. */
export async function startDownload(member: Client, versionId: string, localAddress?: string) {
	const sent = request(`${member.url}/versions/${versionId}/content`, { headers: member.headers(), localAddress })
	const [response] = (await once(sent.on("error", () => undefined).end(), "response")) as [IncomingMessage]

	return response.on("error", () => undefined)
}

/** An upload to the shared folder that has begun. `end("\r\n--edge--\r\n")` completes it. */
export function startUpload(member: Client, name: string) {
	const upload = request(`${member.url}/folders/${member.shared}/files`, {
		method: "POST",
		headers: { ...member.headers(), "content-type": "multipart/form-data; boundary=edge" }
	}).on("error", () => undefined)

	upload.write(`--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n${"x".repeat(100_000)}`)

	return upload
}
