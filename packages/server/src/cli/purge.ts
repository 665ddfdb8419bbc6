import { Command } from "commander"
import { adoptContents, confirmPairing, MISMATCHES } from "@/platform/installation/installation"
import { OperatorError } from "@/platform/operatorError"
import { withInstallation } from "./installation"

export const purgeCommand = new Command("purge").description("control the deletion of expired trash and stray bytes")

purgeCommand
	.command("resume")
	.description("let purge run again after a restore, a long stop or a jump of the clock")
	.option("--adopt-contents", "also declare this database the contents' own; stored files that it does not know will be deleted")
	.action((options: { adoptContents?: boolean }) =>
		withInstallation(async services => {
			if (options.adoptContents) {
				await adoptContents(services)
			}

			const pairing = await confirmPairing(services)

			if (pairing !== "own") {
				throw new OperatorError(
					`${MISMATCHES[pairing]}\nWith --adopt-contents, stored files that it does not know will be deleted.`
				)
			}

			await services.ownerPool.query("update installation set purge_paused = false, hold_minutes = 0, running_at = now()")

			console.log("Purge is on. It deletes expired trash at its next run.")
		})
	)
