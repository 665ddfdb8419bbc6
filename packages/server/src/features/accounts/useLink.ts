import type { AcceptInvitationBody, ResetPasswordBody, SetupBody } from "@bcs/shared/api/accounts"
import { ApiError } from "@bcs/shared/errors"
import { writeGrants } from "@/core/access/writeGrants"
import { recordAudit } from "@/core/audit/recordAudit"
import { endSessions } from "@/core/gate/sessions"
import { organisationOf } from "@/core/organisation"
import { changeTree } from "@/core/tree/changeTree"
import { insertBeside } from "@/core/tree/insertItem"
import { inspectLink, spendLink } from "@/features/links/links"
import { WORDING } from "@/features/links/wording"
import { inTransaction } from "@/platform/context"
import { violates } from "@/platform/database/connect"
import { hashPassword } from "@/platform/hashPassword"
import type { Services } from "@/platform/services"
import { hasOrganisation, insertOrganisation } from "./createOrganisation"
import { voucherGrants } from "./voucherGrants"

type Account = { email: string }
type Newcomer = { userId: string | null; displayName: string; passwordHash: string; ip: string | null }

/** An invalid link is refused before the costly password hash, which in turn runs before the transaction opens. */
async function withPassword(
	services: Services,
	body: ResetPasswordBody,
	work: (change: Services, passwordHash: string) => Promise<Account>
): Promise<Account> {
	await inspectLink(services, body.token)

	const passwordHash = await hashPassword(body.password)

	try {
		return await inTransaction(services, change => work(change, passwordHash))
	} catch (error) {
		throw violates(error, "users_account_email") ? new ApiError("email_taken") : error
	}
}

async function activate(transaction: Services, { userId, displayName, passwordHash, ip }: Newcomer): Promise<Account> {
	const { id, orgId, email } = await transaction.db
		.updateTable("users")
		.set({ displayName, passwordHash, status: "active" })
		.where("id", "=", userId)
		.where("status", "=", "invited")
		.returning(["id", "orgId", "email"])
		.executeTakeFirstOrThrow(() => new ApiError("link_expired"))

	await changeTree({ ...transaction, caller: { orgId, userId: id, deviceId: null, ip } }, "shared", async change => {
		const organisation = await organisationOf(change)
		const name = WORDING[organisation.language].vouchersOf(displayName.replaceAll("/", "／"))
		const folder = await insertBeside(change, {
			kind: "folder",
			parentId: organisation.vouchersFolderId,
			name,
			builtIn: "member_vouchers"
		})

		await writeGrants(change, folder.id, [{ principalType: "user", principalId: id, level: "edit" }, ...voucherGrants(organisation)])
		await change.db.updateTable("users").set({ voucherFolderId: folder.id }).where("id", "=", id).execute()
		await change.db
			.insertInto("groupMembers")
			.values({ orgId, groupId: organisation.everyoneGroupId, userId: id })
			.onConflict(conflict => conflict.doNothing())
			.execute()
		await recordAudit(change, "member_join", { type: "user", id }, { name: displayName, email })
	})

	return { email }
}

export function acceptInvitation(services: Services, body: AcceptInvitationBody, ip: string | null): Promise<Account> {
	return withPassword(services, body, async (change, passwordHash) =>
		activate(change, { userId: await spendLink(change, "invitation", body.token), displayName: body.displayName, passwordHash, ip })
	)
}

export function setUpFirstOrganisation(services: Services, body: SetupBody, ip: string | null): Promise<Account> {
	return withPassword(services, body, async (change, passwordHash) => {
		await spendLink(change, "setup", body.token)

		if (await hasOrganisation(change)) {
			throw new ApiError("link_expired")
		}

		const { email, displayName } = body
		const orgId = await insertOrganisation(change, body.organisationName, body.language)

		const admin = await change.db
			.insertInto("users")
			.values({ orgId, email, displayName, role: "admin", status: "invited", createdAt: change.now() })
			.returning("id")
			.executeTakeFirstOrThrow()

		return activate(change, { userId: admin.id, displayName, passwordHash, ip })
	})
}

/** Ends every session of the member, and approves no device. */
export function resetPassword(services: Services, body: ResetPasswordBody, ip: string | null): Promise<Account> {
	return withPassword(services, body, async (change, passwordHash) => {
		const { id, orgId, email } = await change.db
			.updateTable("users")
			.set({ passwordHash, passwordEnded: false })
			.where("id", "=", await spendLink(change, "reset", body.token))
			.returning(["id", "orgId", "email"])
			.executeTakeFirstOrThrow()

		await endSessions(change.db, { userId: id })
		await recordAudit(
			{ ...change, caller: { orgId, userId: id, deviceId: null, ip } },
			"password_change",
			{ type: "user", id },
			{ name: email }
		)

		return { email }
	})
}
