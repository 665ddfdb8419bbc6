import type { startCompany } from "./server"
import { beginUpload } from "./tus"
import { sendVoucher } from "./vouchers"

/** Gives a company one of everything, so that another company can try the ids. */
export async function seedFixtures({ server, orgId, admin, member }: Awaited<ReturnType<typeof startCompany>>) {
	const folder = await admin.createFolder("Theirs", admin.shared)
	const file = await admin.upload(folder, "theirs.txt")

	await admin.grant(folder, member, "edit")

	const at = new Date(Date.now() + 60_000).toISOString()
	const { planId } = await admin.post(`/folders/${folder.id}/rewind/preview`, { at })
	const trashed = await admin.createFolder("Trashed", folder)
	const trashedFile = await admin.upload(trashed, "trashed.txt")
	const card = await admin.post("/cards", { personName: "Theirs" })
	const trashedCard = await admin.post("/cards", { personName: "Trashed" })

	await admin.delete(trashed)
	await admin.send("DELETE", `/cards/${trashedCard.id}`)

	const alert = await server.services.db
		.insertInto("alerts")
		.values({
			orgId,
			deviceId: member.deviceId,
			kind: "mass_change",
			fileCount: 100,
			startedAt: at,
			lastAt: at,
			raisedAt: at,
			holds: false
		})
		.returning("id")
		.executeTakeFirstOrThrow()

	await admin.post("/ip-rules", { cidr: admin.ip })
	await admin.put("/ip-enforcement", { enforced: true })
	await member.from("198.51.100.200").post("/auth/request-network")

	// By the path segment that comes before the id.
	const ids: Record<string, string> = {
		alerts: alert.id,
		archives: (await admin.post("/archives", { items: [{ kind: "file", id: file.id }] })).id,
		uploads: (await beginUpload(admin, 1, { fileId: file.id })).replace("/uploads/", ""),
		folders: folder.id,
		files: file.id,
		vouchers: (await sendVoucher(admin, { folderId: folder.id })).id,
		versions: file.currentVersion.id,
		folder: trashed.id,
		file: trashedFile.id,
		card: trashedCard.id,
		cards: card.id,
		links: (await admin.post(`/cards/${card.id}/links`, { fileId: file.id })).id,
		rewinds: (await admin.post(`/folders/${folder.id}/rewind`, { planId })).id,
		grants: member.id,
		members: member.id,
		devices: member.deviceId,
		"ip-rules": (await admin.post("/ip-rules", { cidr: "192.0.2.0/24", label: "Theirs" })).id,
		"ip-refusals": (await admin.list("/ip-refusals"))[0].id,
		groups: (await admin.post("/groups", { name: "Theirs" })).id,
		shares: (await admin.post("/shares", { fileId: file.id, userId: member.id })).id
	}

	return {
		ids: Object.values(ids),
		idIn(collection: string) {
			if (!ids[collection]) {
				throw new Error(`Add one of "${collection}" to seedFixtures(), so that its routes are tried from another organisation.`)
			}

			return ids[collection]
		},
		/** Valid for every route, so that what refuses is the access check and not the schema. */
		anyBody: {
			revision: 1,
			entries: [],
			planId,
			at,
			name: "Ours",
			principalType: "user",
			principalId: member.id,
			level: "view",
			fileId: file.id,
			reason: "Test"
		}
	}
}
