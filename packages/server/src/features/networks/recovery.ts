import { randomInt } from "node:crypto"
import type { Language } from "@bcs/shared/api/accounts"
import { recoveryCode, type Enforcement, type IpRule, type RecoverNetworkBody, type RecoveryCodes } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { addHours } from "date-fns"
import { recordAudit } from "@/core/audit/recordAudit"
import { recordRefusal } from "@/core/audit/recordRefusal"
import { ipBlocked } from "@/core/gate/admission"
import { lockAccess } from "@/core/gate/changeAccess"
import { recentSince } from "@/core/gate/memberAddresses"
import { mailAdministrators } from "@/core/mailAdministrators"
import { organisationOf } from "@/core/organisation"
import { passwordMatches } from "@/features/accounts/passwords"
import { throttled } from "@/features/accounts/throttle"
import { approvedDeviceOf } from "@/features/devices/approvedDeviceOf"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import { hashSecret } from "@/platform/secrets"
import type { Services } from "@/platform/services"
import { insertRules } from "./writeRules"

const CODES_ISSUED = 8
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

const WORDING: Record<Language, { label: string; subject: string; text: (who: string, ip: string) => string }> = {
	ja: {
		label: "復旧コードによる一時許可",
		subject: "IP制限の復旧コードが使用されました",
		text: (who, ip) =>
			`${who}さんが復旧コードを使用し、${ip} からのアクセスが1時間許可されました。\nご本人に心当たりがない場合は、管理画面でこのメンバーの端末の承認を取り消してください。\n`
	},
	en: {
		label: "Recovery code",
		subject: "A network recovery code was used",
		text: (who, ip) =>
			`${who} used a recovery code, and may get in from ${ip} for one hour.\nIf it was not them, revoke their device under Admin.\n`
	}
}

type Recovering = Context<{ orgId: string; userId: string; deviceId: string | null; ip: string }>

/** 80 random bits, in four groups. */
function newCode(): string {
	return Array.from({ length: 4 }, () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("")).join("-")
}

/** Only hashes are kept, so this answer is the one time that the codes can be seen. Earlier codes stop working. */
export async function renewRecoveryCodes(change: RequestContext): Promise<RecoveryCodes> {
	const { orgId, userId } = change.caller
	const codes = Array.from({ length: CODES_ISSUED }, newCode)
	const before = await countRecoveryCodes(change)

	await change.db.deleteFrom("recoveryCodes").where("userId", "=", userId).execute()
	await change.db
		.insertInto("recoveryCodes")
		.values(codes.map(code => ({ orgId, userId, codeHash: hashSecret(recoveryCode.parse(code)) })))
		.execute()
	await recordAudit(change, "recovery_codes", { type: "user", id: userId }, { before: { count: before }, after: { count: codes.length } })

	return { codes }
}

export async function countRecoveryCodes({ db, caller }: RequestContext): Promise<number> {
	return (await db.selectFrom("recoveryCodes").select("userId").where("userId", "=", caller.userId).execute()).length
}

export async function recentRecoveries({ db, caller, now }: Context): Promise<Enforcement["recoveries"]> {
	const rows = await db
		.selectFrom("auditEntries")
		.innerJoin("users", "users.id", "auditEntries.userId")
		.select(["users.id", "displayName", "ip", "at"])
		.where(eb => eb.and({ "auditEntries.orgId": caller.orgId, action: "network_recovery" }))
		.where("at", ">", recentSince(now()))
		.orderBy("at", "desc")
		.limit(20)
		.execute()

	return rows.map(({ ip, at, ...user }) => ({ user, ip, at }))
}

/** Returns null, and spends nothing, unless the device and the code are both good. Only an active administrator has codes. */
async function spendCode(change: Recovering, { installId, code }: RecoverNetworkBody, displayName: string): Promise<IpRule | null> {
	const { db } = change
	const { userId, ip } = change.caller

	await lockAccess(change)

	const deviceId = await approvedDeviceOf(db, userId, installId)
	const spending = db.deleteFrom("recoveryCodes").where(eb => eb.and({ userId, codeHash: hashSecret(code) }))

	if (!deviceId || (await spending.executeTakeFirst()).numDeletedRows === 0n) {
		return null
	}

	const onDevice = { ...change, caller: { ...change.caller, deviceId } }
	const { label, subject, text } = WORDING[(await organisationOf(change)).language]
	const expiresAt = addHours(change.now(), 1).toISOString()
	const [rule = null] = await insertRules(onDevice, [
		{ cidr: ip, label, enabled: true, expiresAt, userId, groupId: null, deviceId: null }
	])

	await recordAudit(onDevice, "network_recovery", { type: "user", id: userId }, { name: displayName, cidr: rule?.cidr, expiresAt })
	await mailAdministrators(change, { subject, text: text(displayName, ip) })

	return rule
}

/** Whichever of the password, the device and the code is wrong, the answer is the same. */
export async function recoverWithCode(services: Services, body: RecoverNetworkBody, ip: string | null): Promise<IpRule> {
	if (ip === null) {
		throw await ipBlocked(services, ip)
	}

	const account = await services.db
		.selectFrom("users")
		.select(["id", "orgId", "displayName", "passwordHash"])
		.where("email", "=", body.email)
		.where("passwordHash", "is not", null)
		.executeTakeFirst()

	const context = account && { ...services, caller: { orgId: account.orgId, userId: account.id, deviceId: null, ip } }

	async function auditRefusal(code: string): Promise<void> {
		if (context) {
			await recordRefusal(context, "sign_in_refused", code, { type: "user", id: context.caller.userId })
		}
	}

	async function attempt(): Promise<IpRule> {
		const hasPassword = await passwordMatches(account?.passwordHash, body.password)
		const rule = hasPassword && context && (await inTransaction(context, change => spendCode(change, body, account.displayName)))

		if (rule) {
			return rule
		}

		await auditRefusal("recovery_failed")

		throw new ApiError("unauthenticated", {}, "The password or the code is wrong, or this is not an administrator's approved device.")
	}

	// Counted apart from sign-in, where the right password would clear the count of wrong codes.
	return throttled(services, `recovery ${body.email}`, ip, attempt, () => auditRefusal("rate_limited"))
}
