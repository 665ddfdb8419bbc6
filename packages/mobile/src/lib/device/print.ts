export type PrintedTable = { head?: string[]; rows: string[][]; /** The column of amounts. */ rightAligned?: number }

/** Text is never markup. Each picture gets a sheet of its own, after the tables. */
export type Printout = { title: string; lines: string[]; tables: PrintedTable[]; pictures?: string[] }

export const canPrint: boolean = false

export function print(_printout: Printout): Promise<void> {
	return Promise.reject(new Error("Only a browser can print"))
}
