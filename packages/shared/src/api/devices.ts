import { z } from "zod"
import { lineOfText } from "../rules/text"
import { id, idParams, instant, pageOf, pageQuery, person } from "./common"
import type { RouteTable } from "./route"

export const deviceStatus = z.enum(["pending", "approved", "rejected", "revoked"])
export const deviceName = lineOfText(100).min(1, "required")

export const device = z.object({
	id,
	userId: id,
	user: person.extend({ email: z.string(), disabled: z.boolean() }),
	name: z.string(),
	model: z.string(),
	os: z.string(),
	status: deviceStatus,
	requestedAt: instant,
	decidedBy: id.nullable(),
	decidedAt: instant.nullable(),
	lastIp: z.string().nullable(),
	/** When it last passed the gate, to about a minute. Null if no such time is recorded. */
	lastSeenAt: instant.nullable()
})

export const devicesQuery = pageQuery.extend({
	/** "closed" is rejected and revoked together. "pending" leaves out the devices of disabled members, which cannot be approved. */
	status: z.enum([...deviceStatus.options, "closed"]).optional(),
	/** Each word must be in the member's name or email address, or in the device's name, model or OS. */
	q: lineOfText(200).optional(),
	userId: id.optional()
})

export const MAX_APPROVED_AT_ONCE = 10_000

export const approveDevicesBody = z.object({ ids: z.array(id).max(MAX_APPROVED_AT_ONCE) })
/** A device that was no longer waiting is left as it is. */
export const approvedDevices = z.object({ approvedIds: z.array(id), skippedIds: z.array(id) })
export const renameDeviceBody = z.object({ name: deviceName })

export const deviceRoutes = {
	renameOwnDevice: { method: "PATCH", path: "/me/device", scope: "member", body: renameDeviceBody, reply: device },
	listDevices: { method: "GET", path: "/devices", scope: "admin", query: devicesQuery, reply: pageOf(device) },
	approveDevices: { method: "POST", path: "/devices/approve", scope: "admin", body: approveDevicesBody, reply: approvedDevices },
	approveDevice: { method: "POST", path: "/devices/:id/approve", scope: "admin", params: idParams, reply: device },
	rejectDevice: { method: "POST", path: "/devices/:id/reject", scope: "admin", params: idParams, reply: device },
	revokeDevice: { method: "POST", path: "/devices/:id/revoke", scope: "admin", params: idParams, reply: device }
} as const satisfies RouteTable

export type DeviceStatus = z.infer<typeof deviceStatus>
export type Device = z.infer<typeof device>
export type ApprovedDevices = z.infer<typeof approvedDevices>
export type DevicesQuery = z.infer<typeof devicesQuery>
