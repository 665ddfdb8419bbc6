import { strToU8, zipSync } from "fflate"

const OFFICE = "http://schemas.openxmlformats.org"

function zipOf(parts: Record<string, string>) {
	return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))))
}

export function wordFileOf(...paragraphs: string[]) {
	const body = paragraphs.map(text => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join("")

	return zipOf({
		"word/document.xml": `<w:document xmlns:w="${OFFICE}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`
	})
}

export function excelFileOf(sheetName: string, rows: (string | number)[][]) {
	const cell = (value: string | number, place: string) =>
		typeof value === "number" ? `<c r="${place}"><v>${value}</v></c>` : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`
	const data = rows.map((row, y) => `<row r="${y + 1}">${row.map((value, x) => cell(value, "ABCDEF"[x] + (y + 1))).join("")}</row>`)
	const relations = `${OFFICE}/officeDocument/2006/relationships`

	return zipOf({
		"xl/workbook.xml": `<workbook xmlns:r="${relations}"><sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="rId1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
		"xl/worksheets/sheet1.xml": `<worksheet><sheetData>${data.join("")}</sheetData></worksheet>`
	})
}
