import { randomBytes } from "node:crypto"
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"
import { expect, test } from "vitest"
import { newInstallation, scratchFolder } from "@/testing/installation"

const filesIn = folder =>
	readdirSync(folder, { recursive: true, withFileTypes: true })
		.filter(entry => entry.isFile())
		.map(entry => join(entry.parentPath, entry.name))

test("a backup shows nothing, links to an earlier one, stands alone, and lets nobody back in", async () => {
	const bcs = await newInstallation()
	const [first, second] = [scratchFolder(), scratchFolder()]

	await bcs.serve()

	const { admin, member } = await bcs.createCompany()
	const [oldBytes, newBytes] = [randomBytes(100_000), randomBytes(1000)]
	const kept = await admin.upload(admin.shared, "payroll.bin", oldBytes)
	const invitation = await admin.post("/members", { email: "late@example.co.jp" })
	const inGroups = bcs.masterKey().toUpperCase().replace(/.{8}/g, "$& \r\n")

	expect(await bcs.runWithInput("0".repeat(64), "key", "confirm")).toMatchObject({ status: 1, stderr: expect.stringMatching(/not this/) })
	expect(await bcs.runWithInput(inGroups, "key", "confirm")).toMatchObject({ status: 0 })

	await admin.upload(admin.shared, "mended.bin", newBytes)

	// One object is damaged during the first backup, and mended before the second.
	const flawed = filesIn(join(bcs.dataDir, "objects")).find(path => Math.abs(statSync(path).size - 1100) < 100)
	const sound = readFileSync(flawed)

	writeFileSync(flawed, Buffer.concat([sound.subarray(0, -1), Buffer.of(sound.at(-1) ^ 1)]))

	expect(await bcs.run("backup", first)).toMatchObject({ status: 1, stdout: expect.stringContaining('DAMAGED "mended.bin"') })

	writeFileSync(flawed, sound)

	const added = await admin.upload(admin.shared, "added.bin", newBytes)

	expect(await bcs.succeed("backup", second, "--link-from", first)).toContain("Versions read back: 2. Damaged: 0. Linked: 1.")
	expect(filesIn(second).filter(path => statSync(path).nlink === 2)).toHaveLength(1)

	for (const bytes of filesIn(second).map(path => readFileSync(path))) {
		expect(["payroll", "Sakura Trading", "argon2", admin.email].filter(secret => bytes.includes(secret))).toEqual([])
		expect(() => gunzipSync(bytes)).toThrow()
	}

	rmSync(first, { recursive: true })

	await admin.post(`/devices/${member.deviceId}/revoke`)

	const restored = await newInstallation({ MASTER_KEY: bcs.masterKey() })
	const [dump] = filesIn(join(second, "database"))
	const wholeDump = readFileSync(dump)

	writeFileSync(dump, wholeDump.subarray(0, -20))

	expect(await restored.run("restore", second)).toMatchObject({ status: 1, stderr: expect.stringMatching(/database in .* is damaged/) })

	writeFileSync(dump, wholeDump)

	expect(await restored.succeed("restore", second)).toMatch(/Damaged: 0[^]*every device waits for approval/)

	await restored.serve()

	const [adminThere, memberThere] = [admin.from(null, restored.url), member.from(null, restored.url)]

	expect(await adminThere.outcome("GET", "/me")).toBe("403 device_not_approved")
	expect(await memberThere.outcome("GET", "/me")).toBe("403 device_not_approved")
	expect(await adminThere.outcome("POST", "/auth/links/inspect", { token: invitation.invitationToken })).not.toBe("ok")

	await restored.succeed("recover", "device", "--admin-email", admin.email)

	expect(await adminThere.outcome("GET", "/me")).toBe("401 unauthenticated")

	await adminThere.signIn()

	expect((await adminThere.list("/devices?status=pending")).map(device => device.id)).toEqual([member.deviceId])
	expect((await adminThere.download(kept.currentVersion)).equals(oldBytes)).toBe(true)
	expect((await adminThere.download(added.currentVersion)).equals(newBytes)).toBe(true)
}, 300_000)
