import { language, organisationName } from "@bcs/shared/api/accounts"
import { Command, Option } from "commander"
import { createOrganisation, type NewOrganisation } from "@/features/accounts/createOrganisation"
import { withInstallation } from "./installation"
import { adminEmailOption, parsedBy } from "./options"

export const orgCommand = new Command("org").description("manage organisations")

orgCommand
	.command("create")
	.description("create an organisation, and print its first administrator's invitation")
	.requiredOption("--name <name>", "the company's name", parsedBy(organisationName))
	.addOption(adminEmailOption())
	.addOption(new Option("--language <language>", "of its built-in folders and its mail").choices(language.options).default("ja"))
	.option("--json", "print JSON")
	.action((options: NewOrganisation & { json?: boolean }) =>
		withInstallation(async services => {
			const created = await createOrganisation(services, options)
			const lines = Object.entries(created).map(([name, value]) => `${name}: ${value}`)

			console.log(options.json ? JSON.stringify(created) : lines.join("\n"))
		})
	)
