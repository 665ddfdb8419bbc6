import { zodResolver } from "@hookform/resolvers/zod"
import { type Control, type DefaultValues, type FieldValues, get, type Path, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"
import { errorText, problemText } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"

export type ApiForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & { submit: () => Promise<void> }

/** What a field needs of its form. */
export type FormOf<Input extends FieldValues, Output> = { control: Control<Input, unknown, Output>; submit: () => Promise<void> }

type Options<Input extends FieldValues, Output> = {
	schema: z.ZodType<Output, Input>
	defaultValues: DefaultValues<NoInfer<Input>>
	/** Whatever it throws is shown, beside its field where it has one, and the typed text stays. */
	save: (values: Output) => Promise<unknown>
	/** The form's field for one of the server's, where their names differ. */
	fieldFor?: (serverField: string) => Path<NoInfer<Input>> | undefined
}

/** Marks an error whose message is a finished sentence, not a problem code. */
export const SENTENCE = "sentence"

const FIELD_OF_CONFLICT: Record<string, string> = { name_taken: "name", email_taken: "email" }

function sentencesByField(error: unknown): [field: string, sentence: string][] {
	if (!isApiError(error)) {
		return []
	}

	const conflicting = FIELD_OF_CONFLICT[error.code]

	return conflicting
		? [[conflicting, errorText(error)]]
		: Object.entries(error.details.fields ?? {}).map(([field, problem]) => [field, problemText(problem)])
}

/** Read values with `useWatch` and state with `useFormState`: the React Compiler would cache `form.watch()` and `form.formState`. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>(options: Options<Input, Output>): ApiForm<Input, Output> {
	"use no memo"

	const { schema, defaultValues, save, fieldFor } = options
	const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
	const { isSubmitting } = form.formState

	function show(error: unknown): void {
		const placed = sentencesByField(error)
			.map(([field, message]) => ({ name: fieldFor?.(field) ?? (field as Path<Input>), message }))
			.filter(({ name }) => get(form.getValues(), name) !== undefined)

		placed.forEach(({ name, message }, index) => form.setError(name, { type: SENTENCE, message }, { shouldFocus: index === 0 }))

		if (placed.length === 0) {
			form.setError("root", { type: SENTENCE, message: errorText(error) })
		}
	}

	const send = form.handleSubmit(async values => {
		try {
			await save(values)
		} catch (error) {
			return show(error)
		}

		form.reset(form.getValues(), { keepValues: true })
		void refreshQueries()
	})

	return { ...form, submit: async () => (isSubmitting ? undefined : send()) }
}
