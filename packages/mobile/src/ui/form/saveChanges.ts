import { conflictDetails, type FieldValues } from "@bcs/shared/rules/conflicts"
import { omit } from "es-toolkit/object/omit"
import { pick } from "es-toolkit/object/pick"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { askWhichToKeep } from "@/ui/form/conflictDialog"

export type Edit<Saved, Field extends keyof Saved & string, Result> = {
	/** What the form was filled from. */
	before: Saved
	/** Only the fields that the member changed. */
	changes: Partial<Pick<Saved, Field>>
	send: (body: Partial<Pick<Saved, Field>> & { expected: FieldValues<Field> }) => Promise<Result>
	labelOf: (field: Field) => string
	/** A field's value in words, where it is not plain text. */
	textOf?: (field: Field, values: Saved) => string
	/** Gets the colleague's values once the member has chosen, and the fields in which those stay. */
	onChosen?: (theirs: Partial<Saved>, kept: Field[]) => void
}

/** Sends the changes with the values they replace. Where the server finds that a colleague changed the same field, the member chooses. */
export async function saveChanges<Saved extends object, Field extends keyof Saved & string, Result>(
	edit: Edit<Saved, Field, Result>
): Promise<Result> {
	const { before, changes, send, labelOf, textOf = (field, values) => String(values[field] ?? ""), onChosen } = edit

	try {
		return await send({ ...changes, expected: pick(before, Object.keys(changes) as Field[]) as FieldValues<Field> })
	} catch (error) {
		const details = isApiError(error, "stale") && conflictDetails.safeParse(error.details).data

		if (!details) {
			throw error
		}

		const fields = details.conflicts as Field[]
		const current = { ...before, ...details.current }
		const choices = await askWhichToKeep(
			fields.map(field => ({
				field,
				label: labelOf(field),
				theirs: textOf(field, current),
				mine: textOf(field, { ...before, ...changes })
			}))
		)

		if (!choices) {
			throw new ExplainedError(t("common.conflict.notSaved"))
		}

		const theirs = pick(current, fields) as Partial<Saved>
		const kept = fields.filter(field => choices[field] === "theirs")

		onChosen?.(theirs, kept)

		return saveChanges({ ...edit, before: { ...before, ...theirs }, changes: omit(changes, kept) as typeof changes })
	}
}

/** Saves a new name, unless it is the old one. */
export async function saveName(
	before: { name: string },
	name: string,
	label: string,
	send: (body: { name?: string; expected: FieldValues<"name"> }) => Promise<unknown>
): Promise<void> {
	if (name !== before.name) {
		await saveChanges({ before, changes: { name }, send, labelOf: () => label })
	}
}
