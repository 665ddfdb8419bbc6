import { Command } from "commander"
import { verifyVersions, type Findings } from "@/features/backup/verifyVersions"
import { withInstallation } from "./installation"

/** Names what is damaged, and then the command fails. */
export function report({ versions, skipped, damaged }: Findings): void {
	for (const { name, number, id, fileId, orgId, objectKey, cause } of damaged) {
		console.log(
			`DAMAGED "${name}", version ${number}. ${cause} (version ${id}, file ${fileId}, organisation ${orgId}, object ${objectKey})`
		)
		process.exitCode = 1
	}

	console.log(`Versions read back: ${versions - skipped}. Damaged: ${damaged.length}.${skipped > 0 ? ` Linked: ${skipped}.` : ""}`)
}

export const verifyCommand = new Command("verify")
	.description("read every version back, check its sha256, and name what is damaged")
	.action(() => withInstallation(async ({ db, contents }) => report(await verifyVersions(db, contents))))
