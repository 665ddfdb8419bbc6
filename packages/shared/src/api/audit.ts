import { z } from "zod"
import { lineOfText } from "../rules/text"
import { language } from "./accounts"
import { id, instant, pageOf, pageQuery, person, plainDate } from "./common"
import type { RouteTable } from "./route"

export const auditAction = z.enum([
	"sign_in",
	"sign_in_refused",
	"sign_out",
	"refused",
	"view",
	"download",
	"upload",
	"create_folder",
	"rename",
	"move",
	"delete",
	"share",
	"restore",
	"version_restore",
	"rewind",
	"purge",
	"alert_mass_change",
	"alert_mass_download",
	"alert_dismiss",
	"grant_change",
	"device_request",
	"device_approve",
	"device_reject",
	"device_revoke",
	"device_rename",
	"ip_rule_add",
	"ip_rule_change",
	"ip_rule_delete",
	"ip_enforcement",
	"recovery_codes",
	"network_recovery",
	"network_request",
	"network_decline",
	"folder_mark",
	"folder_unmark",
	"voucher_create",
	"voucher_edit",
	"voucher_check",
	"card_create",
	"card_edit",
	"card_link",
	"card_unlink",
	"member_invite",
	"invitation_withdraw",
	"member_join",
	"member_change",
	"password_change",
	"password_reset",
	"group_create",
	"group_change",
	"group_delete",
	"setting_change",
	"export",
	"export_failed",
	"export_incomplete",
	"support_request"
])

export const auditEntry = z.object({
	id: z.number(),
	userId: id.nullable(),
	/** Null for the operator's commands and for scheduled jobs. The member and the device have the names that they had then. */
	user: person.nullable(),
	email: z.string().nullable(),
	deviceId: id.nullable(),
	deviceName: z.string().nullable(),
	ip: z.string(),
	action: auditAction,
	targetType: z.string(),
	targetId: z.string(),
	/** `name` is what the target was called then. A change has `before` and `after`, and a refusal has `code`. */
	detail: z.record(z.string(), z.unknown()),
	at: instant
})

export const auditFilter = z.object({
	userId: id.optional(),
	/** The device that acted. */
	deviceId: id.optional(),
	/** What was acted on. A file's id also finds the entries of its voucher. */
	targetId: lineOfText(300).optional(),
	action: auditAction.optional(),
	dateFrom: plainDate.optional(),
	dateTo: plainDate.optional()
})
export const auditQuery = pageQuery.extend(auditFilter.shape)
export const auditExportQuery = auditFilter.extend({ language: language.default("ja") })

export const auditRoutes = {
	listAudit: { method: "GET", path: "/audit", scope: "admin", query: auditQuery, reply: pageOf(auditEntry) },
	exportAudit: { method: "GET", path: "/audit/export.csv", scope: "admin", query: auditExportQuery, sends: "text/csv" }
} as const satisfies RouteTable

export type AuditAction = z.infer<typeof auditAction>
export type AuditEntry = z.infer<typeof auditEntry>
export type AuditFilter = z.infer<typeof auditFilter>
export type AuditExportQuery = z.infer<typeof auditExportQuery>
export type AuditQuery = z.infer<typeof auditQuery>
