import { flattenObject } from "es-toolkit/object/flattenObject"
import { en } from "@/locales/en"
import { ja } from "@/locales/ja"

const japanese = flattenObject(ja)
const english = Object.entries(flattenObject(en))
	.filter(([key]) => key in japanese || !key.endsWith(".one"))
	.map(([key, sentence]) => ({ key: key in japanese ? key : key.replace(/\.other$/, ""), sentence: String(sentence) }))

const placeholdersIn = (sentence: string) => sentence.match(/%\{\w+\}/g)?.sort() ?? []

test("every text, the server's errors included, has a Japanese one and no Japanese one is left over", () => {
	expect(english.map(({ key }) => key).sort()).toEqual(Object.keys(japanese).sort())
	expect(english.filter(({ key, sentence }) => !sentence || !japanese[key])).toEqual([])
})

test("no English sentence stands in for a Japanese one", () => {
	const untranslated = Object.entries(japanese).filter(([, text]) => /[a-z]{2,} [a-z]{2,}/.test(text) && !/[ぁ-ヶ一-龠]/.test(text))

	expect(untranslated).toEqual([])
})

test("a Japanese text names only the values that the English one is given", () => {
	const unfilled = english.filter(({ key, sentence }) => placeholdersIn(japanese[key] ?? "").some(name => !sentence.includes(name)))

	expect(unfilled).toEqual([])
})
