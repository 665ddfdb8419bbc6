import type { Language } from "@bcs/shared/api/accounts"
import { ApiError } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { recordAudit } from "@/core/audit/recordAudit"
import { lockAccess } from "@/core/gate/changeAccess"
import { passGate } from "@/core/gate/passGate"
import { bearerHash } from "@/core/gate/sessions"
import { mailAdministrators } from "@/core/mailAdministrators"
import { organisationOf } from "@/core/organisation"
import { spendHourly } from "@/features/accounts/throttle"
import { inTransaction, withCaller, type Context } from "@/platform/context"
import type { Mail } from "@/platform/mail/sendMail"
import type { Services } from "@/platform/services"

const REQUESTS_PER_HOUR = 5

type Asker = { orgId: string; userId: string; deviceId: string; ip: string }
type Facts = { member: string; device: string; ip: string; note: string | null; url: string }

const WORDING: Record<Language, (facts: Facts) => Omit<Mail, "to">> = {
	ja: ({ member, device, ip, note, url }) => ({
		subject: `${member}さんからアクセスの申請が届いています`,
		text: `許可されていないネットワークから、アクセスの申請がありました。\n\nメンバー：${member}\n端末：${device}\nIPアドレス：${ip}\nメモ：${note ?? "なし"}\n\n次のリンクから許可または却下してください。\n${url}\n`
	}),
	en: ({ member, device, ip, note, url }) => ({
		subject: `${member} asks to be let in`,
		text: `A member is on a network that is not allowed, and asks to be let in.\n\nMember: ${member}\nDevice: ${device}\nAddress: ${ip}\nNote: ${note ?? "none"}\n\nAllow or decline it here:\n${url}\n`
	})
}

/** Whether the network is all that keeps the caller out. Any other refusal is thrown. */
async function isBlocked(services: Services, request: FastifyRequest): Promise<boolean> {
	try {
		await passGate(services, bearerHash(request), request.address, request)

		return false
	} catch (error) {
		// No rule can admit an address that cannot be read.
		if (error instanceof ApiError && error.code === "ip_blocked" && request.address !== null) {
			return true
		}

		throw error
	}
}

/** A device has one request at a time, on the row in which the gate has just counted its refusal. */
async function keepRequest(change: Context<Asker>, note: string | null): Promise<void> {
	const { orgId, deviceId, ip } = change.caller
	const ofDevice = change.db.updateTable("refusedAddresses").where(eb => eb.and({ orgId, deviceId }))

	await lockAccess(change)
	await ofDevice.where("requestState", "is not", null).set({ requestState: null }).execute()
	await ofDevice.where("ip", "=", ip).set({ requestState: "waiting", requestedAt: change.now(), note }).execute()
}

/** Tells the administrators, and opens nothing. A caller who has been let in meanwhile has nothing to ask. */
export async function requestNetwork(services: Services, request: FastifyRequest, note: string | null): Promise<void> {
	if (!(await isBlocked(services, request))) {
		return
	}

	const { member, device, ...asker } = await services.db
		.selectFrom("sessions")
		.innerJoin("devices", "devices.id", "sessions.deviceId")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["sessions.orgId", "devices.userId", "sessions.deviceId", "users.displayName as member", "devices.name as device"])
		.where("tokenHash", "=", bearerHash(request))
		.executeTakeFirstOrThrow(() => new ApiError("unauthenticated"))

	const ip = String(request.address)

	await spendHourly(services, `network request ${asker.deviceId}`, REQUESTS_PER_HOUR)

	await inTransaction(withCaller(services, { ...asker, ip }), async change => {
		const { language } = await organisationOf(change)
		const url = `${change.config.publicUrl}/app/admin/ip-rules/requests`

		await keepRequest(change, note)
		await recordAudit(change, "network_request", { type: "device", id: asker.deviceId }, { name: device, reason: note ?? undefined })
		await mailAdministrators(change, WORDING[language]({ member, device, ip, note, url }))
	})
}
