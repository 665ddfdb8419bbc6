import type { AuditEntry } from "@bcs/shared/api/audit"
import { instant } from "@bcs/shared/api/common"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { audit } from "@/locales/en/audit"

function isKeyOf<Table extends object>(table: Table, key: unknown): key is keyof Table {
	return typeof key === "string" && Object.hasOwn(table, key)
}

/** Ids mean nothing to a reader. The export has them. */
export function shownFields(detail: object): string[] {
	return Object.keys(detail).filter(field => !/(^id|Ids?)$/.test(field))
}

export function fieldText(field: string): string {
	return isKeyOf(audit.fields, field) ? t(`audit.fields.${field}`) : field
}

// The values under these are the product's own words. Any other may be a member's text, and stays as typed.
const CODED = /^(code|role|status|deviceStatus|docType|source|principalType)$/
const CODED_CHANGES = /^(grant_change|device_(approve|reject|revoke))$/

function valueText(value: unknown, isCoded = false): string {
	if (value === null || value === undefined || value === "") {
		return t("common.notSet")
	}

	if (Array.isArray(value)) {
		return value.map(each => valueText(each)).join(t("audit.comma"))
	}

	if (isPlainObject(value)) {
		return shownFields(value)
			.map(field => `${fieldText(field)}: ${valueText(value[field], CODED.test(field))}`)
			.join(t("audit.comma"))
	}

	const text = String(value)

	if (instant.safeParse(text).success) {
		return formatDateTime(text)
	}

	return (isCoded || typeof value === "boolean") && isKeyOf(audit.values, text) ? t(`audit.values.${text}`) : text
}

export function detailText({ action, detail }: AuditEntry, field: string): string {
	return valueText(detail[field], CODED.test(field) || (/^(before|after)$/.test(field) && CODED_CHANGES.test(action)))
}

const NAME_ENDS = 10

/** A Japanese sentence ends with its verb, which a long name would push out of the row. */
function shortened(name: string): string {
	const characters = Array.from(name)

	return characters.length > 2 * NAME_ENDS + 4 ? [...characters.slice(0, NAME_ENDS), "…", ...characters.slice(-NAME_ENDS)].join("") : name
}

/** Who did what, such as "Hanako deleted plan.txt". */
export function sentenceOf({ user, action, detail }: AuditEntry): string {
	return t(`audit.actions.${action}.did`, {
		who: user?.displayName ?? t("audit.system"),
		name: typeof detail.name === "string" && detail.name !== "" ? shortened(detail.name) : t("audit.unnamed")
	})
}

function changeText(entry: AuditEntry): string {
	const { before, after } = entry.detail

	if (!isPlainObject(before) || !isPlainObject(after)) {
		return `${detailText(entry, "before")} → ${detailText(entry, "after")}`
	}

	return shownFields(after)
		.filter(field => !isEqual(before[field], after[field]))
		.map(field => `${fieldText(field)}: ${valueText(before[field], CODED.test(field))} → ${valueText(after[field], CODED.test(field))}`)
		.join(t("audit.comma"))
}

/** What the sentence leaves out and a reader asks next: the cause of a refusal, or the change itself. */
export function outcomeOf(entry: AuditEntry): string {
	const { detail } = entry

	return joinFacts(
		...["code", "principal", "member"].map(field => field in detail && detailText(entry, field)),
		...["to", "count", "reason"].map(field => Boolean(detail[field]) && `${fieldText(field)}: ${detailText(entry, field)}`),
		"before" in detail && "after" in detail ? changeText(entry) : null
	)
}
