import { expect, test } from "vitest"
import { KANJI_VARIANTS } from "./kanjiVariants"
import { sortNameOf } from "./names"
import { foldForSearch, matcherFor, searchWords } from "./text"

test.each([
	["セブンイレブン", "セブン-イレブン", "セブンーイレブン", "ｾﾌﾞﾝ‐ｲﾚﾌﾞﾝ", "セブン・イレブン", "せぶん − いれぶん", "セブン―イレブン"],
	[`McDonald's "A"`, "McDonald’s “A”"],
	["コーヒー", "ｺ-ﾋ-"],
	["高橋", "髙橋"],
	["吉野家", "𠮷野家"],
	["山崎", "山﨑", "山嵜"],
	["渡辺", "渡邊", "渡邉", "渡邉\u{e0101}"],
	["浜田", "濱田", "濵田"],
	["広沢", "廣澤"],
	["葛飾", "葛\u{e0100}飾", "葛\ufe00飾", "葛\u200b飾"],
	["神田", "\ufa19田"],
	["長野", "⻑野", "⾧野"],
	["西日本", "⻄⽇本"],
	["4〜6月", "４～６月", "4-6月"],
	["株式会社あおば", "㈱アオバ", "（株）　ｱｵﾊﾞ"]
])("%s is the same as its other spellings", (...spellings) => {
	expect(new Set(spellings.map(foldForSearch)).size).toBe(1)
})

test.each(["机几", "柿杮", "斉斎", "崎埼", "個箇", "一壱", "土士", "未末", "鮎鯰", "二ニ", "一ー"])("%s stay different", pair => {
	expect(new Set([...pair].map(foldForSearch)).size).toBe(2)
})

test("every variant in the table folds to its kanji, which folds no further", () => {
	const words = KANJI_VARIANTS.trim().split(/\s/)

	expect(words.length).toBeGreaterThan(700)
	expect(words.filter(word => [...word].some(kanji => foldForSearch(kanji) !== [...word][0]))).toEqual([])
})

test("a dash between digits keeps numbers apart, in a search and in the order of names", () => {
	expect(foldForSearch("A-1-23")).not.toBe(foldForSearch("A-12-3"))
	expect(foldForSearch("A－1ー23")).toBe(foldForSearch("a1-23"))
	expect(sortNameOf("2024-3-1") < sortNameOf("2024-12-1")).toBe(true)
})

test("any part of a text finds it", () => {
	const text = [..."ｾﾌ-髙ー1-2・3 ⻑~a--9ー"]
	const parts = text.flatMap((_first, start) => text.slice(start).map((_last, more) => text.slice(start, start + more + 1).join("")))

	expect(parts.filter(part => !matcherFor(part)([text.join("")]))).toEqual([])
})

test("words are found in any order, each within one field, and a lone dash is not found in everything", () => {
	expect(searchWords(" 見積　-  2027 見積")).toEqual(["見積", "2027"])
	expect(matcherFor("太郎 髙橋")(["高橋 太郎"])).toBe(true)
	expect(matcherFor("太郎 山田")(["高橋 太郎"])).toBe(false)
	expect(matcherFor("ab")(["a", "b"])).toBe(false)
	expect(matcherFor("-")(["見積"])).toBe(false)
	expect(matcherFor("")([null])).toBe(true)
})
