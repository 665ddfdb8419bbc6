import { resolve } from "node:path"
import { Command } from "commander"
import { backUp } from "@/features/backup/backUp"
import { keyFileOf } from "@/platform/installation/masterKey"
import { KEEP_THE_KEY, withInstallation } from "./installation"
import { report } from "./verify"

export const backupCommand = new Command("backup")
	.description("copy the database and the contents as of one instant, while the server runs")
	.argument("<folder>", "a new or empty folder")
	.action((folder: string) =>
		withInstallation(async services => {
			report(await backUp(services, resolve(folder)))

			console.log(`The backup is in ${resolve(folder)}.\n`)
			console.log(
				`THE MASTER KEY IS NOT IN IT. It is in ${process.env.MASTER_KEY ? "MASTER_KEY" : keyFileOf(services.config)}.\n${KEEP_THE_KEY}`
			)
		})
	)
