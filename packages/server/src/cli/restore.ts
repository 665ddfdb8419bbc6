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

const ACCESS_ENDED = `The backup cannot know what was revoked since, so every session and link has ended, and every device waits for approval.
For each company: an administrator signs in, you run "bcs recover device --admin-email …", and they review members, passwords,
rights and network rules before they approve the devices.
`

export const restoreCommand = new Command("restore")
	.description("rebuild an empty installation from a backup and its master key")
	.argument("<folder>", "what bcs backup made")
	.option("--moved", "the source has not run since the backup, so keep its sessions, links and approved devices", false)
	.action(async (folder: string, options: { moved: boolean }) => {
		const manifest = await readManifest(resolve(folder))

		await withDatabase(async located => {
			const masterKey = await findMasterKey(located)

			if (!masterKey) {
				throw new OperatorError(
					`A backup holds no master key. Set MASTER_KEY to your copy of it, or put that at ${keyFileOf(located)}.`
				)
			}

			const config = { ...located, masterKey }

			await restoreBackup(config, resolve(folder), manifest, options)
			await withServices(config, async ({ db, contents }) => report(await verifyVersions(db, contents)))
		})

		console.log(`Restored as of ${manifest.takenAt}.\n`)

		if (!options.moved) {
			console.log(ACCESS_ENDED)
		}

		console.log(PAUSED)
	})
