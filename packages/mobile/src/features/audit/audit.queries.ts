import type { AuditEntry, AuditFilter } from "@bcs/shared/api/audit"
import { urlOf } from "@/lib/api/client"
import { type PagedItems, usePagedItems } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/i18n"

const LATEST_ENTRIES = 10

export function useAuditEntries(filter: AuditFilter): PagedItems<AuditEntry> {
	return usePagedItems("listAudit", { query: filter })
}

export function useLatestEntriesOf(userId: string): PagedItems<AuditEntry> {
	return usePagedItems("listAudit", { query: { userId, limit: LATEST_ENTRIES } })
}

export function auditExportUrl(filter: AuditFilter): string {
	return urlOf("exportAudit", { query: { ...filter, language: useLanguage.getState().language } })
}
