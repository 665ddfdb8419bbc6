import { id } from "@bcs/shared/api/common"
import { Command } from "commander"
import { recoverDevice, recoverPassword } from "@/features/accounts/recover"
import { recoverNetwork } from "@/features/networks/enforcement"
import { withInstallation } from "./installation"
import { adminEmailOption, parsedBy } from "./options"

type Options = { adminEmail: string; deviceId?: string }

export const recoverCommand = new Command("recover").description("let a locked-out administrator back in; each way is audited")

recoverCommand
	.command("network")
	.description("switch off an organisation's IP restriction, keeping its rules")
	.addOption(adminEmailOption())
	.action(({ adminEmail }: Options) =>
		withInstallation(async services => {
			const { wasEnforced } = await recoverNetwork(services, adminEmail)

			console.log(
				wasEnforced
					? "IP restriction is off. The administrator should mend the rules and switch it on again."
					: "IP restriction was already off."
			)
		})
	)

recoverCommand
	.command("device")
	.description("approve the device on which an administrator is waiting")
	.addOption(adminEmailOption())
	.option("--device-id <id>", "which one, where several wait", parsedBy(id))
	.action(({ adminEmail, deviceId }: Options) =>
		withInstallation(async services => {
			const device = await recoverDevice(services, adminEmail, deviceId)

			console.log(`Approved ${device.name} (${device.model}). The administrator should now revoke the device that was lost.`)
		})
	)

recoverCommand
	.command("password")
	.description("print a one-time link that sets an administrator's password")
	.addOption(adminEmailOption())
	.action(({ adminEmail }: Options) => withInstallation(async services => console.log(await recoverPassword(services, adminEmail))))
