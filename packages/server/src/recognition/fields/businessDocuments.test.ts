import { expect, test } from "vitest"
import { rowsOfText } from "@/recognition/layout/rowsOfText"
import { rowsIn } from "@/testing/rows"
import { withoutAddedLines } from "./addedLines"
import { voucherFieldsIn } from "./voucherFields"

const OURS = "さくら商事株式会社"
const BILL = `請求書 / ${OURS} 御中`

const fieldsIn = rows => voucherFieldsIn([rows], { today: "2027-01-10", ownNames: [OURS] })
const read = (text: string) => fieldsIn(rowsOfText(text.replaceAll(" / ", "\n").replaceAll("|", "\t")))

test.each([
	["tax withheld", "原稿料|80,000 / 消費税|8,000 / 合計|88,000 / 源泉税|-8,168 / お振込額|79,832", 79_832],
	["a deposit taken off", "合計|330,000 / 前受金|-110,000 / 差引残額|220,000", 220_000],
	["its total in baht", "ご請求金額 12,000バーツ", null],
	["its total in Taiwan dollars", "ご請求金額 3,000台湾ドル", null],
	["its currency in a note", "請求書 / (単位:米ドル) / 合計|1,200", null],
	["a transfer fee kept back", "仕入合計|220,000 / 振込手数料|-880 / お振込金額|219,120", 219_120],
	["a sum for each tax rate", "税率|対象額|消費税|合計 / 10%|5,000|500|5,500 / 8%|9,982|798|10,780 / 総合計|||16,280", 16_280],
	["formal numerals after 一金", "領収證 / 一金 参拾弐萬円也", 320_000],
	["thanks for an earlier payment", "請求書を添付します。先月分 55,000円のご入金ありがとうございました。", null],
	["a limit on damages", "秘密保持契約書 / 第8条 損害賠償の上限は1,000,000円とする。", null]
])("the amount of a document with %s", async (_, text, amount) => {
	expect((await read(text)).amountYen).toBe(amount)
})

test("digits in wide boxes are one amount after a box of ¥", async () => {
	const boxes = Array.from("¥253000").join(" ".repeat(16))

	expect((await fieldsIn(rowsIn(`合計金額  ${boxes}`))).amountYen).toBe(253_000)
})

test.each([
	[`${BILL} / 2026年7月31日 締切分 / 2026/07/03|用紙|100|50,000 / 2026/07/22|封筒|700|70,000`, "2026-07-31"],
	["領収書 / 購入日|乗車日 / 2026年9月3日|2026年9月10日", "2026-09-03"]
])("the date of %s is %s", async (text, date) => {
	expect((await read(text)).txDate).toBe(date)
})

test("the header of a browser set to English does not date the page", async () => {
	const rows = rowsIn("1/10/27, 8:56 PM    Billing / #Payment Receipt / Tidewren Inc. / Dec 1, 2026 / Total  ¥3,300 / about:blank    1/1")

	expect((await fieldsIn(withoutAddedLines(rows))).txDate).toBe("2026-12-01")
})

test.each([
	[`${BILL} / 高梨税理士事務所 / 税理士 高梨 誠`, "高梨税理士事務所"],
	[`${BILL} / お世話になっております。セグロ保守株式会社の田中です。`, "セグロ保守株式会社"],
	[`賃料請求書 / 賃借人 ${OURS} / 賃貸人 常盤不動産株式会社`, "常盤不動産株式会社"],
	[`業務委託契約書 / 甲 東京都中央区銀座1-1-1 ${OURS} / 乙 横浜市西区北幸2-2-2 株式会社ミナモ技研`, "株式会社ミナモ技研"],
	["Harrowgate Legal LLP / TAX INVOICE / Attention: Sakura Shoji Co., Ltd.", "Harrowgate Legal LLP"],
	["Falkenried Messtechnik GmbH / COMMERCIAL INVOICE", "Falkenried Messtechnik GmbH"],
	["領収書 / 決済代行はペイ株式会社です。 / 山川商店 / TEL 03-5550-0123", "山川商店"],
	["Payment Receipt / Total|¥3,300", null],
	["Your invoice is attached.", null]
])("the counterparty of %s is %s", async (text, name) => {
	expect((await read(text)).counterparty).toBe(name)
})
