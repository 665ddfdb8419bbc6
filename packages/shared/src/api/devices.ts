import { z } from "zod"
import { lineOfText } from "../rules/text"
import { id, idParams, instant, pageOf, pageQuery, person } from "./common"
import type { RouteTable } from "./route"

export const deviceStatus = z.enum(["pending", "approved", "rejected", "revoked"])
export const deviceName = lineOfText(100).min(1, "required")

export const device = z.object({
	id,
	userId: id,
	user: person.extend({ email: z.string() }),
	name: z.string(),
	model: z.string(),
	os: z.string(),
	status: deviceStatus,
	requestedAt: instant,
	decidedBy: id.nullable(),
	decidedAt: instant.nullable(),
	lastIp: z.string().nullable()
})

export const devicesQuery = pageQuery.extend({
	/** "closed" is rejected and revoked together. */
	status: z.enum([...deviceStatus.options, "closed"]).optional()
})
export const renameDeviceBody = z.object({ name: deviceName })

export const deviceRoutes = {
	renameOwnDevice: { method: "PATCH", path: "/me/device", scope: "member", body: renameDeviceBody, reply: device },
	listDevices: { method: "GET", path: "/devices", scope: "admin", query: devicesQuery, reply: pageOf(device) },
	approveDevice: { method: "POST", path: "/devices/:id/approve", scope: "admin", params: idParams, reply: device },
	rejectDevice: { method: "POST", path: "/devices/:id/reject", scope: "admin", params: idParams, reply: device },
	revokeDevice: { method: "POST", path: "/devices/:id/revoke", scope: "admin", params: idParams, reply: device }
} as const satisfies RouteTable

export type DeviceStatus = z.infer<typeof deviceStatus>
export type Device = z.infer<typeof device>
export type DevicesQuery = z.infer<typeof devicesQuery>
