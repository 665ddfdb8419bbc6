import { language, organisationName } from "@bcs/shared/api/accounts"
import { Command, Option } from "commander"
import { createOrganisation, type NewOrganisation } from "@/features/accounts/createOrganisation"
import { organisationRunBy, setQuota } from "@/features/usage/quotas"
import { listCompanies } from "@/features/usage/usage.queries"
import { byteSize } from "@/platform/config/settings"
import { asOperator } from "@/platform/context"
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

orgCommand
	.command("list")
	.description("list the organisations with their use of storage, the largest first")
	.option("--json", "print JSON")
	.action(({ json }: { json?: boolean }) =>
		withInstallation(async services => {
			const companies = await listCompanies(services)

			const lines = companies.map(({ name, administrators, members, usedBytes, quotaBytes }) =>
				[name, administrators.join(", "), members, usedBytes, quotaBytes ?? "none"].join("\t")
			)

			console.log(json ? JSON.stringify(companies) : ["name\tadministrators\tmembers\tusedBytes\tquotaBytes", ...lines].join("\n"))
		})
	)

orgCommand
	.command("set")
	.description("give an organisation a quota; past it, uploads stop")
	.addOption(adminEmailOption())
	.requiredOption("--quota <size>", 'bytes, a size such as 500GB, or "none"', typed =>
		typed === "none" ? typed : parsedBy(byteSize)(typed)
	)
	.action(({ adminEmail, quota }: { adminEmail: string; quota: number | "none" }) =>
		withInstallation(async services => {
			await setQuota(asOperator(services, await organisationRunBy(services, adminEmail)), quota === "none" ? null : quota)

			console.log(quota === "none" ? "It has no quota now." : `Its quota is ${quota} bytes.`)
		})
	)
