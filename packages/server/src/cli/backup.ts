import { resolve } from "node:path"
import { Command } from "commander"
import { backUp } from "@/features/backup/backUp"
import { readInstallation } from "@/platform/installation/installation"
import { keyFileOf } from "@/platform/installation/masterKey"
import { OperatorError } from "@/platform/operatorError"
import { KEEP_THE_KEY, withInstallation } from "./installation"
import { report } from "./verify"

export const backupCommand = new Command("backup")
	.description("copy the database and the contents as of one instant, while the server runs")
	.argument("<folder>", "a new or empty folder")
	.option("--link-from <previous>", "an earlier backup on the same file system; what it already holds is hard-linked, not copied")
	.action((folder: string, { linkFrom }: { linkFrom?: string }) =>
		withInstallation(async services => {
			const isKeyGiven = Boolean(process.env.MASTER_KEY?.trim())
			const keyPlace = isKeyGiven ? "MASTER_KEY" : keyFileOf(services.config)

			report(await backUp(services, resolve(folder), linkFrom && resolve(linkFrom)))

			console.log(`The backup is in ${resolve(folder)}.\n`)
			console.log(`THE MASTER KEY IS NOT IN IT. It is in ${keyPlace}.\n${KEEP_THE_KEY}`)

			if (!isKeyGiven && !(await readInstallation(services)).keyConfirmed) {
				throw new OperatorError(
					`\nThe backup is whole, but worthless if this disk dies: no copy of the master key is known.\n` +
						`Copy ${keyPlace} to a safe place, then run "bcs key confirm" with that copy on standard input.`
				)
			}
		})
	)
