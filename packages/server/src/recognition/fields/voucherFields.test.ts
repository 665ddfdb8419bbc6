import { expect, test } from "vitest"
import { rowsIn } from "@/testing/rows"
import { cardFieldsIn } from "./cardFields"
import { voucherFieldsIn } from "./voucherFields"

const SALE = "2026年11月6日 12:34 / 合計  ¥1,100"
const RIGHT = " ".repeat(50)

const read = (text: string) => voucherFieldsIn([rowsIn(text)], { today: "2027-01-06" })

test.each([
	[`#さくら文具 / 新宿駅前店 / 東京都新宿区西新宿1-2-3 / ${SALE}`, "さくら文具"],
	[`領収書 / 毎度ありがとうございます / 喫茶あおば / TEL 03-5550-0123 / ${SALE}`, "喫茶あおば"],
	[`新宿駅前店 / ${SALE} / 事業者名:株式会社みなと`, "株式会社みなと"],
	[`新宿駅前店 / ${SALE}`, null],
	[`#まるや / ${SALE} / カード会社  やまとカード株式会社`, "まるや"],
	[`領収書 / みなと工業株式会社  様 / ¥33,000- / 上記正に領収いたしました / ${RIGHT}山川商店 / ${RIGHT}TEL 03-5550-0123`, "山川商店"],
	[`#請求書 / みなと工業株式会社 / 経理部 御中 / ${RIGHT}(株)あおば商事 / ご請求金額  ¥55,000`, "(株)あおば商事"],
	[`#請求書 / みなと工業株式会社 / 山田 太郎 様 / ${RIGHT}あおば商事株式会社 / ご請求金額  ¥55,000`, "あおば商事株式会社"],
	[`#請求書 / みなと工業株式会社 御中 / ${RIGHT}青木 花子 / ${RIGHT}〒100-0001 / 振込先 株式会社やまと銀行`, "青木 花子"],
	[`#Invoice / Example Cloud, Inc.${RIGHT}Bill to / 1 Main Street${RIGHT}Minato Kogyo Co., Ltd.`, "Example Cloud, Inc."]
])("the issuer of %s is %s", async (text, name) => {
	expect((await read(text)).counterparty).toBe(name)
})

test.each([
	["#御 見 積 書 / 請求書は納品後に発行します", "quote"],
	["#請 求 書 / 領収書は発行しません", "invoice"],
	["#業務委託契約書", "contract"],
	[`領収書(適格簡易請求書) / ${SALE}`, "receipt"],
	[`${SALE} / お釣り  ¥0`, "receipt"],
	["#議事録", null]
])("%s is of type %s", async (text, type) => {
	expect((await read(text)).docType).toBe(type)
})

test("the numbers that identify the issuer are its own, and pass their check", async () => {
	const invoice = `みなと工業株式会社 御中 / TEL 03-5550-0001 / ${RIGHT}FAX 06-5550-0457 / ${RIGHT}TEL (06)5550-0456`

	expect(await read(`${invoice} / 登録番号 17-1234-5678-9012`)).toMatchObject({
		phoneNumbers: ["0655500456"],
		registrationNumber: "T7123456789012"
	})
	expect((await read("登録番号 T7123456789013 / 7123456789012")).registrationNumber).toBeNull()
})

test.each([
	[
		"あおば商事株式会社 / 第一営業部長 / #阿部  #太郎",
		{ company: "あおば商事株式会社", department: "第一営業部", title: "部長", personName: "阿部 太郎" }
	],
	[
		"青木法律事務所 / 弁護士 青木 花子 / Hanako Aoki",
		{ company: "青木法律事務所", title: "弁護士", personName: "青木 花子", department: null }
	],
	[
		"Example Inc. / #Jane Smith / Sales Manager / E-mail: Jane@example.com",
		{ personName: "Jane Smith", title: "Sales Manager", email: "jane@example.com" }
	],
	["FAX 03-5550-0124  TEL +81-3-5550-0123", { phone: "03-5550-0123", personName: null }]
])("the card %s is read", async (text, fields) => {
	expect(await cardFieldsIn(rowsIn(text))).toMatchObject(fields)
})
