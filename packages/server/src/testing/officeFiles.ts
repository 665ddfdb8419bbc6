import { strToU8, zipSync } from "fflate"

const OFFICE = "http://schemas.openxmlformats.org"

function zipOf(parts: Record<string, string>) {
	return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))))
}

const RELATIONS = `${OFFICE}/officeDocument/2006/relationships`

/** Each is [type, target], and has the id of its place in the list. */
function relationsOf(...relations: string[][]) {
	const list = relations.map(([type, target], id) => `<Relationship Id="r${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`)

	return `<Relationships>${list.join("")}</Relationships>`
}

export function wordFileWith(body: string) {
	return zipOf({
		"_rels/.rels": relationsOf(["officeDocument", "word/document.xml"]),
		"word/document.xml": `<w:document xmlns:w="${OFFICE}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`
	})
}

export function wordFileOf(...paragraphs: string[]) {
	return wordFileWith(paragraphs.map(text => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join(""))
}

/** The slides' parts are numbered backwards, as after reordering. */
export function slidesFileOf(...slides: string[][]) {
	const pathOf = (index: number) => `slides/slide${slides.length - index}.xml`
	const ids = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="r${index}"/>`)
	const slideOf = (lines: string[]) => `<p:sld>${lines.map(line => `<a:p><a:r><a:t>${line}</a:t></a:r></a:p>`).join("")}</p:sld>`

	return zipOf({
		"ppt/presentation.xml": `<p:presentation><p:sldIdLst>${ids.join("")}</p:sldIdLst></p:presentation>`,
		"ppt/_rels/presentation.xml.rels": relationsOf(...slides.map((_, index) => ["slide", pathOf(index)])),
		...Object.fromEntries(slides.map((lines, index) => [`ppt/${pathOf(index)}`, slideOf(lines)]))
	})
}

/** A cell's style `s` is a place in `formats`, which holds patterns and the numbers of Excel's own. */
export function workbookOf(
	sheets: { name: string; xml: string; state?: string }[],
	{ formats = [] as (string | number)[], strings = "", date1904 = false } = {}
) {
	const list = sheets.map(({ name, state = "visible" }, index) => `<sheet name="${name}" state="${state}" r:id="r${index}"/>`)
	const custom = formats.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode='${code}'/>`)
	const styles = formats.map((code, index) => `<xf numFmtId="${typeof code === "number" ? code : 164 + index}"/>`)

	return zipOf({
		"_rels/.rels": relationsOf(["officeDocument", "xl/workbook.xml"]),
		"xl/workbook.xml": `<workbook xmlns:r="${RELATIONS}"><workbookPr date1904="${date1904}"/><sheets>${list.join("")}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": relationsOf(
			...sheets.map((_, index) => ["worksheet", `/xl/worksheets/sheet${index}.xml`]),
			["styles", "styles.xml"],
			["sharedStrings", "sharedStrings.xml"]
		),
		"xl/styles.xml": `<styleSheet><numFmts>${custom.join("")}</numFmts><cellXfs>${styles.join("")}</cellXfs></styleSheet>`,
		"xl/sharedStrings.xml": `<sst>${strings}</sst>`,
		...Object.fromEntries(sheets.map(({ xml }, index) => [`xl/worksheets/sheet${index}.xml`, `<worksheet>${xml}</worksheet>`]))
	})
}

export function excelFileOf(name: string, rows: (string | number)[][]) {
	const cell = (value: string | number) =>
		typeof value === "number" ? `<c><v>${value}</v></c>` : `<c t="inlineStr"><is><t>${value}</t></is></c>`

	return workbookOf([{ name, xml: `<sheetData>${rows.map(row => `<row>${row.map(cell).join("")}</row>`).join("")}</sheetData>` }])
}
