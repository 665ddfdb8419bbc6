import { expect, test } from "vitest"
import { variedVouchers } from "@/testing/variedVouchers"
import { excelOfLines, htmlMailOfLines, pdfOfLines, wordOfLines } from "@/testing/voucherFiles"
import { readVoucher } from "./readVoucher"

test.each([
	["Excel", 1, 150, excelOfLines],
	["Word", 2, 150, wordOfLines],
	["HTML mail", 3, 100, htmlMailOfLines],
	["a PDF", 4, 15, pdfOfLines],
	["a PDF that places each character", 5, 5, lines => pdfOfLines(lines, "by character")],
	["a PDF that prints each line twice", 6, 5, lines => pdfOfLines(lines, "bold by line")],
	["a PDF that prints each character twice", 7, 5, lines => pdfOfLines(lines, "bold by character")]
] satisfies [string, number, number, typeof htmlMailOfLines | typeof pdfOfLines][])(
	"varied vouchers are read from %s",
	async (_, seed, count, fileOf) => {
		for (const { lines, fields } of variedVouchers(seed, count)) {
			const text = lines.map(({ cells }) => cells.join(" | ")).join("\n")

			expect(await readVoucher(await fileOf(lines), { today: "2027-01-06" }), text).toMatchObject(fields)
		}
	}
)
