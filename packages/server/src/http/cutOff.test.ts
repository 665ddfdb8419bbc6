import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { json } from "node:stream/consumers"
import { setTimeout } from "node:timers/promises"
import { beforeAll, test } from "vitest"
import { ELSEWHERE, only, startGuardedCompany } from "@/testing/networks"
import { startDownload, startUpload } from "@/testing/runningTransfers"

// More than the kernel's buffers hold, so that the server is still sending while the reader dawdles.
const SIZE = 32 * 2 ** 20

let admin
let versionId

beforeAll(async () => {
	admin = (await startGuardedCompany()).admin
	versionId = (await admin.upload(admin.shared, "big.bin", randomBytes(SIZE))).currentVersion.id
})

const LOSSES = {
	ip_blocked: (_member, rule) => admin.patch(`/ip-rules/${rule.id}`, { enabled: false }),
	device_not_approved: member => admin.post(`/devices/${member.deviceId}/revoke`),
	user_disabled: member => admin.patch(`/members/${member.id}`, { status: "disabled" })
}

async function startTransfers() {
	const member = (await admin.addMember()).from(ELSEWHERE)
	const rule = await admin.post("/ip-rules", { cidr: ELSEWHERE, ...only(member) })
	const download = await startDownload(member, versionId)
	const upload = startUpload(member, member.id)

	await member.get("/me")

	return { member, rule, download, upload }
}

async function readAll(download) {
	let received = 0

	try {
		for await (const chunk of download) {
			received += chunk.length
		}
	} catch {
		return "cut"
	}

	return received
}

test.concurrent.for(Object.keys(LOSSES))("running transfers stop with %s", async (code, { expect }) => {
	const { member, rule, download, upload } = await startTransfers()
	const hungUp = new Promise(resolve => upload.once("close", resolve))

	await LOSSES[code](member, rule)

	const [answer] = await once(upload, "response")

	expect([answer.statusCode, (await json(answer)).code]).toEqual([403, code])

	await hungUp

	expect(await readAll(download)).toBe("cut")
	expect(await admin.namesIn(admin.shared)).not.toContain(member.id)
})

test.concurrent("transfers that keep their access outlast the checks", async ({ expect }) => {
	const { download, upload } = await startTransfers()

	await setTimeout(3500)

	const [answer] = await once(upload.end("\r\n--edge--\r\n"), "response")

	expect([answer.resume().statusCode, await readAll(download)]).toEqual([201, SIZE])
})
