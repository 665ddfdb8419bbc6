import { Linter } from "eslint"
import { expect, test } from "vitest"
import { hermesLacks } from "./hermesLacks.js"

const isRefused = code => new Linter().verify(code, { rules: hermesLacks }).some(({ ruleId }) => ruleId)

test("what Hermes lacks is refused, and its look-alikes are not", () => {
	const lacking = [
		"a.toSorted()",
		"Object.groupBy(a, b)",
		"Map.groupBy(a, b)",
		"Iterator.from(a)",
		"a.values().map(b)",
		"a.matchAll(b).find(c)"
	]

	expect(lacking.filter(code => !isRefused(code))).toEqual([])
	expect(["Object.values(a).map(b)", "[...a.values()].map(b)", "groupBy(a, b)"].filter(isRefused)).toEqual([])
})
