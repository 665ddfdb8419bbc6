import { expect, test } from "vitest"
import { hasValidCheckDigit, parseRegistrationNumber } from "./registrationNumber"

test.each(["T7123456789012", "ｔ７１２３４５６７８９０１２", "T7-1234-5678-9012", " 7 1234 5678 9012 "])(
	"%s is stored in one form",
	text => {
		expect(parseRegistrationNumber(text)).toEqual({ value: "T7123456789012" })
	}
)

test("twelve digits are refused", () => {
	expect(parseRegistrationNumber("T712345678901")).toEqual({ problem: "registration_malformed" })
})

test("the check digit catches a changed digit", () => {
	expect(["T7010705000725", "T4011001098993", "T7123456789012", "T7000012050002"].map(hasValidCheckDigit)).not.toContain(false)
	expect(hasValidCheckDigit("T7123456789013")).toBe(false)
})
