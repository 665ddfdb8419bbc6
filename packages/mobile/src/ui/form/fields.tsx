import type { ReactNode } from "react"
import { type FieldValues, type Path, type PathValue, useController } from "react-hook-form"
import { problemText } from "@/lib/api/errorText"
import { Checkbox, type ToggleProps } from "@/ui/controls/checkbox"
import { SwitchRow } from "@/ui/controls/switchRow"
import { ChoiceField, type ChoiceFieldProps } from "@/ui/form/choiceField"
import { DateField, TimeField } from "@/ui/form/dateField"
import { TextField, type TextFieldProps } from "@/ui/form/textField"
import { type FormOf, SENTENCE } from "@/ui/form/useApiForm"

type Binding<Input extends FieldValues, Output, Name extends Path<Input> = Path<Input>> = { form: FormOf<Input, Output>; name: Name }
type Unbound<Props> = Omit<Props, "value" | "onChange" | "error">

type BoundField<Value> = { value: Value; onChange: (value: Value) => void; error: string | undefined; ref: (input: unknown) => void }

/** A field's value and its translated error, for a control of a feature's own. */
export function useField<Input extends FieldValues, Output, Name extends Path<Input>>(
	form: FormOf<Input, Output>,
	name: Name
): BoundField<PathValue<Input, Name>> {
	const { field, fieldState } = useController({ control: form.control, name })
	const { error } = fieldState

	return {
		value: field.value,
		onChange: field.onChange,
		ref: field.ref,
		error: error && (error.type === SENTENCE ? error.message : problemText(error.message))
	}
}

const TYPED_FIELDS = { text: TextField, date: DateField, time: TimeField }

type FormTextProps = Unbound<TextFieldProps> & { as?: keyof typeof TYPED_FIELDS; submitsForm?: boolean }

/** `as="date"` and `as="time"` add the system's picker. `submitsForm` makes the return key save. */
export function FormText<Input extends FieldValues, Output>(props: Binding<Input, Output> & FormTextProps): ReactNode {
	const { form, name, as = "text", submitsForm, ...rest } = props
	const { value, ...field } = useField(form, name)
	const Field = TYPED_FIELDS[as]

	return (
		<Field
			{...(submitsForm && { enterKeyHint: "done", onSubmitEditing: form.submit })}
			{...rest}
			{...field}
			value={String(value ?? "")}
			onChange={field.onChange as (text: string) => void}
		/>
	)
}

export function FormChoice<Input extends FieldValues, Output, Name extends Path<Input>>(
	props: Binding<Input, Output, Name> & Unbound<ChoiceFieldProps<PathValue<Input, Name>>>
): ReactNode {
	const { form, name, ...rest } = props
	const { ref, ...field } = useField(form, name)

	return (
		<ChoiceField
			{...rest}
			{...field}
		/>
	)
}

export function FormToggle<Input extends FieldValues, Output>(
	props: Binding<Input, Output> & Unbound<ToggleProps> & { as?: "switch" | "checkbox" }
): ReactNode {
	const { form, name, as = "switch", ...rest } = props
	const { value, onChange } = useField(form, name)
	const Toggle = as === "switch" ? SwitchRow : Checkbox

	return (
		<Toggle
			{...rest}
			value={Boolean(value)}
			onChange={onChange as (value: boolean) => void}
		/>
	)
}
