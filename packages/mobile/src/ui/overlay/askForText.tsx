import type { ReactNode } from "react"
import { useFormState } from "react-hook-form"
import { z } from "zod"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { FormText } from "@/ui/form/fields"
import { FormError, SubmitButton } from "@/ui/form/submit"
import { useApiForm } from "@/ui/form/useApiForm"
import { closeUnlessDirty } from "@/ui/form/useLeaveGuard"
import { Dialog } from "@/ui/overlay/dialog"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

type TextQuestion = {
	title: string
	message?: string
	label: string
	hint?: string
	initial?: string
	confirmLabel?: string
	destructive?: boolean
	multiline?: boolean
	/** The shared rule for this text. */
	schema: z.ZodType<string, string>
	/** Runs while the dialog is open, so that a refusal appears beside the field and the text is kept. */
	save?: (text: string) => Promise<unknown>
}

/** Resolves with the text as the schema gives it, or undefined when cancelled. */
export function askForText(question: TextQuestion): Promise<string | undefined> {
	return openOverlay<string>(close => (
		<TextDialog
			question={question}
			close={close}
		/>
	))
}

function TextDialog({ question, close }: { question: TextQuestion; close: Close<string> }): ReactNode {
	const { title, message, label, hint, initial = "", confirmLabel, destructive, multiline, schema, save } = question
	const form = useApiForm({
		schema: z.object({ text: schema }),
		defaultValues: { text: initial },
		fieldFor: () => "text",
		save: async ({ text }) => {
			await save?.(text)
			close(text)
		}
	})
	const { isDirty } = useFormState({ control: form.control })

	return (
		<Dialog
			title={title}
			message={message}
			onClose={() => closeUnlessDirty(isDirty, close)}
			buttons={
				<>
					<Button
						variant="secondary"
						className="min-w-32 grow"
						label={t("common.cancel")}
						onPress={() => close()}
					/>
					<SubmitButton
						form={form}
						className="min-w-32 grow"
						label={confirmLabel}
						destructive={destructive}
						worksOffline={!save}
					/>
				</>
			}
		>
			<FormText
				form={form}
				name="text"
				label={label}
				hint={hint}
				multiline={multiline}
				autoFocus
				submitsForm={!multiline}
			/>
			<FormError form={form} />
		</Dialog>
	)
}
