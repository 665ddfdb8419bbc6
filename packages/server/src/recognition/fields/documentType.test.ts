import { expect, test } from "vitest"
import { rowsIn } from "@/testing/rows"
import { findDocumentType } from "./documentType"

test.each([
	["#受領書 / カード会社からのご請求額は明細でご確認ください。", "receipt"],
	["請求書番号 A-1024 / 領収書 / ご請求額  ¥3,280", "receipt"],
	["注文番号250-1234567の領収書 / ご請求額  ¥3,280", "receipt"],
	["ご請求金額  5,500円 / 上記の金額を領収いたしました。", "receipt"],
	["Invoice no. 12 / Receipt / Amount paid  ¥2,200", "receipt"],
	["#適格請求書 / 領収書", "receipt"],
	["#納品書兼請求書", "invoice"],
	["ご利用明細 / ご請求金額  3,300円 / 振込先 普通預金", "invoice"],
	["#納品書 / 内税  ¥100", null]
])("%s is of type %s", (text, type) => {
	expect(findDocumentType(rowsIn(text))).toBe(type)
})
