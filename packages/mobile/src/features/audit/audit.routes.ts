import type { Routes } from "@/lib/navigation"
import { AuditScreen } from "./screens/audit"

export type AuditParams = {
	/** One id to filter by, and its `name`. */
	Audit: { userId?: string; deviceId?: string; targetId?: string; name?: string } | undefined
}

export const auditRoutes: Routes<AuditParams> = {
	Audit: { screen: AuditScreen, path: "admin/audit", title: "audit.title" }
}
