import type { Device } from "@bcs/shared/api/devices"
import { decideDevice } from "@/features/devices/decideDevice"
import { issueReset } from "@/features/members/resetMemberPassword"
import { asOperator, inTransaction } from "@/platform/context"
import { OperatorError } from "@/platform/operatorError"
import type { Services } from "@/platform/services"

export function requireAdministrator({ db }: Services, email: string): Promise<{ id: string; orgId: string }> {
	return db
		.selectFrom("users")
		.select(["id", "orgId"])
		.where(eb => eb.and({ email, role: "admin", status: "active" }))
		.executeTakeFirstOrThrow(() => new OperatorError(`No active administrator has the address ${email}.`))
}

/** Approves an administrator's waiting device. Where several wait, the operator must name one: another may be a thief's. */
export async function recoverDevice(services: Services, adminEmail: string, deviceId?: string): Promise<Device> {
	const admin = await requireAdministrator(services, adminEmail)

	const waiting = await services.db
		.selectFrom("devices")
		.select(["id", "name", "model", "lastIp", "requestedAt"])
		.where(eb => eb.and({ userId: admin.id, id: deviceId, status: deviceId ? undefined : "pending" }))
		.execute()

	const [device, ...others] = waiting

	if (!device) {
		throw new OperatorError(`No such device of ${adminEmail} is waiting. They must first sign in on the new device.`)
	}

	if (others.length > 0) {
		const lines = waiting.map(
			({ id, name, model, lastIp, requestedAt }) => `  ${id}  ${name} (${model}), from ${lastIp} at ${requestedAt}`
		)

		throw new OperatorError(`Several devices are waiting. Name one by its id:\n${lines.join("\n")}`)
	}

	return inTransaction(asOperator(services, admin.orgId), change => decideDevice(change, device.id, "approve"))
}

/** A reset link for an administrator, which the operator hands over. */
export async function recoverPassword(services: Services, adminEmail: string): Promise<string> {
	const admin = await requireAdministrator(services, adminEmail)

	return inTransaction(asOperator(services, admin.orgId), change => issueReset(change, { id: admin.id, email: adminEmail }))
}
