import { once } from "node:events"
import { createServer } from "node:http"
import { connect } from "node:net"
import { expect, onTestFinished, test } from "vitest"
import { startCompany } from "@/testing/server"
import { limitConnections } from "./connections"

/** What the server answered by the time it closed a connection that began with `opening` and then dripped `drip`. */
async function answerTo(opening, drip, patience) {
	const server = createServer((request, response) => request.resume().on("end", () => response.end("whole")))

	limitConnections(server, { headersMs: 30_000, idleMs: 120_000, bodyWindowMs: 120_000, leastBytesPerWindow: 4096, ...patience })

	await once(server.listen(0, "127.0.0.1"), "listening")

	const socket = connect(server.address().port, "127.0.0.1").on("error", () => {})
	const dripping = setInterval(() => socket.write(drip), 20)
	let answer = ""

	onTestFinished(() => void (clearInterval(dripping), server.close()))
	socket.on("data", bytes => (answer += bytes)).write(opening)

	await new Promise(resolve => socket.once("close", resolve))

	return answer
}

const POST = "POST / HTTP/1.1\r\nhost: a\r\nconnection: close\r\ncontent-length: 1000000\r\n\r\n"

test.each([
	["says nothing", "", "", { idleMs: 200 }],
	["drips its headers", "GET / HTTP/1.1\r\nx: ", "x", { headersMs: 200 }],
	["drips its body", POST, "x", { bodyWindowMs: 200 }]
])("a caller that %s is cut off", async (_name, opening, drip, patience) => {
	expect(await answerTo(opening, drip, patience)).not.toContain("whole")
})

test("a body that keeps its pace may take longer than any of the limits", async () => {
	expect(await answerTo(POST, "x".repeat(8000), { headersMs: 1000, bodyWindowMs: 1000 })).toContain("whole")
})

test("a JSON body over a mebibyte is refused", async () => {
	const { admin } = await startCompany()

	expect(await admin.outcome("POST", "/folders", { parentId: admin.root, name: "x".repeat(2 ** 20) })).toBe("413 too_large")
})
