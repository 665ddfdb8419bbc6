import { flattenObject } from "es-toolkit/object/flattenObject"
import { breakableAtPhrases } from "@/lib/i18n/phrases"
import { ja } from "@/locales/ja"

const textsWith = (pattern: RegExp) => Object.entries(flattenObject(ja)).filter(([, text]) => pattern.test(text))

test.each([
	["利用を停止", /(アカウント|メンバー)[はをが]?無効|無効化|無効な(アカウント|メンバー)/],
	["名称", /ラベル/],
	["メンバー", /ユーザ/],
	["会社", /組織/],
	["端末", /デバイス/],
	["ログイン", /サインイン|サインアウト/],
	["フォルダ", /フォルダー/],
	["ゴミ箱", /ごみ箱/],
	["バージョン", /第.+版|の版/],
	["書類種別", /書類の種類/],
	["編集履歴", /変更履歴/],
	["確認済み", /確定/],
	["原本保管が必要", /紙を保管/],
	["チェックデジット", /検査用数字/],
	["運用担当者", /運営者/],
	["宛て", /宛[^て先]/],
	["他の", /ほかの/]
])("the word is always %s", (_word, others) => {
	expect(textsWith(others)).toEqual([])
})

test("no space parts a name or a value from its particle or from さん", () => {
	expect(textsWith(/\s(が|さん)|\} ([ぁ-ん]|宛|以降)|[ぁ-ん] %\{/)).toEqual([])
})

test.each([
	"この|端末は|利用できません",
	"この|ネットワークからの|アクセスは|許可されていません",
	"承認を|取り消しますか？",
	"読み込めませんでした",
	"却下・|取消済みの|端末はありません"
])("a heading breaks only at the bars of %s", marked => {
	const heading = breakableAtPhrases(marked.replaceAll("|", ""))

	expect(heading.replaceAll("\u2060", "").replaceAll("\u200b", "|")).toBe(marked)
	expect(heading).not.toMatch(/[ぁ-ヿ一-鿿]{2}/)
})
