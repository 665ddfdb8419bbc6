import { spawnSync } from "node:child_process"
import { createHash } from "node:crypto"
import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"
import { request } from "undici"
import { Readable } from "node:stream"
import { expect, onTestFinished, test } from "vitest"
import { startBuiltServer } from "@/testing/builtServer"
import { memoryGrowth } from "@/testing/processTree"

const TEXT = "The terms of this contract are confidential. "
const PIECE_BYTES = 2 ** 20

test("a 2 GB file comes down as it went up, in flat memory, and its text is nowhere in the data folder", { timeout: 300_000 }, async () => {
	const server = await startBuiltServer({ PROCESSES: "1" })

	onTestFinished(server.stop)

	const { member } = await server.createCompany()
	const [sent, received] = [createHash("sha256"), createHash("sha256")]
	let file
	let size = 0

	function* form() {
		yield `--edge\r\nContent-Disposition: form-data; name="file"; filename="contract.txt"\r\n\r\n`

		for (let index = 0; index < MAX_FILE_BYTES / PIECE_BYTES; index++) {
			const piece = Buffer.alloc(PIECE_BYTES, `${TEXT}${index}\n`)

			sent.update(piece)

			yield piece
		}

		yield "\r\n--edge--\r\n"
	}

	const growth = await memoryGrowth(server.pid, async () => {
		const headers = { ...member.headers(), "content-type": "multipart/form-data; boundary=edge" }
		const upload = await request(`${server.url}/folders/${member.shared}/files`, {
			method: "POST",
			headers,
			body: Readable.from(form())
		})

		file = await upload.body.json()

		for await (const piece of (await request(`${server.url}/versions/${file.currentVersionId}/content`, { headers: member.headers() }))
			.body) {
			received.update(piece)
			size += piece.length
		}
	})

	const sha256 = sent.digest("hex")
	const search = text =>
		spawnSync("grep", ["-rlF", "--devices=skip", text, server.dataDir], { env: { ...process.env, LC_ALL: "C" } }).stdout

	expect(file.currentVersion).toMatchObject({ size: MAX_FILE_BYTES, sha256 })
	expect({ size, sha256: received.digest("hex") }).toEqual({ size: MAX_FILE_BYTES, sha256 })
	expect(growth).toBeLessThan(200)
	expect(String(search(TEXT))).toBe("")

	// The checksum is in the database, so finding it shows that the search works.
	expect(String(search(sha256))).not.toBe("")
})
