import { execFileSync } from "node:child_process"
import { existsSync, mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { startBuiltServer } from "@/testing/builtServer"
import { ADMIN_EMAIL, COMPANY, fillSampleCompany } from "./demo/sampleCompany"

const root = join(import.meta.dirname, "..")
const commit = execFileSync("git", ["rev-parse", "--short=7", "HEAD"], { encoding: "utf8" }).trim()
const folder = join(root, "packages/server/storedData", commit)
const masterKey = "7e57".repeat(16)

if (existsSync(folder)) {
	console.error(`${folder} exists. A release's data is never made again.`)
	process.exit(1)
}

const server = await startBuiltServer({ MASTER_KEY: masterKey, PROCESSES: "1" })

try {
	const created = JSON.parse(await server.succeed("org", "create", "--name", COMPANY, "--admin-email", ADMIN_EMAIL, "--json"))
	const { admin, member } = await fillSampleCompany(server.url, created.invitationToken)

	// Longer than one encrypted chunk.
	await admin.upload(admin.root, "lines.txt", "0123456789\n".repeat(7000))
	await admin.post("/ip-rules", { cidr: "127.0.0.1", label: "This machine" })
	await admin.put("/ip-enforcement", { enforced: true })

	while ([...(await admin.list("/vouchers")), ...(await admin.list("/cards"))].some(({ ocrStatus }) => ocrStatus === "queued")) {
		await sleep(200)
	}

	const vouchers = await admin.list("/vouchers")
	const paths = ["/vouchers", "/cards", "/members", "/ip-rules", ...vouchers.map(({ id }) => `/vouchers/${id}/edits`)]

	for (const pending = [{ kind: "folder", id: admin.root }]; pending.length > 0;) {
		const item = pending.pop()
		const path = item?.kind === "folder" ? `/folders/${item.id}/children` : `/files/${item?.id}/versions`

		paths.push(path)
		pending.push(...(item?.kind === "folder" ? await admin.list(path) : []))
	}

	const lists = Object.fromEntries(await Promise.all(paths.map(async path => [path, await admin.list(path)])))
	const [signInAsAdmin, signInAsMember] = [admin.signInBody(), member.signInBody()]
	const facts = { signInAsAdmin, signInAsMember, memberSees: await member.namesIn(member.root), audit: await admin.list("/audit"), lists }

	mkdirSync(folder, { recursive: true })

	await server.succeed("backup", join(folder, "backup"))

	writeFileSync(join(folder, "test.key"), `${masterKey}\n`)
	writeFileSync(join(folder, "expected.json"), `${JSON.stringify(facts, null, "\t")}\n`)
	console.log(`Wrote ${folder}`)
} finally {
	await server.stop()
}
