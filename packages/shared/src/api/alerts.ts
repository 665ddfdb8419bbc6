import { z } from "zod"
import { id, idParams, instant, pageOf, pageQuery, person } from "./common"
import { device } from "./devices"
import { planOptions, rewindPreview } from "./rewind"
import type { RouteTable } from "./route"

export const alertKind = z.enum(["mass_change", "mass_download"])
export const alertStatus = z.enum(["open", "closed"])

/** `undone`: the device's changes were rewound. A dismissed alert is `revoked` if its device was by then, and otherwise `intended`. */
export const alertOutcome = z.enum(["undone", "revoked", "intended"])

export const alert = z.object({
	id,
	kind: alertKind,
	status: alertStatus,
	user: person,
	device: device.pick({ id: true, name: true, model: true, os: true, status: true, lastIp: true }),
	/** Different files. It grows while the burst lasts. */
	count: z.number(),
	from: instant,
	to: instant,
	raisedAt: instant,
	/** The device's changes are refused until the alert is closed. */
	held: z.boolean(),
	outcome: alertOutcome.nullable(),
	closedBy: person.nullable(),
	closedAt: instant.nullable()
})

export const alertDetail = alert.extend({
	/** One file can count under several. */
	counts: z.object({ overwritten: z.number(), renamed: z.number(), moved: z.number(), deleted: z.number() }),
	/** Where the files lay, the folders with the most first. `otherFolders` counts those not named. */
	folders: z.array(z.object({ id, name: z.string(), path: z.array(z.object({ id, name: z.string() })), count: z.number() })),
	otherFolders: z.number()
})

export const alertsQuery = pageQuery.extend({ status: alertStatus.optional() })

export const alertRoutes = {
	listAlerts: { method: "GET", path: "/alerts", scope: "admin", query: alertsQuery, reply: pageOf(alert) },
	getAlert: { method: "GET", path: "/alerts/:id", scope: "admin", params: idParams, reply: alertDetail },
	dismissAlert: { method: "POST", path: "/alerts/:id/dismiss", scope: "admin", params: idParams, reply: alert },
	previewAlertRewind: {
		method: "POST",
		path: "/alerts/:id/rewind/preview",
		scope: "admin",
		params: idParams,
		body: planOptions.nullish(),
		reply: rewindPreview
	}
} as const satisfies RouteTable

export type AlertKind = z.infer<typeof alertKind>
export type AlertStatus = z.infer<typeof alertStatus>
export type AlertOutcome = z.infer<typeof alertOutcome>
export type Alert = z.infer<typeof alert>
export type AlertDetail = z.infer<typeof alertDetail>
export type AlertsQuery = z.infer<typeof alertsQuery>
