import { randomUUID } from "node:crypto"
import type { Language } from "@bcs/shared/api/accounts"
import { writeGrants } from "@/core/access/writeGrants"
import { changeTree } from "@/core/tree/changeTree"
import { insertItem } from "@/core/tree/insertItem"
import { issueLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import { writeInvitation } from "@/features/members/inviteMember"
import { newOrganisationKey } from "@/platform/blobs/keys"
import { asOperator } from "@/platform/context"
import { queueMail } from "@/platform/mail/sendMail"
import type { Services } from "@/platform/services"
import { voucherGrants } from "./voucherGrants"

export type NewOrganisation = { name: string; adminEmail: string; language?: Language }
export type CreatedOrganisation = { orgId: string; invitationToken: string; invitationUrl: string }

/** An organisation with its built-in groups and folders. Nobody is in it yet. */
export async function insertOrganisation(services: Services, name: string, language: Language): Promise<string> {
	const orgId = randomUUID()
	const words = WORDING[language]

	const ids = {
		rootFolderId: randomUUID(),
		sharedFolderId: randomUUID(),
		vouchersFolderId: randomUUID(),
		cardsFolderId: randomUUID(),
		everyoneGroupId: randomUUID(),
		accountingGroupId: randomUUID(),
		voucherReadersGroupId: randomUUID()
	}

	await changeTree(asOperator(services, orgId), "exclusive", async change => {
		const wrappedKey = newOrganisationKey(services.config.masterKey, orgId)

		await change.db
			.insertInto("organisations")
			.values({ id: orgId, name, language, wrappedKey, createdAt: change.now(), ...ids })
			.execute()

		for (const [builtIn, id] of [
			["everyone", ids.everyoneGroupId],
			["accounting", ids.accountingGroupId],
			["voucher_readers", ids.voucherReadersGroupId]
		] as const) {
			await change.db.insertInto("groups").values({ id, orgId, name: words[builtIn], builtIn }).execute()
		}

		for (const builtIn of ["root", "cards", "shared", "vouchers"] as const) {
			const parentId = builtIn === "root" || builtIn === "cards" ? null : ids.rootFolderId

			await insertItem(change, { id: ids[`${builtIn}FolderId`], kind: "folder", parentId, name: words[builtIn], builtIn })
		}

		await writeGrants(change, ids.sharedFolderId, [{ principalType: "group", principalId: ids.everyoneGroupId, level: "edit" }])
		await writeGrants(change, ids.cardsFolderId, [{ principalType: "group", principalId: ids.everyoneGroupId, level: "view" }])
		await writeGrants(change, ids.vouchersFolderId, voucherGrants(ids))
	})

	return orgId
}

/** The operator's way to start a company: its first administrator gets an invitation. */
export function createOrganisation(
	services: Services,
	{ name, adminEmail, language = "ja" }: NewOrganisation
): Promise<CreatedOrganisation> {
	return services.db.transaction().execute(async db => {
		const orgId = await insertOrganisation({ ...services, db }, name, language)
		const change = asOperator({ ...services, db }, orgId)
		const { link, mail } = await writeInvitation(change, { email: adminEmail, role: "admin", groupIds: [] })

		await queueMail(change, mail)

		return { orgId, invitationToken: link.token, invitationUrl: link.url }
	})
}

export async function hasOrganisation({ db }: Services): Promise<boolean> {
	return (await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst()) !== undefined
}

/** A fresh link that creates the first organisation, or null once there is one. */
export async function issueSetupLink(services: Services): Promise<string | null> {
	return (await hasOrganisation(services)) ? null : (await issueLink(services, "setup")).url
}
