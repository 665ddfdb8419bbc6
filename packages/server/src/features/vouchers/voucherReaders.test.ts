import { routes } from "@bcs/shared/api/routes"
import { writeMetadata } from "@bcs/shared/api/tus"
import { unzipSync } from "fflate"
import { expect, test } from "vitest"
import { batchForm } from "@/testing/batches"
import { multipart } from "@/testing/client"
import { seedFixtures } from "@/testing/seedFixtures"
import { startCompany } from "@/testing/server"
import { TUS } from "@/testing/tus"
import { fileVoucher, idsFound, sendVoucher } from "@/testing/vouchers"

async function companyWithReader() {
	const company = await startCompany()
	const reader = await company.admin.addMember("Tax accountant")

	await company.admin.patch(`/groups/${reader.me.voucherReadersGroupId}`, { memberIds: [reader.id] })

	return { ...company, reader }
}

test("a voucher reader views, searches and exports the vouchers of every member, also of one who joins later", async () => {
	const { admin, member, reader } = await companyWithReader()
	const vouchers = [await fileVoucher(member, { counterparty: "さくら" }), await sendVoucher(await admin.addMember("Newcomer"))]

	await sendVoucher(admin, { folderId: (await admin.createFolder("Board")).id })

	expect(await idsFound(reader)).toEqual([vouchers[1].id, vouchers[0].id])
	expect(await reader.list("/vouchers?counterparty=サクラ")).toMatchObject([{ id: vouchers[0].id, level: "view" }])
	expect(
		Object.keys(unzipSync((await reader.call("GET", "/vouchers/export.zip")).bytes)).filter(name => name.startsWith("files/"))
	).toHaveLength(2)
	expect(await admin.outcome("DELETE", `/groups/${reader.me.voucherReadersGroupId}`)).toMatch(/built_in/)
})

test("no route lets a voucher reader change anything in a member's voucher folder", async () => {
	const company = await companyWithReader()
	const { server, admin, member, reader } = company
	const usual = await seedFixtures(company)

	await admin.put("/ip-enforcement", { enforced: false })

	const since = new Date().toISOString()
	const folder = await member.createFolder("October", member.me.voucherFolderId)
	const voucher = await fileVoucher(member, { amountYen: 5500 }, { folderId: folder.id })
	const plain = await member.upload(folder, "notes.txt")
	const [trashedFolder, trashedFile] = [await member.createFolder("Old", folder), await member.upload(folder, "old.txt")]
	const own = await reader.upload(reader.me.voucherFolderId, "own.txt")

	await member.delete(trashedFolder)
	await member.delete(trashedFile)

	const { planId } = await admin.post(`/folders/${folder.id}/rewind/preview`, { at: since })

	// These name the item in their body or headers.
	const naming = {
		createFolder: { body: { parentId: folder.id, name: "New" } },
		checkVouchers: { body: { ids: [voucher.id], checked: true } },
		restoreItems: { body: { items: [trashedFolder, trashedFile].map(({ kind, id }) => ({ kind, id })) } },
		uploadVoucher: { body: multipart({ folderId: folder.id }, { content: "scan", type: "image/jpeg" }) },
		createUpload: { headers: { ...TUS, "upload-length": "0", "upload-metadata": writeMetadata({ fileId: plain.id }) } }
	}

	async function stored() {
		const tables = ["items", "folders", "folder_grants", "file_versions", "vouchers", "voucher_edits", "changes"]

		return Promise.all(tables.map(async table => (await server.services.pool.query(`select t::text from ${table} t order by 1`)).rows))
	}

	const before = await stored()
	const changing = Object.entries(routes).filter(([, { method, scope }]) => !/GET|HEAD/.test(method) && /member|admin/.test(scope))
	const forbidden = new Set()

	for (const [folders, files] of [
		[folder.id, voucher.fileId],
		[member.me.voucherFolderId, plain.id]
	]) {
		const ids = { folders, files, vouchers: voucher.id, versions: voucher.currentVersionId, rewinds: planId, file: trashedFile.id }

		// A card is the whole company's, and a member may add one whatever their groups.
		for (const [name, route] of changing.filter(([, { path }]) => !path.includes("card"))) {
			const path = route.path
				.replace(":kind", "file")
				.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind] ?? usual.idIn(kind)}`)
			const upload = name === "uploadBatch" ? batchForm([{ path: "new" }]) : multipart({ reason: "Test" }, { content: "text" })
			const json = route.body && { ...usual.anyBody, planId, at: since, revision: voucher.revision, fileId: files, memo: "Mine" }
			const { body = route.multipart ? upload : json, headers = route.tus ? TUS : {} } = naming[name] ?? {}

			if ((await reader.call(route.method, path, body, headers)).status === 403) {
				forbidden.add(name)
			}
		}
	}

	expect(await reader.outcome("PATCH", `/files/${own.id}`, { folderId: folder.id })).toBe("403 forbidden")
	expect(await reader.outcome("PATCH", `/files/${voucher.fileId}`, { folderId: reader.me.voucherFolderId })).toBe("403 forbidden")
	expect(await stored()).toEqual(before)
	// So the walk reached the access checks, and did not just fail the schemas.
	expect([...forbidden]).toEqual(
		expect.arrayContaining([
			"saveVoucher",
			"deleteVoucher",
			"readVoucherAgain",
			"fileAsVoucher",
			"checkVouchers",
			"uploadVoucher",
			"createFolder",
			"createUpload",
			"uploadBatch"
		])
	)
})

test("a voucher that only the readers would see has left Accounting's sight", async () => {
	const { admin, member, reader } = await companyWithReader()
	const folder = await admin.createFolder("For the tax accountant")
	const voucher = await sendVoucher(member)

	await admin.grant(folder, member, "edit")
	await admin.put(`/folders/${folder.id}/grants`, { principalType: "group", principalId: reader.me.voucherReadersGroupId, level: "view" })

	expect(await member.outcome("PATCH", `/files/${voucher.fileId}`, { folderId: folder.id })).toBe("403 forbidden")
})
