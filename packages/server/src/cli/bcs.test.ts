import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs"
import { request } from "node:http"
import { once } from "node:events"
import { join } from "node:path"
import { expect, test } from "vitest"
import { Client, PASSWORD } from "@/testing/client"
import { newInstallation, scratchFolder } from "@/testing/installation"

const failure = cause => ({ status: 1, stdout: expect.any(String), stderr: expect.stringMatching(cause) })

test("the server offers set-up once, logs no secret, finishes an upload as it stops, and takes its own key only", async () => {
	const bcs = await newInstallation()
	const server = await bcs.serve()

	await expect.poll(server.output).toMatch(/link#token=\w+/)

	const { admin } = await bcs.createCompany()
	const search = await admin.call("GET", "/vouchers?counterparty=Confidential")
	const headers = { ...admin.headers(), "content-type": "multipart/form-data; boundary=b", expect: "100-continue" }
	const upload = request(`${bcs.url}/folders/${admin.root}/files`, { method: "POST", headers })

	await once(upload, "continue")
	upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="late.txt"\r\n\r\nbegun')

	const stopping = server.stop("SIGINT")

	await expect.poll(server.output, { timeout: 10_000 }).toContain('"stopping"')

	const [response] = await once(upload.end(" and ended\r\n--b--\r\n"), "response")

	expect(response.resume().statusCode).toBe(201)
	expect(await stopping).toBe(0)
	expect(existsSync(join(bcs.dataDir, "postgres/postmaster.pid"))).toBe(false)

	const logLine = server
		.output()
		.split("\n")
		.find(line => line.includes(search.headers.get("x-request-id")))

	expect(JSON.parse(logLine)).toMatchObject({ route: "/vouchers", status: 200, userId: admin.id })

	for (const secret of [admin.token, admin.installId, PASSWORD, bcs.masterKey(), "Confidential"]) {
		expect(server.output()).not.toContain(secret)
	}

	const keyFile = join(bcs.dataDir, "master.key")
	const key = bcs.masterKey()

	expect(statSync(keyFile).mode & 0o077).toBe(0)

	rmSync(keyFile)

	expect(await bcs.run("serve")).toEqual(failure(/its master key is missing/))
	expect(existsSync(keyFile)).toBe(false)

	writeFileSync(keyFile, "0".repeat(64))

	expect(await bcs.run("serve")).toEqual(failure(/not the master key/))

	writeFileSync(keyFile, key)
	renameSync(join(bcs.dataDir, "objects"), join(bcs.dataDir, "unmounted"))

	expect(await bcs.run("serve")).toEqual(failure(/do not belong together/))

	renameSync(join(bcs.dataDir, "unmounted"), join(bcs.dataDir, "objects"))

	const again = await bcs.serve()

	expect(await admin.namesIn(admin.root)).toContain("late.txt")
	expect(again.output()).not.toContain("link#token")
}, 300_000)

test("beside a running server, the operator lets an administrator back in, reads support requests and finds damage", async () => {
	const bcs = await newInstallation()

	await bcs.serve()

	const { admin, orgId } = await bcs.createCompany()
	const newPhone = new Client(bcs.url, admin.email, null)
	const file = await admin.upload(admin.root, "決算書.txt")

	await admin.post("/support", { subject: "Help", message: "We moved office." })
	await admin.post("/ip-rules", { cidr: "127.0.0.1", label: "Office" })
	await admin.put("/ip-enforcement", { enforced: true })
	await newPhone.signIn()

	const [support, , , stranger] = await Promise.all([
		bcs.succeed("support", "list"),
		bcs.succeed("recover", "network", "--admin-email", admin.email.toUpperCase()),
		bcs.succeed("recover", "device", "--admin-email", admin.email),
		bcs.run("recover", "password", "--admin-email", "nobody@example.co.jp")
	])

	expect(support).toContain("We moved office.")
	expect(stranger).toEqual(failure(/^No active administrator has the address/))
	expect((await newPhone.get("/me")).organisation.ipEnforced).toBe(false)

	await bcs.succeed("org", "set", "--admin-email", admin.email, "--quota", "500GB")

	expect(JSON.parse(await bcs.succeed("org", "list", "--json"))).toMatchObject([
		{ id: orgId, members: 2, usedBytes: file.size, quotaBytes: 500 * 2 ** 30 }
	])

	const backup = scratchFolder()
	const [object] = readdirSync(join(bcs.dataDir, "objects", orgId), { recursive: true, withFileTypes: true }).filter(entry =>
		entry.isFile()
	)
	const path = join(object.parentPath, object.name)

	expect(await bcs.run("backup", backup)).toEqual(failure(/no copy of the master key is known[^]*bcs key confirm/))
	expect(existsSync(join(backup, "manifest.json"))).toBe(true)

	writeFileSync(path, readFileSync(path).subarray(0, -1))

	const elsewhere = await newInstallation({ MASTER_KEY: "0".repeat(64) })

	const [verified, overBackup, overData, withWrongKey] = await Promise.all([
		bcs.run("verify"),
		bcs.run("backup", backup),
		bcs.run("restore", backup),
		elsewhere.run("restore", backup)
	])

	expect(verified).toMatchObject({
		status: 1,
		stdout: expect.stringMatching(`DAMAGED "決算書.txt", version 1.*${file.currentVersion.id}`)
	})
	expect(overBackup).toEqual(failure(/is not empty/))
	expect(overData).toEqual(failure(/installation is not empty/))
	expect(withWrongKey).toEqual(failure(/not the master key that the backup/))
}, 300_000)
