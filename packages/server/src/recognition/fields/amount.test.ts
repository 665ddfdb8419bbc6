import { expect, test } from "vitest"
import { rowsIn } from "@/testing/rows"
import { findAmount } from "./amount"

test.each([
	["cash and change", "合計 ¥1,100 / お預り ¥5,000 / お釣り ¥3,900", 1100],
	["a yen sign read as 4", "合計 41,100 / お預り ¥5,000 / お釣り ¥3,900", 1100],
	["a yen sign read as 4, paid by card", "小計  ¥1,100 / 合計  41,100 / (内消費税  ¥100) / クレジット  ¥1,100", 1100],
	["a true 41,100", "小計  ¥41,100 / 合計  41,100 / お預り  ¥50,000 / お釣り  ¥8,900", 41_100],
	["a misread digit that the sums correct", "小計  ¥1,380 / 合計  ¥1,330 / (内消費税  ¥125) / お預り  ¥2,000 / お釣り  ¥620", 1380],
	["tax added", "小計  ¥1,000 / 外税 10%  ¥100 / 合計  ¥1,100 / 合計点数  3点", 1100],
	["two rates", "小計  ¥1,500 / 8%対象  ¥1,000 / 外税8%  ¥80 / 10%対象  ¥500 / 外税10%  ¥50 / 税合計  ¥130 / 合 計  ¥1,630", 1630],
	["a coupon", "小計  ¥2,000 / クーポン値引  -¥300 / 合計  ¥1,700 / (内消費税等  ¥154) / 次回500円引きクーポン", 1700],
	["points spent after the total", "合計  ¥3,300 / (内消費税  ¥300) / ポイント利用  ¥300 / クレジット  ¥3,000", 3300],
	["a prepaid card's balance", "合計  ¥151 / 交通系支払  ¥151 / 交通系残高  ¥12,480", 151],
	["no 合計 label", "2点  @1,600 / 部門01  3,200 / 内税対象計  ¥3,200 / 内税 10.0%  (¥291) / 信1  ¥3,200", 3200],
	["unreadable labels", "¥480 / ¥520 / ¥1,000 / ¥5,000 / ¥4,000", 1000],
	["a count beside the total", "合計  3  ¥980 / 現金  ¥1,000 / お釣  ¥20", 980],
	["お預り合計", "合計  ¥216 / お預り合計  ¥256 / お釣り  ¥40", 216],
	["a taxi", "メーター運賃  ¥2,300円 / 迎車料金  ¥400円 / 運賃料金計  ¥2,700円 / 合計  ¥2,700円 / 車両番号 001234", 2700],
	["a car park", "入庫 10:15 / 出庫 12:40 / 駐車料金  1,200円 / 投入金額  2,000円 / 釣銭  800円", 1200],
	["a ticket machine", "取引内容:乗車券  金800円 / 伝票番号 83372", 800],
	["a ticket with one price", "入場券 / 一般  ¥2,300 / No.004512", 2300],
	["a formal receipt", "領収書 / 山田 様 / #¥33,000- / 但し お品代として / 税抜金額  ¥30,000 / 消費税額等  ¥3,000", 33_000],
	["a formal receipt in words", "領収証 / 金 50,000円也 / 収入印紙 200円", 50_000],
	["withholding tax", "ご請求金額  ¥99,790 / 小計  100,000 / 消費税  10,000 / 合計  110,000 / 源泉徴収税  -10,210", 99_790],
	[
		"a statement's boxes",
		"前回御請求額  御入金額  今回御買上額  消費税  今回御請求額\n      88,000    88,000        50,000   5,000        55,000",
		55_000
	],
	["合計 before tax", "合計  1,000,000円 / 消費税  100,000円 / 税込合計  1,100,000円", 1_100_000],
	["a comma read as a full stop", "合計  ¥1。 718 / お預り  ¥10,018 / お釣り  ¥8,300", 1718],
	["a bracket read as a digit", "領収書 / ¥1,5000消費税等込み)", 1500],
	["万 and 千", "ご請求金額 12万5千円", 125_000],
	["a fraction of 万", "合計 1.5万円", 15_000],
	["億", "契約金額 金1億2,000万円", 120_000_000],
	["formal numerals", "領収証 / 金参拾萬円也 / 5万円以上は収入印紙", 300_000],
	["kanji digits", "領収証 / 金一二、八〇〇円也", 12_800],
	["digit boxes under their units", "      百  十  万  千  百  十  円 / 金額      ¥  6   8   2   0   0", 68_200],
	["digits a space apart", "合計金額  6 8 2 0 0", 68_200],
	["its tax in brackets", "合計(うち消費税 ¥760)  ¥8,360", 8360],
	["a column of items headed 合計", "品名    単価    合計 / 保守料  9,000   9,000 / 配送料  800     800 / 合計            9,800", 9800],
	["a sum under its items", "ボールペン  ¥330 / ノート  ¥550 / ¥880", 880],
	["a bank's slip", "お振込金額  ¥50,000 / 手数料  ¥440 / お取引後残高  ¥812,000", 50_000],
	["one fee", "受講料  8,800円 / (内消費税  800円)", 8800],
	["nothing left to pay", "Total  ¥2,200 / Amount due  ¥0", 2200],
	["dollars also stated in yen", "Compute  $10.00 / Storage  $2.00 / Tax  $1.20 / Total  $13.20 / Amount due  JPY 1,980", 1980],
	["a month in its label", "ご請求金額(2026年3月分)  ¥5,500 / 前回ご請求額  ¥8,800", 5500],
	["another column's word after it", "合計  5,500  件名  保守", 5500],
	[
		"withholding tax taken off last",
		"小計  100,000 / 消費税  10,000 / 合計  110,000 / 源泉徴収税  10,210 / 差引お支払額  99,790",
		99_790
	],
	["a cheque writer's star", "領収証 / ★12,000-", 12_000],
	["a part that is not taxed", "消費税  ¥2,750 / 非課税計  ¥52,250 / 合計  ¥82,500", 82_500],
	["English", "Subtotal  ¥2,000 / Tax (10%)  ¥200 / Total  ¥2,200 / Amount due  ¥2,200 JPY", 2200]
])("the total is found with %s", (_, text, total) => {
	expect(findAmount(rowsIn(text)).value).toBe(total)
})

test.each([
	["dollars", "Subtotal  $20.00 / Tax  $2.00 / Total  $22.00"],
	["whole dollars", "Total  USD 1,200"],
	["yuan", "发票 / 合计  ¥128.00 / Total  ¥128.00"],
	["a total that lost a digit", "合計  ¥4,00"],
	["a total that its tax does not fit", "合計  ¥830 / (内消費税  ¥30)"],
	["a total one digit from what was paid", "合計  ¥7,900 / クレジット  ¥1,900"],
	["a price before tax", "月額  ¥800,000(税抜)"],
	["thousands of yen", "(単位:千円) / 合計  3,300"],
	["only items", "コーヒー  ¥480 / サンドイッチ  ¥620"],
	["only what was handed over", "お預り  ¥5,000"],
	["a total that lost its sign and has nothing to bear it out", "コーヒー  ¥480 / ケーキ  ¥620 / 合計  41,100"],
	["two totals", "合計  ¥1,200 / 合計  ¥3,400"],
	["a 合計 that unlabelled tax is added to", "¥5,000 / ¥55,000 / 合計  ¥50,000"],
	["a refund", "返品 / 合計  -¥1,100 / (内消費税  -¥100)"],
	["nothing", "ありがとうございました"]
])("nothing is proposed for %s", (_, text) => {
	expect(findAmount(rowsIn(text)).value).toBeNull()
})

test("doubtful totals are offered instead", () => {
	expect(findAmount(rowsIn("合計  ¥1,200 / 合計  ¥3,400")).alternatives).toEqual([3400, 1200])
})
