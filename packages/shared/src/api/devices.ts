import { z } from "zod"
import { lineOfText } from "../rules/text"
import { id, instant, pageQuery, person } from "./common"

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

export type DeviceStatus = z.infer<typeof deviceStatus>
export type Device = z.infer<typeof device>
export type DevicesQuery = z.infer<typeof devicesQuery>
