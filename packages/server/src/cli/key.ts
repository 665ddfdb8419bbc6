import { fstatSync, statSync } from "node:fs"
import { text } from "node:stream/consumers"
import { Command } from "commander"
import { masterKeySchema } from "@/platform/config/settings"
import { keyFileOf } from "@/platform/installation/masterKey"
import { OperatorError } from "@/platform/operatorError"
import { withInstallation } from "./installation"

export const keyCommand = new Command("key").description("look after the master key")

keyCommand
	.command("confirm")
	.description("read a copy of the master key on standard input, and record that one is kept elsewhere")
	.action(() =>
		withInstallation(async ({ config, ownerPool }) => {
			if (process.stdin.isTTY) {
				console.error("Paste your copy of the master key, then press Enter and Ctrl-D.")
			}

			const [input, keyFile] = [fstatSync(0), statSync(keyFileOf(config), { throwIfNoEntry: false })]

			if (input.dev === keyFile?.dev && input.ino === keyFile.ino) {
				throw new OperatorError("That is the key file itself. Show the copy that you keep away from this machine.")
			}

			// A copy that was printed or typed out may be in groups, or in full-width characters.
			const { data: copy } = masterKeySchema.safeParse((await text(process.stdin)).normalize("NFKC").replace(/[\s-]/g, ""))

			if (!copy?.equals(config.masterKey)) {
				throw new OperatorError(`That is not this installation's master key${copy ? "" : ", which has 64 hex digits"}.`)
			}

			await ownerPool.query("update installation set key_confirmed = true")

			console.log("The copy is right. Keep it away from this machine and from the backups.")
		})
	)
