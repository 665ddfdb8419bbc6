import type { SignedIn, SignInBody } from "@bcs/shared/api/accounts"
import type { Proof } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { principalIds } from "@/core/access/viewerOf"
import { recordAudit } from "@/core/audit/recordAudit"
import { recordRefusal } from "@/core/audit/recordRefusal"
import { checkNetwork, ipBlocked } from "@/core/gate/admission"
import { approvedDeviceOf } from "@/features/devices/approvedDeviceOf"
import { registerDevice } from "@/features/devices/registerDevice"
import { inTransaction } from "@/platform/context"
import { hashSecret, newToken } from "@/platform/secrets"
import type { Services } from "@/platform/services"
import { passwordMatches } from "./passwords"
import { throttled } from "./throttle"

function wrongCredentials(): ApiError {
	return new ApiError("unauthenticated", {}, "The email address or the password is wrong.")
}

/** Checks the password, then the member, then the network, and only then records the device. */
export async function signIn(services: Services, body: SignInBody, ip: string | null): Promise<SignedIn> {
	const account = await services.db
		.selectFrom("users")
		.innerJoin("organisations", "organisations.id", "users.orgId")
		.select(["users.id", "users.orgId", "users.status", "users.role", "users.passwordHash"])
		.select(["organisations.ipEnforced", "organisations.rulesRevision", principalIds.as("principalIds")])
		.where("users.email", "=", body.email)
		.where("users.passwordHash", "is not", null)
		.executeTakeFirst()

	const approvedDeviceId = account?.ipEnforced ? await approvedDeviceOf(services.db, account.id, body.installId) : null
	const isOutside = account !== undefined && !(await checkNetwork(services, account, ip, approvedDeviceId)).allowed

	async function auditRefusal(code: string, proof?: Proof, deviceId: string | null = null): Promise<void> {
		if (account) {
			const caller = { orgId: account.orgId, userId: account.id, deviceId, ip }

			await recordRefusal(
				{ ...services, caller },
				"sign_in_refused",
				code,
				{ type: "user", id: account.id },
				isOutside ? proof : undefined
			)
		}
	}

	const user = await throttled(
		services,
		body.email,
		ip,
		async () => {
			if (!(await passwordMatches(account?.passwordHash, body.password)) || !account) {
				await auditRefusal("wrong_password", "none")

				throw wrongCredentials()
			}

			return account
		},
		() => auditRefusal("rate_limited")
	)

	if (user.status !== "active") {
		await auditRefusal("user_disabled")

		throw new ApiError("user_disabled")
	}

	if (isOutside) {
		await auditRefusal("ip_blocked", approvedDeviceId ? "device" : "password", approvedDeviceId)

		throw await ipBlocked(
			services,
			ip,
			approvedDeviceId ? { orgId: user.orgId, userId: user.id, deviceId: approvedDeviceId } : undefined
		)
	}

	return inTransaction(services, async transaction => {
		// A reset that ran while the password was being checked must not leave this session behind.
		await transaction.db
			.selectFrom("users")
			.select("id")
			.where(eb => eb.and({ id: user.id, passwordHash: user.passwordHash }))
			.forShare()
			.executeTakeFirstOrThrow(wrongCredentials)

		const device = await registerDevice(transaction, user, body, ip)
		const change = { ...transaction, caller: { orgId: user.orgId, userId: user.id, deviceId: device.id, ip } }
		const token = newToken()

		await change.db
			.insertInto("sessions")
			.values({ tokenHash: hashSecret(token), orgId: user.orgId, deviceId: device.id, lastUsedAt: change.now() })
			.execute()
		await recordAudit(change, "sign_in", { type: "device", id: device.id }, { name: device.name, deviceStatus: device.status })

		return { token, deviceId: device.id, deviceStatus: device.status, userId: user.id }
	})
}
