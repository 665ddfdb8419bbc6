import { strFromU8, unzipSync } from "fflate"
import { describe, expect, test } from "vitest"
import { backends, fileForm, refused } from "@/testing/backends"
import { cardLines, pictureOf } from "@/testing/documents"

// What the app relies on about files, vouchers and cards, asked of the server and of its fake alike.

describe.each(backends)("$name", ({ company }) => {
	test("names, moves, finds, previews and shares files", async () => {
		const { admin, jiro, home, folder, upload, grantJiro } = await company()
		const file = await upload("ガイド.txt", "本文")

		await refused(admin.updateFile({ id: file.id, body: { name: "a/b" } }), "invalid", { fields: { name: "name_slash" } })
		await refused(admin.createFolder({ body: { parentId: home.sharedFolderId, name: folder.name } }), "name_taken")
		await refused(admin.updateFolder({ id: folder.id, body: { parentId: folder.id } }), "move_into_itself")
		await refused(admin.previewPage({ id: file.currentVersionId }), "no_preview")

		expect((await jiro.search({ query: { q: "がいど" } })).items).toMatchObject([{ id: file.id }])
		expect(await jiro.previewText({ id: file.currentVersionId })).toEqual({ text: "本文", truncated: false })

		const share = await admin.shareFile({ body: { fileId: file.id, userId: jiro.userId, note: "Read" } })

		expect(share.recipientHasAccess).toBe(true)
		expect((await jiro.listShares()).items).toMatchObject([{ note: "Read", file: { id: file.id } }])

		await grantJiro("none")

		expect((await jiro.search({ query: { q: "がいど" } })).items).toEqual([])
		expect((await jiro.listShares()).items).toMatchObject([{ accessible: false }])

		await jiro.dismissShare(share)

		expect((await jiro.listShares()).items).toEqual([])
	})

	test("restores a file out of a deleted folder to the root, where it keeps its rights", async () => {
		const { admin, home, folder, upload } = await company()
		const { id, currentVersionId } = await upload("plan.txt")

		await admin.deleteFolder(folder)
		await refused(admin.downloadVersion({ id: currentVersionId }), "not_found")

		const { purgedFiles, ...listed } = await admin.getTrashedFolder(folder)

		expect((await admin.listTrash()).items).toEqual([listed])
		expect(purgedFiles).toEqual({ count: 0, names: [] })
		expect((await admin.listDeleters()).items).toMatchObject([{ displayName: "Taro" }])
		expect((await admin.listInsideTrashed(folder)).items).toMatchObject([{ id }])
		expect(await admin.getTrashedFile({ id })).toMatchObject({ folderGone: true, foldersToRestore: [{ id: folder.id }] })
		expect((await admin.restoreItems({ body: { items: [{ kind: "file", id }] } })).items).toMatchObject([{ movedToRoot: true }])
		expect(await admin.getFile({ id })).toMatchObject({ folderId: home.rootFolderId, keepsOldRights: true })
	})

	test("rewinds one device's burst, and undoes the rewind", async () => {
		const { admin, jiro, folder, upload } = await company()
		const file = await upload("plan.txt", "good")
		const contents = async () => (await admin.listChildren(folder)).items.map(({ name, size }) => `${name} ${size}`)

		await upload("plan.txt", "scrambled", jiro)
		await jiro.updateFile({ id: file.id, body: { name: "plan.locked" } })
		await upload("ransom.txt", "pay", jiro)

		const [burst] = (await admin.listActivity(folder)).items
		const plan = await admin.previewRewind({ id: folder.id, body: { at: burst.justBefore, deviceId: jiro.deviceId } })

		expect(burst).toMatchObject({ user: { displayName: "Jiro" }, itemCount: 2, counts: { added: 1, overwritten: 1, renamed: 1 } })
		expect(plan.counts).toMatchObject({ contents: 1, names: 1, trashed: 1, left: 0 })

		const rewind = await admin.applyRewind({ id: folder.id, body: { planId: plan.planId } })

		expect(await contents()).toEqual(["plan.txt 4"])

		await admin.applyRewind({ id: folder.id, body: { planId: (await admin.previewUndo(rewind)).planId } })

		expect(await contents()).toEqual(["plan.locked 9", "ransom.txt 3"])
	})

	test("files a voucher once, asks why it is replaced, exports it, and keeps it after deletion", async () => {
		const { admin, jiro, upload } = await company()
		const send = () => jiro.uploadVoucher({ body: fileForm("receipt.txt", "paid"), headers: { "Idempotency-Key": "one" } })
		const { id, fileId } = await send()

		expect((await send()).id).toBe(id)
		expect(Object.values(unzipSync((await jiro.exportVouchers()).bytes)).map(bytes => strFromU8(bytes))).toContain("paid")

		await refused(jiro.uploadVersion({ id: fileId, body: fileForm("b.txt") }), "invalid", { fields: { reason: "reason_required" } })
		await refused(jiro.fileAsVoucher({ id: fileId }), "already_voucher")
		await jiro.deleteVoucher({ id })

		const other = await admin.fileAsVoucher(await upload("invoice.txt"))

		expect(await admin.readVoucherAgain(other)).toMatchObject({ ocrStatus: "queued", source: "electronic" })
		expect((await admin.listVouchers()).items).toMatchObject([{ id: other.id }])
		expect((await admin.listVouchers({ query: { deleted: "only" } })).items).toMatchObject([{ id }])
	})

	test("edits, finds, unlinks, deletes and restores a card", async () => {
		const { admin, jiro, upload } = await company()
		const { id } = await admin.createCard({ body: { personName: "ヤマダ" } })
		const link = await admin.linkFile({ id, body: { fileId: (await upload("a.txt")).id } })

		await jiro.updateCard({ id, body: { company: "㈱さくら" } })
		await admin.unlinkFile({ id, params: { linkId: link.id } })
		await refused(jiro.deleteCard({ id }), "forbidden")
		await admin.deleteCard({ id })
		await refused(jiro.getCard({ id }), "not_found")
		await admin.restoreItems({ body: { items: [await admin.getTrashedCard({ id })] } })

		expect((await jiro.listCards({ query: { q: "株式会社サクラ" } })).items).toMatchObject([{ id, personName: "ヤマダ" }])
		expect((await jiro.listCardLinks({ id })).items).toEqual([])
	})

	test("keeps a card's photo, shows it to everyone, and lists it under no folder", async () => {
		const { admin, jiro } = await company()
		const card = await admin.photographCard({ body: fileForm("meishi.jpg", pictureOf(cardLines()), "image/jpeg") })

		expect((await jiro.previewPage({ id: card.imageVersionId })).headers["content-type"]).toMatch(/^image\//)
		expect((await admin.search({ query: { q: "meishi" } })).items).toEqual([])

		await refused(admin.readCardAgain(card), "wrong_state")
	})
})
