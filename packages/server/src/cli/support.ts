import { Command } from "commander"
import { z } from "zod"
import { listSupportRequests, type ListedSupportRequest } from "@/features/support/supportRequests"
import { withInstallation } from "./installation"
import { parsedBy } from "./options"

export const supportCommand = new Command("support").description("read what members sent through the support form")

function asText({ createdAt, organisation, displayName, email, subject, message }: ListedSupportRequest): string {
	const text = `${createdAt}  ${organisation}  ${displayName} <${email}>\n${subject}\n${message.replace(/^/gm, "    ")}\n`

	// A member's text must not reach the terminal as escape sequences.
	return text.replace(/[^\P{Cc}\n\t]/gu, "")
}

supportCommand
	.command("list")
	.description("print the requests, newest first")
	.option("--limit <count>", "how many", parsedBy(z.coerce.number().int().positive()), 50)
	.option("--json", "print JSON")
	.action(({ limit, json }: { limit: number; json?: boolean }) =>
		withInstallation(async services => {
			const requests = await listSupportRequests(services, limit)

			console.log(json ? JSON.stringify(requests) : requests.map(asText).join("\n") || "There are no support requests.")
		})
	)
