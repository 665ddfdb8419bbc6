const COLUMNS = { number: 2, process: 3, latest: 7, updatedOn: 9, cancelledOn: 10, expiredOn: 11, name: 19, tradeName: 23 }

const USUAL = ["1", "", "01", "0", "2", "1", "1", "2023-10-01", "2022-06-13", "", "", '"東京都千代田区架空町１丁目２－３"', "13", "101"]

/** A line of the tax agency's register of invoice issuers. */
export function registerLine(values: Partial<Record<keyof typeof COLUMNS, string>>): string {
	const cells = Array.from({ length: 24 }, (_, index) => USUAL[index] ?? "")

	for (const [column, value] of Object.entries(values)) {
		cells[COLUMNS[column as keyof typeof COLUMNS] - 1] = `"${value.replaceAll('"', '""')}"`
	}

	return `${cells.join(",")}\r\n`
}
