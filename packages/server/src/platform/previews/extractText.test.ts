import { EXCEL_MIME, WORD_MIME } from "@bcs/shared/api/previews"
import encoding from "encoding-japanese"
import { expect, test } from "vitest"
import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from "@/platform/decoder/limits"
import { excelFileOf, wordFileWith, workbookOf } from "@/testing/officeFiles"
import { extractText } from "./extractText"

async function shownAs(format: string | number, value: number, date1904 = false) {
	const file = workbookOf([{ name: "表", xml: `<row><c s="0"><v>${value}</v></c></row>` }], { formats: [format], date1904 })

	return (await extractText(file, EXCEL_MIME)).sheets[0].rows[0]?.cells[0]
}

test.each([
	['[$-411]ggge"年"m"月"d"日"', 46357, "令和8年12月1日"],
	["[$-411]gee.mm.dd", 43585, "H31.04.30"],
	['gge"年"', 32515, "昭64年"],
	['[$-ja-JP-x-gannen]ggge"年"m"月"d"日";@', 43586, "令和元年5月1日"],
	['"due "m/d(aaa)', 46142, "due 4/30(木)"],
	[14, 46142, "2026/4/30"],
	[31, 46142, "2026年4月30日"],
	[6, 5500, "¥5,500"],
	[32, 0.5, "12時00分"],
	[57, 46142, "R8.4.30"],
	[58, 46142, "令和8年4月30日"],
	["d-mmm", 46142, "30-Apr"],
	["[$-411]ge.m.d", -1, "######"],
	["[h]:mm", 1.5625, "37:30"],
	[20, 0.354166666666666, "8:30"],
	[9, 0.1, "10%"],
	["00000", 42, "00042"],
	['#,##0;"▲"#,##0', -1234.5, "▲1,235"],
	[38, 5500, "5,500"],
	["0.00E+00", 12345, "1.23E+04"],
	[";;;", 5, undefined]
])("Excel's format %s shows %s as %s", async (format, value, shown) => {
	expect(await shownAs(format, value)).toBe(shown)
})

test("a workbook that counts from 1904 has the same dates and durations", async () => {
	expect([await shownAs("yyyy/m/d", 46142 - 1462, true), await shownAs("[h]:mm", 1.5625, true)]).toEqual(["2026/4/30", "37:30"])
})

test("hidden sheets, columns and rows, and a cell's furigana, are left out", async () => {
	const xml = `<sheetViews><sheetView showZeros="0"/></sheetViews><cols><col min="2" max="3" hidden="1"/></cols><sheetData>
		<row r="1"><c r="A1" t="s"><v>0</v></c><c r="C1"><v>7</v></c><c r="AB1" t="b"><v>1</v></c></row>
		<row r="2" hidden="1"><c r="A2"><v>8</v></c></row>
		<row r="5"><c r="A5" t="e"><v>#DIV/0!</v></c><c r="D5"><v>0</v></c><c r="AB5"><f>A1*2</f><v/></c></row></sheetData>`
	const file = workbookOf(
		[
			{ name: "作業用", xml, state: "hidden" },
			{ name: "集計", xml },
			{ name: "設定", xml, state: "veryHidden" }
		],
		{ strings: "<si><r><t>山田</t></r><r><t> &amp; 林</t></r><rPh><t>ヤマダ</t></rPh></si>" }
	)
	const rows = [
		{ number: 1, cells: ["山田 & 林", "TRUE"] },
		{ number: 5, cells: ["#DIV/0!", "=A1*2"] }
	]

	expect(await extractText(file, EXCEL_MIME)).toEqual({
		text: "[集計]\n山田 & 林\tTRUE\n#DIV/0!\t=A1*2",
		truncated: false,
		sheets: [{ name: "集計", columns: ["A", "AB"], rows }]
	})
})

test("a sheet that is too long or too wide is cut, and says so", async () => {
	const long = await extractText(excelFileOf("長", Array(MAX_SHEET_ROWS + 1).fill([1])), EXCEL_MIME)
	const wide = await extractText(excelFileOf("広", [Array(MAX_SHEET_COLUMNS + 1).fill(1)]), EXCEL_MIME)

	expect([long.truncated, long.sheets[0].rows.length]).toEqual([true, MAX_SHEET_ROWS])
	expect([wide.truncated, wide.sheets[0].columns.length]).toEqual([true, MAX_SHEET_COLUMNS])
})

test("Word keeps the words under furigana and a table's rows, and leaves out what was deleted or hidden", async () => {
	const run = (text: string) => `<w:r><w:t>${text}</w:t></w:r>`
	const code = (text: string) => `<w:r><w:instrText>${text}</w:instrText></w:r>`
	const field = (...codes: string[]) => `<w:r><w:fldChar/></w:r>${codes.map(code).join("")}<w:r><w:fldChar/></w:r>`
	const file = wordFileWith(`
		<w:p><w:pPr><w:tabs><w:tab/></w:tabs></w:pPr><w:r><w:ruby><w:rt>${run("こんぽう")}</w:rt><w:rubyBase>${run("梱包")}</w:rubyBase></w:ruby></w:r>
			${run("と")}${field("EQ \\* jc2 \\o\\ad(\\s\\up 9(", "たなおろし", "),棚卸)")}${field("PAGE")}</w:p>
		<w:p><w:del>${run("5万円")}</w:del><w:ins>${run("6万円")}</w:ins><w:r><w:rPr><w:vanish/></w:rPr><w:t>原価</w:t></w:r></w:p>
		<w:tbl><w:tr><w:tc><w:p>${run("机")}</w:p></w:tc><w:tc><w:p>${run("2台")}</w:p></w:tc></w:tr></w:tbl>`)

	expect((await extractText(file, WORD_MIME)).text).toBe("梱包と棚卸\n6万円\n机\t2台\n")
})

test.each([
	["SJIS", "20260105,ﾌﾘｺﾐ,ﾔﾏﾀﾞｼﾖｳﾃﾝ,0,19800"],
	["SJIS", "20260106,ｶ)ｻｸﾗ,ﾃｽｳﾘﾖｳ,440"],
	["EUCJP", "お世話になっております。請求書を送ります。"],
	["JIS", "お世話になっております。"]
] as const)("text in %s is decoded: %s", async (to, text) => {
	const bytes = Buffer.from(encoding.convert(encoding.stringToCode(text), { from: "UNICODE", to }))

	expect((await extractText(bytes, "text/csv")).text).toBe(text)
})
