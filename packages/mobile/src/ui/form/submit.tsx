import type { ReactNode } from "react"
import { type FieldValues, useFormState } from "react-hook-form"
import { t } from "@/lib/i18n/i18n"
import type { Availability } from "@/ui/controls/actions"
import { Button } from "@/ui/controls/button"
import { Notice } from "@/ui/feedback/notice"
import type { FormOf } from "@/ui/form/useApiForm"

export type SubmitProps<Input extends FieldValues, Output> = Availability & {
	form: FormOf<Input, Output>
	label?: string
	destructive?: boolean
	worksOffline?: boolean
	className?: string
}

export function SubmitButton<Input extends FieldValues, Output>(props: SubmitProps<Input, Output>): ReactNode {
	const { form, label, needs, worksOffline, ...rest } = props
	const { isSubmitting } = useFormState({ control: form.control })

	return (
		<Button
			{...rest}
			label={label ?? t("common.save")}
			needs={{ online: !worksOffline, ...needs }}
			busy={isSubmitting}
			onPress={form.submit}
		/>
	)
}

/** A failure that belongs to no field. */
export function FormError<Input extends FieldValues, Output>({ form }: { form: FormOf<Input, Output> }): ReactNode {
	const { errors } = useFormState({ control: form.control })

	return errors.root?.message ? (
		<Notice
			kind="danger"
			message={errors.root.message}
		/>
	) : null
}
