/* eslint-disable @typescript-eslint/no-require-imports -- each start of the app loads its modules anew */
import { startProcess } from "@/testing/lifecycle"

function noticeFor(issuer: object | null, txDate: string | null = "2026-11-06") {
	const voucher = { registrationNumber: "T7000012050002", txDate, issuer: issuer && { asOf: "2026-12-28", endedOn: null, ...issuer } }
	const notice = require("@/features/vouchers/issuerNotice").issuerNoticeOf(voucher)

	return notice && `${notice.kind}: ${notice.title}\n${notice.message}`
}

test("a voucher says when its number is not in the register or has ended, and nothing otherwise", () => {
	startProcess()
	require("@/lib/i18n/i18n").setLanguage("en")

	expect(noticeFor(null)).toBeNull()
	expect(noticeFor({ status: "registered" })).toBeNull()
	expect(noticeFor({ status: "not_found" })).toMatch(/^warning: .*not in the .*\nT7000012050002, .* as of 28 Dec 2026/)
	expect(noticeFor({ status: "cancelled", endedOn: "2026-11-06" })).toMatch(/^warning: .*cancelled\n.*not valid from 6 Nov 2026/)
	expect(noticeFor({ status: "expired", endedOn: "2026-11-06" }, null)).toMatch(/^warning: .*has ended\n.*\n.*tax credit/)
	expect(noticeFor({ status: "expired", endedOn: "2026-11-07" })).toMatch(/^info: .*\n.*\n.*dated before that/)
})
