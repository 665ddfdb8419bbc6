import { expect, test } from "vitest"
import { Client } from "@/testing/client"
import { DAY, leftOf, move, rename, rewind, startProject, treeOf, uploadVoucher } from "@/testing/restoration"

test("a member with edit rewinds one of their own devices, and nobody else's changes", async () => {
	const { admin, member, project, moment } = await startProject()
	const laptop = new Client(member.url, member.email)

	await admin.post(`/devices/${(await laptop.signIn()).deviceId}/approve`)

	const at = await moment()
	const path = `/folders/${project.id}/rewind/preview`

	await laptop.upload(project, "ransom.txt")
	await member.upload(project, "from the phone.txt")
	await admin.upload(project, "colleague.txt")

	for (const narrowing of [{}, { userId: admin.id }, { deviceId: admin.deviceId }]) {
		expect(await member.outcome("POST", path, { at, ...narrowing })).toBe("403 forbidden")
	}

	expect((await member.list(`/folders/${project.id}/activity`)).map(burst => burst.user.id)).toEqual([member.id, member.id])

	await rewind(member, project, at, { deviceId: laptop.deviceId })

	expect(await admin.namesIn(project)).toEqual(["colleague.txt", "from the phone.txt"])

	const byAdmin = await rewind(admin, project, at)

	expect(await member.outcome("GET", `/rewinds/${byAdmin.id}/lines`)).toBe("404 not_found")
	expect(await member.outcome("POST", `/rewinds/${byAdmin.id}/undo/preview`)).toBe("403 forbidden")
	expect(await member.outcome("POST", `/folders/${project.id}/rewind`, { planId: byAdmin.planId })).toBe("404 not_found")
})

test("it touches only what the caller may edit, and names nothing that they cannot view", async () => {
	const { admin, member, project, moment } = await startProject()
	const [secret, readOnly] = [await admin.createFolder("Secret", project), await admin.createFolder("Read only", project)]
	const draft = await admin.upload(secret, "Secret dismissal.txt")

	await admin.grant(project, member, "manage")
	await admin.grant(secret, member, "none")
	await admin.grant(readOnly, member, "view")

	const at = await moment()
	const added = await admin.createFolder("Added", project)

	await admin.grant(await admin.createFolder("Secret corner", added), member, "none")
	await admin.upload(secret, "Secret plan.txt")
	await admin.upload(readOnly, "rules.txt")
	await rename(admin, draft, "notice.txt")
	await move(admin, draft, project)

	const before = await treeOf(admin, project)
	const activity = await member.list(`/folders/${project.id}/activity`)
	const done = await rewind(member, project, at)

	expect(leftOf(done)).toEqual({ Added: "no_right", "rules.txt": "no_right", "notice.txt": "no_right" })
	expect(JSON.stringify([done, activity])).not.toContain("Secret")
	expect(await treeOf(admin, project)).toEqual(before)
})

test("it changes no grant, and only a manager of the item moves it back to where more people see it", async () => {
	const { admin, member, project, moment } = await startProject()
	const editor = await admin.addMember("Jiro")
	const personnel = await admin.createFolder("人事", project)
	const file = await admin.upload(project, "pay.txt", "old")
	const at = await moment()

	await admin.grant(personnel, editor, "edit")
	await move(editor, file, personnel)
	await rename(editor, await editor.upload(personnel, "pay.txt", "new"), "pay.locked")

	expect(leftOf(await rewind(editor, project, at, { userId: editor.id }))).toEqual({ "pay.locked": "wider_audience" })
	expect(await treeOf(admin, personnel)).toEqual({ "pay.txt": "old" })
	expect(await member.namesIn(project)).toEqual([])

	const done = await rewind(admin, project, at, { userId: editor.id })

	expect(done).toMatchObject({ changes: [{ id: file.id, toFolder: { id: project.id }, widens: true }], left: [] })
	expect(await treeOf(member, project)).toEqual({ "pay.txt": "old" })
})

test("it never trashes a voucher, and records a voucher's return", async () => {
	const { admin, project, moment } = await startProject()
	const archive = await admin.createFolder("Archive", project)
	const [replaced, deleted] = [await uploadVoucher(admin, project, "replaced.pdf"), await uploadVoucher(admin, archive, "deleted.pdf")]
	const at = await moment()

	await admin.upload(project, "replaced.pdf", "%PDF-1.4 sharper", { reason: "Rescanned" })
	await rename(admin, replaced, "renamed.pdf")
	await admin.delete(archive)
	await uploadVoucher(admin, await admin.createFolder("Added", project), "added.pdf")

	expect(leftOf(await rewind(admin, project, at))).toEqual({ Added: "voucher", "added.pdf": "voucher" })

	const tree = await treeOf(admin, project)
	const edits = await admin.list(`/vouchers/${deleted.voucherId}/edits`)

	expect(Object.keys(tree)).toEqual(["Added/", "Added/added.pdf", "Archive/", "Archive/deleted.pdf", "replaced.pdf"])
	expect(tree["replaced.pdf"]).toBe("%PDF-1.4\n% replaced.pdf\n")
	expect(edits.filter(edit => edit.field === "deleted" && edit.newValue === "false")).toHaveLength(1)
})

test("it lists what was purged, also from a folder that a voucher kept in the trash", async () => {
	const { admin, project, moment, wait, purge } = await startProject()
	const archive = await admin.createFolder("Archive", project)
	const alone = await admin.upload(project, "alone.txt")

	await admin.upload(archive, "inside.txt")
	await uploadVoucher(admin, archive, "receipt.pdf")

	const at = await moment()

	await admin.delete(alone)
	await admin.delete(archive)
	await wait(31 * DAY)
	await purge()

	const done = await rewind(admin, project, at)

	expect(leftOf(done)).toEqual({ "alone.txt": "purged", "inside.txt": "purged" })
	expect(done.counts).toMatchObject({ restored: 1, left: 0, purged: 2 })
})
