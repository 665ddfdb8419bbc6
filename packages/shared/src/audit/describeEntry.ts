import { isEqual } from "es-toolkit/predicate/isEqual"
import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import type { AuditEntry } from "../api/audit"
import { instant } from "../api/common"
import type { AuditWords } from "./words"

/** The language and the form of times that an entry is described in. */
export type AuditReader = { words: AuditWords; formatTime: (instant: string) => string }

export type DetailFact = { field: string; label: string; value: string }

// The values under these are the product's own words. Any other may be a member's text, and stays as typed.
const CODED = /^(code|role|status|deviceStatus|docType|source|principalType)$/
const CODED_CHANGES = /^(grant_change|device_(approve|reject|revoke))$/

function wordFor(table: Record<string, string>, key: string): string {
	return (Object.hasOwn(table, key) && table[key]) || key
}

/** Ids mean nothing to a reader. The export has them. */
function shownFields(detail: object): string[] {
	return Object.keys(detail).filter(field => !/(^id|Ids?)$/.test(field))
}

function valueText(reader: AuditReader, value: unknown, isCoded = false): string {
	const { words, formatTime } = reader

	if (value === null || value === undefined || value === "") {
		return words.notSet
	}

	if (Array.isArray(value)) {
		return value.map(each => valueText(reader, each)).join(words.comma)
	}

	if (isPlainObject(value)) {
		return shownFields(value)
			.map(field => `${wordFor(words.fields, field)}: ${valueText(reader, value[field], CODED.test(field))}`)
			.join(words.comma)
	}

	const text = String(value)

	if (instant.safeParse(text).success) {
		return formatTime(text)
	}

	return isCoded || typeof value === "boolean" ? wordFor(words.values, text) : text
}

export function detailFact(reader: AuditReader, { action, detail }: AuditEntry, field: string): DetailFact {
	const isCoded = CODED.test(field) || (/^(before|after)$/.test(field) && CODED_CHANGES.test(action))

	return { field, label: wordFor(reader.words.fields, field), value: valueText(reader, detail[field], isCoded) }
}

/** Everything in the entry's detail that has something to say. */
export function detailFacts(reader: AuditReader, entry: AuditEntry): DetailFact[] {
	// The database keeps fields by length, which would put "after" first.
	const fields = shownFields(entry.detail).sort((one, other) => Number(one === "after") - Number(other === "after"))

	return fields.map(field => detailFact(reader, entry, field)).filter(({ value }) => value !== "")
}

/** Who did what, such as "Hanako deleted plan.txt". */
export function sentenceOf({ words }: AuditReader, { user, action, detail }: AuditEntry, shorten?: (name: string) => string): string {
	const who = user?.displayName ?? words.system
	const name = typeof detail.name === "string" && detail.name !== "" ? (shorten?.(detail.name) ?? detail.name) : words.unnamed

	// One pass, so that a name holding "%{name}" stays as it is.
	return words.actions[action].did.replace(/%\{(who|name)\}/g, (_match, blank) => (blank === "who" ? who : name))
}

/** "Role: Member → Administrator", for an entry that has `before` and `after`. */
export function changeText(reader: AuditReader, entry: AuditEntry): string {
	const { before, after } = entry.detail

	if (!isPlainObject(before) || !isPlainObject(after)) {
		return ["before", "after"].map(field => detailFact(reader, entry, field).value).join(" → ")
	}

	return shownFields(after)
		.filter(field => !isEqual(before[field], after[field]))
		.map(field => {
			const values = [before, after].map(state => valueText(reader, state[field], CODED.test(field)))

			return `${wordFor(reader.words.fields, field)}: ${values.join(" → ")}`
		})
		.join(reader.words.comma)
}
