/* eslint-disable @typescript-eslint/no-require-imports -- each start of the app loads its modules anew */
import { startProcess } from "@/testing/lifecycle"

test("a date turns at midnight in Japan, and follows a change of language", () => {
	startProcess()

	const { formatDate } = require("@/lib/i18n/format")
	const { setLanguage } = require("@/lib/i18n/i18n")
	const values = ["2027-01-06T14:59:59.999Z", "2027-01-06T15:00:00.000Z", "1969-12-31"]

	setLanguage("en")
	expect(values.map(formatDate)).toEqual(["6 Jan 2027", "7 Jan 2027", "31 Dec 1969"])

	setLanguage("ja")
	expect(values.map(formatDate)).toEqual(["2027/01/06", "2027/01/07", "1969/12/31"])
})
