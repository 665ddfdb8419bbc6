import { execFile } from "node:child_process"
import { randomBytes } from "node:crypto"
import { join } from "node:path"
import { promisify } from "node:util"
import { Client } from "../../packages/server/src/testing/client"

const BCS = join(import.meta.dirname, "../../dist/bcs.js")

export const serverUrl = () => process.env.E2E_URL as string

export const newEmail = () => `${randomBytes(6).toString("hex")}@example.co.jp`

/** Runs the operator's command beside the server, and gives what it printed. */
export async function bcs(...words: string[]) {
	const env = { PATH: process.env.PATH, DATA_DIR: process.env.E2E_DATA_DIR, PUBLIC_URL: serverUrl() }

	return (await promisify(execFile)(process.execPath, [BCS, ...words], { env })).stdout
}

/** An organisation whose first administrator has not yet accepted the invitation. */
export async function createOrganisation(language = "en") {
	const email = newEmail()
	const printed = await bcs("org", "create", "--name", "Sakura Trading", "--admin-email", email, "--language", language, "--json")

	return { email, ...(JSON.parse(printed) as { orgId: string; invitationToken: string; invitationUrl: string }) }
}

export async function createAdmin(language = "en", displayName = "Taro") {
	const { email, invitationToken } = await createOrganisation(language)

	return new Client(serverUrl(), email).join(invitationToken, displayName)
}
