import { Command } from "commander"
import { importIssuers } from "@/features/issuers/importIssuers"
import { withInstallation } from "./installation"

export const issuersCommand = new Command("issuers").description("manage the tax agency's register of invoice issuers")

issuersCommand
	.command("import")
	.description("load the register's files, whole or daily, while the server runs; a fault in any of them loads nothing")
	.argument("<files...>", "the ZIP files in CSV format from https://www.invoice-kohyo.nta.go.jp/download/, or the CSV files in them")
	.option("--replace", "forget what was loaded before; give every file of the whole register")
	.action((files: string[], { replace = false }: { replace?: boolean }) =>
		withInstallation(async services => {
			const { rows, superseded, updatedOn } = await importIssuers(services, files, replace)

			console.log(`Read ${rows} rows, of which ${superseded} were superseded. Their latest change is of ${updatedOn}.`)
		})
	)
