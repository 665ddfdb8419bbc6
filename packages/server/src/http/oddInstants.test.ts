import { expect, test } from "vitest"
import { startCompany } from "@/testing/server"

const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString("base64url")

test.each(["0000-01-01T00:00:00Z", "0001-01-01T00:00:00+09:00", "2027-01-01T00:00:00+23:59", "9999-12-31T23:59:59-12:00"])(
	"%s is refused by name wherever an instant is taken",
	async at => {
		const { admin } = await startCompany()

		for (const [field, method, path, body] of [
			["at", "POST", `/folders/${admin.shared}/rewind/preview`, { at }],
			["expiresAt", "POST", "/ip-rules", { cidr: "192.0.2.1", expiresAt: at }],
			["cursor", "GET", `/audit?cursor=${cursorOf(at, 1)}`],
			["cursor", "GET", `/devices?cursor=${cursorOf(at, admin.id)}`]
		]) {
			expect((await admin.call(method, path, body)).body, path).toMatchObject({ code: "invalid", fields: { [field]: "malformed" } })
		}
	}
)

test("no list fails on the first or the last date", async () => {
	const { admin } = await startCompany()

	for (const path of ["/audit", "/trash", "/vouchers"]) {
		expect(await admin.outcome("GET", `${path}?dateFrom=0000-01-01`), path).toBe("400 invalid")
		expect(await admin.outcome("GET", `${path}?dateFrom=0001-01-02&dateTo=9999-12-31`), path).not.toMatch(/^5/)
	}
})
