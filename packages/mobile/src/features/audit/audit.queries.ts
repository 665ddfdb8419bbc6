import type { AuditEntry, AuditFilter } from "@bcs/shared/api/audit"
import { urlOf } from "@/lib/api/client"
import { type PagedItems, usePagedItems } from "@/lib/api/queries"

export function useAuditEntries(filter: AuditFilter): PagedItems<AuditEntry> {
	return usePagedItems("listAudit", { query: filter })
}

export function auditExportUrl(filter: AuditFilter): string {
	return urlOf("exportAudit", { query: filter })
}
