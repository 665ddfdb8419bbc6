import { resolve } from "node:path"
import { Command } from "commander"
import { readManifest } from "@/features/backup/backupFolder"
import { restoreBackup } from "@/features/backup/restoreBackup"
import { verifyVersions } from "@/features/backup/verifyVersions"
import { PAUSED } from "@/platform/installation/deletionGuard"
import { findMasterKey, keyFileOf } from "@/platform/installation/masterKey"
import { OperatorError } from "@/platform/operatorError"
import { withDatabase, withServices } from "./installation"
import { report } from "./verify"

export const restoreCommand = new Command("restore")
	.description("rebuild an empty installation from a backup and its master key")
	.argument("<folder>", "what bcs backup made")
	.action(async (folder: string) => {
		const manifest = await readManifest(resolve(folder))

		await withDatabase(async located => {
			const masterKey = await findMasterKey(located)

			if (!masterKey) {
				throw new OperatorError(
					`A backup holds no master key. Set MASTER_KEY to your copy of it, or put that at ${keyFileOf(located)}.`
				)
			}

			const config = { ...located, masterKey }

			await restoreBackup(config, resolve(folder), manifest)
			await withServices(config, async ({ db, contents }) => report(await verifyVersions(db, contents)))
		})

		console.log(`Restored as of ${manifest.takenAt}.\n`)
		console.log(
			"Revocations made after that must be redone: devices, members, passwords, rights and network rules are as they were then."
		)
		console.log(PAUSED)
	})
