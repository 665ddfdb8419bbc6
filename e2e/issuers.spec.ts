import { fileVoucher } from "../packages/server/src/testing/vouchers"
import { openAs, text } from "./support/app"
import { expect, test } from "./support/fixtures"

test.use({ serviceWorkers: "block" })

test("a voucher says that its issuer's registration was cancelled", async ({ page, member }) => {
	const { id } = await fileVoucher(member, { registrationNumber: "T7000012050002", txDate: "2026-11-06" })
	const issuer = { status: "cancelled", name: null, tradeName: null, endedOn: "2026-04-01", asOf: "2026-12-28" }
	const json = { ...(await member.get(`/vouchers/${id}`)), ocrStatus: "done", issuer }

	// A register would be seen by every test that shares this server.
	await page.route(`${member.url}/vouchers/${id}`, route => route.fulfill({ json }))
	await openAs(page, member, `voucher/${id}`)

	await expect(text(page, "This registration was cancelled")).toBeVisible()
	await expect(text(page, "T7000012050002 is not valid from 1 Apr 2026.")).toBeVisible()
})
