import type { ReactNode } from "react"
import { type FieldValues, useFormState } from "react-hook-form"
import { View } from "react-native"
import { FormError, SubmitButton, type SubmitProps } from "@/ui/form/submit"
import { closeUnlessDirty, useLeaveGuard } from "@/ui/form/useLeaveGuard"
import { Sheet } from "@/ui/overlay/sheet"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

type Props<Input extends FieldValues, Output> = Omit<SubmitProps<Input, Output>, "label"> & { submitLabel?: string; children: ReactNode }

/** Fields, the form's error and its button, with the question about unsaved changes. For a screen that brings its own scrolling. */
export function FormBody<Input extends FieldValues, Output>(
	props: Props<Input, Output> & { /** Leaving loses the record itself, so it asks even if nothing was typed. */ isUnsaved?: boolean }
): ReactNode {
	const { children, submitLabel, isUnsaved = false, ...submit } = props
	const { isDirty, isSubmitting } = useFormState({ control: submit.form.control })

	// While saving, `save` itself may leave the screen.
	useLeaveGuard((isDirty || isUnsaved) && !isSubmitting)

	return (
		<>
			{children}
			<FormError form={submit.form} />
			<SubmitButton
				{...submit}
				label={submitLabel}
			/>
		</>
	)
}

/** `footer` stands under the button, for a second action such as Delete. */
export function FormScreen<Input extends FieldValues, Output>({
	footer,
	...body
}: Props<Input, Output> & { footer?: ReactNode }): ReactNode {
	return (
		<ScrollScreen>
			<FormBody {...body} />
			{footer}
		</ScrollScreen>
	)
}

/** A short form inside `openOverlay`. */
export function FormSheet<Input extends FieldValues, Output>(
	props: Props<Input, Output> & { title: string; onClose: () => void }
): ReactNode {
	const { title, onClose, children, submitLabel, ...submit } = props
	const { isDirty } = useFormState({ control: submit.form.control })

	return (
		<Sheet
			title={title}
			onClose={() => closeUnlessDirty(isDirty, onClose)}
			footer={
				<SubmitButton
					{...submit}
					label={submitLabel}
				/>
			}
		>
			<View className="gap-4 px-4 py-1">
				{children}
				<FormError form={submit.form} />
			</View>
		</Sheet>
	)
}
