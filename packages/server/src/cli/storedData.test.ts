import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, test } from "vitest"
import { migrationDigests } from "@/features/backup/backUp"
import { Client } from "@/testing/client"
import { newInstallation } from "@/testing/installation"

const STORED = join(import.meta.dirname, "../../storedData")

describe.each(readdirSync(STORED))("what release %s stored", release => {
	const read = name => readFileSync(join(STORED, release, name), "utf8")

	test("was made by migrations that have not been edited since", () => {
		const released = JSON.parse(read("backup/manifest.json")).migrations
		const edited = Object.keys(released).filter(name => migrationDigests()[name] !== released[name])

		expect(edited, "Installations never run a released migration again. Undo the edit and add a new migration").toEqual([])
	})

	test("opens through today's migrations, with every file, history and right as it was", async () => {
		const expected = JSON.parse(read("expected.json"))
		const installation = await newInstallation({ MASTER_KEY: read("test.key") })

		await installation.succeed("restore", join(STORED, release, "backup"), "--moved")
		await installation.serve()

		async function signIn(body) {
			const client = new Client(installation.url, body.email, null)

			return Object.assign(client, { token: (await client.post("/auth/sign-in", body)).token })
		}

		const [admin, member] = [await signIn(expected.signInAsAdmin), await signIn(expected.signInAsMember)]

		expect(await member.namesIn((await member.get("/me")).rootFolderId)).toEqual(expected.memberSees)
		expect((await admin.list("/audit")).slice(-expected.audit.length)).toMatchObject(expected.audit)

		for (const [path, items] of Object.entries(expected.lists)) {
			// These two move with the clock.
			expect(await admin.list(path), path).toMatchObject(items.map(({ keepPaper, lastAdmittedAt, ...item }) => item))

			for (const version of path.endsWith("/versions") ? items : []) {
				const bytes = await admin.download(version)

				expect(createHash("sha256").update(bytes).digest("hex")).toBe(version.sha256)
			}
		}
	}, 300_000)
})
