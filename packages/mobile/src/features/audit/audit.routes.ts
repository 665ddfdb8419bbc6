import type { Routes } from "@/lib/navigation"
import { AuditScreen } from "./screens/audit"

export type AuditParams = {
	Audit: undefined
}

export const auditRoutes: Routes<AuditParams> = {
	Audit: { screen: AuditScreen, path: "admin/audit", title: "audit.title" }
}
