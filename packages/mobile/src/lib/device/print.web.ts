import type { PrintedTable, Printout } from "./print"

export const canPrint: boolean = true

const STYLE = `
	#printout { display: none; font: 10pt system-ui, sans-serif; color: #000; }
	@page { margin: 12mm; }
	@media print {
		html, body { display: block !important; height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light !important; }
		body > :not(#printout) { display: none !important; }
		#printout { display: block; }
		#printout h1 { font-size: 14pt; font-weight: bold; }
		#printout table { width: 100%; margin-top: 12pt; border-collapse: collapse; }
		#printout tr { break-inside: avoid; }
		#printout th, #printout td { padding: 2pt 4pt; border: 0.5pt solid #888; text-align: left; white-space: pre-wrap; overflow-wrap: anywhere; min-width: 5em; }
		#printout th { white-space: nowrap; }
		#printout td.amount { text-align: right; white-space: nowrap; }
		#printout img { display: block; max-width: 100%; max-height: 250mm; margin: auto; break-before: page; }
	}`

function element<Tag extends keyof HTMLElementTagNameMap>(
	tag: Tag,
	children: (Node | string)[],
	className = ""
): HTMLElementTagNameMap[Tag] {
	const made = document.createElement(tag)

	made.className = className
	made.append(...children)

	return made
}

function table({ head, rows, rightAligned }: PrintedTable): HTMLElement {
	const body = rows.map(row =>
		element(
			"tr",
			row.map((text, column) => element("td", [text], column === rightAligned ? "amount" : ""))
		)
	)

	return element("table", [
		element(
			"thead",
			head
				? [
						element(
							"tr",
							head.map(text => element("th", [text]))
						)
					]
				: []
		),
		element("tbody", body)
	])
}

/** The app's lists draw only the rows in view, so what is printed is a plain page that stands in for the app while the dialog is open. */
export async function print({ title, lines, tables, pictures = [] }: Printout): Promise<void> {
	const images = pictures.map(src => Object.assign(new Image(), { src }))
	const page = element("div", [
		element("style", [STYLE]),
		element("h1", [title]),
		...lines.map(line => element("p", [line])),
		...tables.map(table),
		...images
	])

	await Promise.all(images.map(image => image.decode()))

	document.getElementById("printout")?.remove()
	page.id = "printout"
	document.body.append(page)
	window.addEventListener("afterprint", () => page.remove(), { once: true })
	window.print()
}
