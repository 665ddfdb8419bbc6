import type { AuditEntry } from "@bcs/shared/api/audit"
import { type AuditReader, changeText, detailFact, sentenceOf } from "@bcs/shared/audit/describeEntry"
import { AUDIT_WORDS } from "@bcs/shared/audit/words"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { useLanguage } from "@/lib/i18n/i18n"

const NAME_ENDS = 10

export function currentReader(): AuditReader {
	return { words: AUDIT_WORDS[useLanguage.getState().language], formatTime: formatDateTime }
}

/** A Japanese sentence ends with its verb, which a long name would push out of the row. */
function shortened(name: string): string {
	const characters = Array.from(name)

	return characters.length > 2 * NAME_ENDS + 4 ? [...characters.slice(0, NAME_ENDS), "…", ...characters.slice(-NAME_ENDS)].join("") : name
}

export function rowTitleOf(entry: AuditEntry): string {
	return sentenceOf(currentReader(), entry, shortened)
}

/** What the sentence leaves out and a reader asks next: the cause of a refusal, or the change itself. */
export function outcomeOf(entry: AuditEntry): string {
	const { detail } = entry
	const reader = currentReader()

	return joinFacts(
		...["code", "principal", "member"].map(field => field in detail && detailFact(reader, entry, field).value),
		...["to", "count", "reason"]
			.filter(field => detail[field])
			.map(field => detailFact(reader, entry, field))
			.map(({ label, value }) => `${label}: ${value}`),
		"before" in detail && "after" in detail ? changeText(reader, entry) : null
	)
}
