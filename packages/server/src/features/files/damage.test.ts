import { readdirSync, rmSync, truncateSync } from "node:fs"
import { join } from "node:path"
import { expect, test, vi } from "vitest"
import { startCompany } from "@/testing/server"

test.each([
	["missing", path => rmSync(path)],
	["cut short", path => truncateSync(path, 70)]
])("a file whose stored bytes are %s is called damaged, and logged as an error", async (_how, damage) => {
	const { server, orgId, admin } = await startCompany()
	const file = await admin.upload(admin.shared, "notes.txt", "some notes", { type: "text/plain" })
	const stored = readdirSync(join(server.services.config.dataDir, "objects", orgId), { recursive: true, withFileTypes: true })
	const logged = vi.fn()

	server.app.log.child = () => Object.assign(Object.create(server.app.log), { error: logged })
	stored.filter(entry => entry.isFile()).forEach(entry => damage(join(entry.parentPath, entry.name)))

	for (const route of ["content", "text"]) {
		expect(await admin.outcome("GET", `/versions/${file.currentVersion.id}/${route}`)).toBe("500 damaged")
	}

	expect(logged).toHaveBeenCalledTimes(2)
})
