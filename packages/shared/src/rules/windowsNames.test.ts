import fc from "fast-check"
import { expect, test } from "vitest"
import { itemName } from "./names"
import { windowsNamer } from "./windowsNames"

test.each([
	["見積書 2027.xlsx", "見積書 2027.xlsx"],
	["..\\..\\a.exe", ".._.._a.exe"],
	["C:a?.txt", "C_a_.txt"],
	[".. ", ".._"],
	["end.", "end_"],
	["con", "con_"],
	["NUL .tar.gz", "NUL_ .tar.gz"],
	["COM¹.txt", "COM¹_.txt"],
	["console.txt", "console.txt"],
	["あ".repeat(255), "あ".repeat(255)],
	[`${"𠮷".repeat(200)}.jpeg`, `${"𠮷".repeat(124)}.jpeg`]
])("%s is unpacked as %s", (name, expected) => {
	expect(windowsNamer()(name, "file")).toBe(expected)
})

test("names that Windows would take for one are numbered", () => {
	const nameOf = windowsNamer()

	expect(["a.txt", "A.TXT", "a (2).txt", "b?", "b*", "Ｂ", "ｂ"].map(name => nameOf(name, "file"))).toEqual([
		"a.txt",
		"A (2).TXT",
		"a (2) (2).txt",
		"b_",
		"b_ (2)",
		"Ｂ",
		"ｂ (2)"
	])
})

test("any folder's names come out valid on Windows and distinct", () => {
	const piece = fc.constantFrom("a", "A", ".", " ", "\\", ":", "con", " (2)", "_", "𠮷".repeat(126), "x".repeat(250))
	const name = fc.string({ unit: piece, maxLength: 4 }).filter(text => itemName.safeParse(text).success)

	fc.assert(
		fc.property(fc.array(fc.tuple(name, fc.constantFrom("file", "folder")), { maxLength: 30 }), items => {
			const nameOf = windowsNamer()
			const given = items.map(([text, kind]) => nameOf(text, kind))

			expect(new Set(given.map(text => text.toUpperCase())).size).toBe(items.length)
			expect(given.filter(text => text.length > 255 || !text.isWellFormed() || /[\\:]|[. ]$|^con *(\.|$)/i.test(text))).toEqual([])
		}),
		{ seed: 1, numRuns: 500 }
	)
})
