import { ApiError } from "@bcs/shared/errors"
import { isRead } from "@bcs/shared/rules/alerts"
import { refusalFor } from "@bcs/shared/rules/gate"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"
import { lastMarkedAt } from "@/core/access/markedFolders"
import { principalIds } from "@/core/access/viewerOf"
import type { AuditTarget } from "@/core/audit/recordAudit"
import { recordRefusal } from "@/core/audit/recordRefusal"
import { withCaller, type RequestContext } from "@/platform/context"
import { lookUp } from "@/platform/database/batched"
import type { Services } from "@/platform/services"
import { checkNetwork, ipBlocked, isOnCompanyNetwork, noteAdmission } from "./admission"
import { hasHoldingAlert, mayBeHeld } from "./deviceHold"
import { noteAddress } from "./memberAddresses"

export const SESSION_IDLE_HOURS = 30 * 24

type Attempt = Pick<FastifyRequest, "method" | "url">

function pathOf({ url }: Attempt): string {
	return url.replace(/\?.*/s, "")
}

export function requestTarget(attempt: Attempt): AuditTarget {
	return { type: "request", id: `${attempt.method} ${pathOf(attempt).slice(0, 200)}` }
}

const findSession = lookUp({ tokenHash: "text" }, (db, { tokenHash }: { tokenHash: string }) =>
	db
		.selectFrom("sessions")
		.innerJoin("devices", "devices.id", "sessions.deviceId")
		.innerJoin("users", "users.id", "devices.userId")
		.innerJoin("organisations", "organisations.id", "users.orgId")
		.select(["sessions.orgId", "sessions.deviceId", "sessions.ended", "sessions.lastUsedAt", "sessions.lastIp"])
		.select(["devices.userId", "devices.status as deviceStatus", "devices.name as deviceName", "devices.requestedAt"])
		.select(["users.role", "users.status as userStatus", "organisations.rootFolderId", lastMarkedAt.as("lastMarkedAt")])
		.select(["organisations.ipEnforced", "organisations.rulesRevision", principalIds.as("principalIds")])
		.select(hasHoldingAlert.as("hasHoldingAlert"))
		.where("sessions.tokenHash", "=", sql<Buffer>`decode(${tokenHash}, 'hex')`)
)

async function noteActivity(context: RequestContext): Promise<void> {
	const { db, caller, now } = context

	await noteAddress(context)
	await db.updateTable("sessions").set({ lastUsedAt: now(), lastIp: caller.ip }).where("tokenHash", "=", caller.tokenHash).execute()
	await db.updateTable("devices").set({ lastIp: caller.ip, lastSeenAt: now() }).where("id", "=", caller.deviceId).execute()
}

/** The three checks, and an alert's hold. They read fresh state in one query, so a revocation or a changed rule holds at once in every process. */
export async function passGate(services: Services, tokenHash: Buffer, ip: string | null, attempt: Attempt): Promise<RequestContext> {
	const session = await findSession(services.db, { tokenHash: tokenHash.toString("hex") })
	const idleSeconds = (services.now().getTime() - Date.parse(session?.lastUsedAt ?? "")) / 1000

	if (!session || idleSeconds >= SESSION_IDLE_HOURS * 3600) {
		throw new ApiError("unauthenticated")
	}

	const { orgId, userId, deviceId, role, rootFolderId, deviceStatus, deviceName, requestedAt } = session
	const context = withCaller(services, {
		orgId,
		userId,
		deviceId,
		role,
		rootFolderId,
		principalIds: session.principalIds,
		ip,
		tokenHash,
		lastMarkedAt: session.lastMarkedAt,
		marksLocked: session.lastMarkedAt !== null && !(await isOnCompanyNetwork(services, session, ip)),
		opened: new Map<string, boolean>()
	})
	const network = await checkNetwork(services, session, ip, deviceId)
	const refusal = refusalFor({ userStatus: session.userStatus, deviceStatus, networkAllowed: network.allowed })

	// The token of a disabled member or revoked device gets that error rather than 401, until they are let back in.
	if (session.ended && (refusal === null || refusal === "ip_blocked")) {
		throw new ApiError("unauthenticated")
	}

	if (refusal === "ip_blocked") {
		await recordRefusal(context, "refused", refusal, requestTarget(attempt), "device")

		throw await ipBlocked(services, ip, context.caller)
	}

	if (refusal) {
		await recordRefusal(context, "refused", refusal, requestTarget(attempt))

		const aboutDevice = refusal === "device_not_approved" && deviceStatus !== "approved"

		throw new ApiError(refusal, aboutDevice ? { deviceStatus, deviceName, requestedAt } : {})
	}

	if (session.hasHoldingAlert && !isRead(attempt.method, pathOf(attempt)) && (await mayBeHeld(context, context.caller))) {
		await recordRefusal(context, "refused", "device_held", requestTarget(attempt))

		throw new ApiError("device_held")
	}

	if (session.lastIp !== ip || idleSeconds >= 60) {
		await noteActivity(context)
	}

	if (network.rule) {
		await noteAdmission(services, network.rule)
	}

	return context
}
