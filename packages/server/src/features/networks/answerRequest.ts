import type { Language } from "@bcs/shared/api/accounts"
import { ipRule, type AllowRequestBody, type IpRule } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { ruleAllowing } from "@bcs/shared/rules/allowances"
import { recordAudit } from "@/core/audit/recordAudit"
import { isWaiting } from "@/core/gate/networkRequests"
import { organisationOf } from "@/core/organisation"
import type { Context } from "@/platform/context"
import { addRules } from "./writeRules"

const LABELS: Record<Language, string> = { ja: "申請による許可", en: "Allowed on request" }

type WaitingRequest = { userId: string; deviceId: string; ip: string; member: string; device: string }

/** Of two answers at once, the second gets 409: both run under the access lock. */
async function requireWaiting({ db, caller, now }: Context, id: string): Promise<WaitingRequest> {
	const { waiting, ...request } = await db
		.selectFrom("refusedAddresses")
		.innerJoin("devices", "devices.id", "refusedAddresses.deviceId")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["devices.userId", "devices.id as deviceId", "ip", "users.displayName as member", "devices.name as device"])
		.select(isWaiting(now()).as("waiting"))
		.where(eb => eb.and({ "refusedAddresses.id": id, "refusedAddresses.orgId": caller.orgId }))
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	if (!waiting) {
		throw new ApiError("wrong_state")
	}

	return request
}

export async function allowRequest(change: Context, id: string, answer: AllowRequestBody): Promise<IpRule> {
	const request = await requireWaiting(change, id)
	const label = LABELS[(await organisationOf(change)).language]
	const [rule] = await addRules(change, [{ ...ruleAllowing(request, answer, change.now()), label }])

	return ipRule.parse(rule)
}

export async function declineRequest(change: Context, id: string): Promise<void> {
	const { deviceId, member, device } = await requireWaiting(change, id)

	await change.db.updateTable("refusedAddresses").set({ requestState: "declined" }).where("id", "=", id).execute()
	await recordAudit(change, "network_decline", { type: "device", id: deviceId }, { name: device, member })
}
