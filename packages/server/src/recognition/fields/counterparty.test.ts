import { expect, test } from "vitest"
import { rowsIn } from "@/testing/rows"
import { voucherFieldsIn } from "./voucherFields"

const SALE = "2026年11月6日 12:34 / 合計  ¥1,100"
const BILL = "ご請求金額  ¥55,000"
const RIGHT = " ".repeat(50)
const OURS = "さくら商事株式会社"
const TEL = "TEL 03-5550-0123"

const read = (rows, ownNames?: string[]) => voucherFieldsIn([rows], { today: "2027-01-06", ownNames })

/** As recognised from a picture: each engine saw each line as it is written, this surely, unless `seen` says otherwise. */
function pictured(text: string, seen: Record<string, [string, number][]> = {}) {
	const recognised = piece => {
		const looks = (seen[piece.text] ?? [[piece.text, 0.9]]).map(([text, confidence]) => ({ text, confidence }))

		return { ...piece, readClosely: async () => ({ text: piece.text, confidence: 0.9, looks }) }
	}

	return rowsIn(text).map(row => ({ ...row, pieces: row.pieces.map(recognised) }))
}

test.each([
	["#ファミリーマーF / 新宿駅前店", "ファミリーマート"],
	["#LAWS0N / 新宿駅前店", "LAWSON"],
	["#STARBUCKSO", "Starbucks"],
	["セプン-イレプン 千代田二番町店", "セブン-イレブン"],
	["マツモトキヨジ新宿三丁目店", "マツモトキヨシ"]
])("the heading %s is the brand %s", async (heading, counterparty) => {
	expect(await read(pictured(`${heading} / ${TEL} / ${SALE}`))).toMatchObject({ counterparty, counterpartyRole: "brand" })
})

test.each([
	["a short name", "#セリカ", "セリカ"],
	["a word of the trade", "味噌ラーメン大山家本町通り店", "味噌ラーメン大山家本町通り店"],
	["a longer word", "#ライフサポート山田", "ライフサポート山田"],
	["a name as near to two brands", "南日本旅客鉄道株式会社", "南日本旅客鉄道株式会社"],
	["the mall that the shop is in", "#こむぎ堂 / イオンモール京都店", "こむぎ堂"]
])("%s is not made a brand", async (_, heading, counterparty) => {
	expect(await read(pictured(`${heading} / ${TEL} / ${SALE}`))).toMatchObject({ counterparty, counterpartyRole: undefined })
})

test("a name that the document states, or that every look agrees on, is never corrected to a brand", async () => {
	const receipt = `マツモトキヨコ / ${TEL} / ${SALE}`
	const unanimous = { マツモトキヨコ: Array(3).fill(["マツモトキヨコ", 0.95]) }

	expect((await read(rowsIn(receipt))).counterparty).toBe("マツモトキヨコ")
	expect((await read(pictured(receipt, unanimous))).counterparty).toBe("マツモトキヨコ")
})

test.each([
	"福岡市博多区博多駅中央街",
	"大阪府大阪市港区弁天1-2-3",
	"福岡空港国際線ターミナル店",
	"あきる野雨間店",
	"収友書",
	"ねこハイツ309号室",
	"事業者",
	"カード会社",
	"COFFEE & BAKERY",
	"炭火焼肉",
	"OSAKA, KANSAI, JAPAN",
	"まいにちに発見を",
	"プロの品質とプロの価格"
])("%s is neither proposed nor offered", async line => {
	expect(await read(pictured(`${line} / ${TEL} / ${SALE}`))).toMatchObject({ counterparty: null, alternatives: { counterparty: [] } })
})

test("an emblem before a brand's logo is dropped", async () => {
	const receipt = pictured(`#4人スシロー / ${SALE}`, { "4人スシロー": [["4人スシロー", 0.7]] })

	expect((await read(receipt)).counterparty).toBe("スシロー")
})

test("a logo is spelled as the plain print under it spells it", async () => {
	const receipt = `#ベーカリーこむざ / ベーカリーこむぎ 本町店 / ${TEL} / ${SALE}`

	expect((await read(pictured(receipt))).counterparty).toBe("ベーカリーこむぎ")
})

test("a doubtful logo is only offered, a garbled one is dropped, and the company in plain print stands in for either", async () => {
	const doubtful = { こむざ堂: [["こむざ堂", 0.72]], 人いなは: [["4人いいなけ", 0.3]] } satisfies Parameters<typeof pictured>[1]

	expect(await read(pictured(`#こむざ堂 / ${SALE}`, doubtful))).toMatchObject({
		counterparty: null,
		alternatives: { counterparty: ["こむざ堂"] }
	})
	expect(await read(pictured(`#人いなは / ${SALE}`, doubtful))).toMatchObject({ counterparty: null, alternatives: { counterparty: [] } })
	expect((await read(pictured(`#人いなは / グランフロント大阪店 / ${TEL} / ${SALE}`, doubtful))).counterparty).toBeNull()
	expect((await read(pictured(`#人いなは / ${SALE} / 株式会社みなと`, doubtful))).counterparty).toBe("株式会社みなと")
})

test.each([
	`請求先 / 山川電機株式会社 / 東京都中央区花見町1-2-3 / ${RIGHT}株式会社あおば`,
	`ご請求先: 山川電機株式会社 / ${TEL} / ${RIGHT}株式会社あおば`,
	`宛先  山川電機株式会社 / 発行元  株式会社あおば`,
	`Bill to / Yamakawa Denki Co., Ltd. / ${RIGHT}株式会社あおば`,
	`山川電機株式会社 / 東京都中央区花見町1-2-3 / ${RIGHT}株式会社あおば / ${RIGHT}${TEL} / ${RIGHT}登録番号 T7000012050002`,
	`山川電機株式会社 御中 / 株式会社あおば / ${TEL}`,
	`株式会社あおば / ${TEL} / 山川電機株式会社 御中`,
	`請求先 / 山川電機株式会社 / 株式会社あおば / ${TEL}`,
	`山川電機株式会社  経理部  御中 / ${RIGHT}株式会社あおば`
])("the addressee of %s is told from its issuer", async parties => {
	expect((await read(rowsIn(`#請求書 / ${parties} / ${BILL}`))).counterparty).toBe("株式会社あおば")
})

test.each([
	[`${OURS} / ${RIGHT}株式会社あおば`, "株式会社あおば", undefined],
	[`さくら商事(株) 営業部 / 山田 太郎 様 / ${RIGHT}山川商店 / ${RIGHT}${TEL}`, "山川商店", undefined],
	[`${OURS} 御中 / ${RIGHT}さくら商事物流株式会社 / ${RIGHT}${TEL}`, "さくら商事物流株式会社", undefined],
	[`${OURS} 御中 / ${RIGHT}有限会社さくら商事 / ${RIGHT}${TEL}`, "有限会社さくら商事", undefined],
	[`${OURS} / ${BILL}`, null, undefined],
	[`山田 太郎 様 / ${OURS}`, null, undefined],
	[`株式会社あおば 御中 / ${RIGHT}${OURS} / ${RIGHT}${TEL}`, "株式会社あおば", "addressee"],
	[`株式会社あおば 経理部 御中 / ${RIGHT}㈱さくら商事 大阪支店 / ${RIGHT}${TEL}`, "株式会社あおば", "addressee"],
	[`株式会社あおば / 山田 太郎 様 / ${RIGHT}${OURS} / ${RIGHT}${TEL}`, "株式会社あおば", "addressee"],
	[`株式会社あおば 御中 / ${RIGHT}${OURS}`, "株式会社あおば", "addressee"],
	[`請求先 / 株式会社あおば / ${RIGHT}${OURS} / ${RIGHT}${TEL}`, "株式会社あおば", "addressee"],
	[`山川商店 様 / ${RIGHT}${OURS} / ${RIGHT}${TEL}`, "山川商店", "addressee"],
	[`${RIGHT}${OURS} / ${RIGHT}${TEL}`, null, "addressee"]
])("the company's own name in %s leaves %s", async (parties, counterparty, counterpartyRole) => {
	for (const title of ["請求書", "領収書"]) {
		const reading = await read(rowsIn(`#${title} / ${parties} / ${BILL}`), [OURS])

		expect(reading, title).toMatchObject({ counterparty, counterpartyRole })
		expect(reading.alternatives.counterparty).not.toContain(OURS)
	}
})

test("two companies with nothing to tell them apart are both offered, and an issuer that is doubtful gives way to no other", async () => {
	const invoice = `#請求書 / 山川電機株式会社 / ${RIGHT}株式会社あおば`
	const doubtful = pictured(`${invoice} / ${RIGHT}${TEL} / ${BILL}`, { 株式会社あおば: [["株式会社あおば", 0.7]] })

	expect(await read(rowsIn(`${invoice} / ${BILL}`))).toMatchObject({
		counterparty: null,
		alternatives: { counterparty: ["山川電機株式会社", "株式会社あおば"] }
	})
	expect((await read(doubtful)).counterparty).toBeNull()
})

test("a firm is proposed before the person named under it", async () => {
	const invoice = `#請求書 / ${OURS} 御中 / ${RIGHT}こむぎ工房 / ${RIGHT}青木 花子 / ${RIGHT}${TEL} / ${BILL} / LLC交換  ¥2,500`

	expect(await read(rowsIn(invoice))).toMatchObject({ counterparty: "こむぎ工房" })
})

test("of a contract's two parties, the other one is proposed", async () => {
	const contract = `#業務委託契約書 / 甲 ${OURS} / 東京都中央区花見町1-2-3 / 乙 株式会社あおば / 東京都台東区鮎沢1-6-2`

	expect((await read(rowsIn(contract), [OURS])).counterparty).toBe("株式会社あおば")
})
