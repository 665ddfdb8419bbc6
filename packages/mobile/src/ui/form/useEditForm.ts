import { difference } from "es-toolkit/array/difference"
import { pick } from "es-toolkit/object/pick"
import { pickBy } from "es-toolkit/object/pickBy"
import { useEffect, useEffectEvent, useRef } from "react"
import { type DefaultValues, type Path, type PathValue, useFormState } from "react-hook-form"
import type { z } from "zod"
import { type Edit, saveChanges } from "@/ui/form/saveChanges"
import { type ApiForm, useApiForm } from "@/ui/form/useApiForm"

type Options<Saved, Field extends keyof Saved & string, Draft, Output> = Pick<Edit<Saved, Field, Saved>, "labelOf" | "textOf"> & {
	schema: z.ZodType<Output, Draft>
	/** The record as last read from the server. */
	saved: Saved
	fields: Field[]
	draftOf: (saved: Saved) => Draft
	send: (body: Parameters<Edit<Saved, Field, Saved>["send"]>[0], values: Output) => Promise<Saved>
	onSaved: (saved: Saved) => unknown
	/** The fields that hold recognition's values and no member's, which may be typed over without a question. */
	proposedIn?: (saved: Saved) => Field[]
}

/** A form of text fields over a stored record. Untouched fields follow the server, typed ones stay, and a save sends only those. */
export function useEditForm<
	Saved extends object,
	Field extends keyof Saved & string,
	Draft extends Record<string, string>,
	Output extends Pick<Saved, Field>
>(options: Options<Saved, Field, Draft, Output>): ApiForm<Draft, Output> {
	"use no memo"

	const { schema, saved, fields, draftOf, send, onSaved, proposedIn, labelOf, textOf } = options
	// For each field, the stored value that the member started from.
	const basis = useRef(saved)
	const followed = useRef(saved)

	const form: ApiForm<Draft, Output> = useApiForm({
		schema,
		defaultValues: draftOf(saved) as DefaultValues<Draft>,
		async save(values) {
			basis.current = await saveChanges({
				before: basis.current,
				changes: pick<Pick<Saved, Field>, Field>(values, typedFields()),
				send: body => send(body, values),
				labelOf,
				textOf,
				onChosen(theirs, kept) {
					basis.current = { ...basis.current, ...theirs }
					setTexts(pick(draftOf(basis.current), kept))
				}
			})

			setTexts(draftOf(basis.current))
			await onSaved(basis.current)
		}
	})
	const { isSubmitting } = useFormState({ control: form.control })

	function typedTexts(): Partial<Draft> {
		const before = draftOf(basis.current)

		return pickBy(form.getValues(), (text, field) => text !== before[field])
	}

	function typedFields(): Field[] {
		const typed = typedTexts()

		return fields.filter(field => field in typed)
	}

	function setTexts(texts: object): void {
		Object.entries(texts).forEach(([field, text]) =>
			form.setValue(field as Path<Draft>, text as PathValue<Draft, Path<Draft>>, { shouldDirty: true })
		)
	}

	const follow = useEffectEvent(() => {
		const typed = typedTexts()

		basis.current = { ...saved, ...pick(basis.current, difference(typedFields(), proposedIn?.(saved) ?? [])) }
		followed.current = saved
		form.reset(draftOf(basis.current), { keepErrors: true, keepIsSubmitted: true })
		setTexts(typed)
	})

	useEffect(() => {
		// A reset would end the form's busy state in the middle of a save.
		if (!isSubmitting && saved !== followed.current) {
			follow()
		}
	}, [saved, isSubmitting])

	return form
}
