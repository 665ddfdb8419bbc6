import { auditAction, type AuditAction } from "@bcs/shared/api/audit"
import { typedDate } from "@bcs/shared/rules/typedValues"
import type { ReactNode } from "react"
import { z } from "zod"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { pickFile } from "@/features/browse/pickers/pickFile"
import { pickDevice } from "@/features/devices/components/pickDevice"
import { t } from "@/lib/i18n/i18n"
import { PickerField } from "@/ui/form/choiceField"
import { FormChoice, FormText, useField } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { type FormOf, useApiForm } from "@/ui/form/useApiForm"
import { openOverlay, type Close } from "@/ui/overlay/overlay.store"

export type Subject = { id: string; name: string }

type SubjectName = "member" | "device" | "file"

export type AuditChoice = Record<SubjectName, Subject | null> & { action: AuditAction | ""; dateFrom: string; dateTo: string }

export const EVERYTHING: AuditChoice = { member: null, device: null, file: null, action: "", dateFrom: "", dateTo: "" }

const PICKERS: Record<SubjectName, (title: string) => Promise<Subject | undefined>> = {
	async member(title) {
		const member = await pickColleague({ title, includeMe: true, includeDisabled: true })

		return member && { id: member.id, name: member.displayName }
	},
	device: () => pickDevice(),
	file: title => pickFile({ title })
}

const optionalDate = z
	.string()
	.trim()
	.transform(text => text || undefined)
	.pipe(typedDate.optional() as z.ZodType<string | undefined, string | undefined>)
	.transform(date => date ?? "")

const schema = z.object({
	member: z.custom<Subject | null>(),
	device: z.custom<Subject | null>(),
	file: z.custom<Subject | null>(),
	action: auditAction.or(z.literal("")),
	dateFrom: optionalDate,
	dateTo: optionalDate
})

export function chooseAuditFilter(current: AuditChoice): Promise<AuditChoice | undefined> {
	return openOverlay<AuditChoice>(close => (
		<FilterSheet
			current={current}
			close={close}
		/>
	))
}

function SubjectField({ form, name }: { form: FormOf<AuditChoice, AuditChoice>; name: SubjectName }): ReactNode {
	const { value, onChange } = useField(form, name)
	const label = t(name === "device" ? "audit.device" : `audit.fields.${name}`)

	return (
		<PickerField
			label={label}
			text={value?.name}
			placeholder={t("audit.any")}
			onPress={async () => onChange((await PICKERS[name](label)) ?? value)}
			onClear={() => onChange(null)}
		/>
	)
}

function FilterSheet({ current, close }: { current: AuditChoice; close: Close<AuditChoice> }): ReactNode {
	const form = useApiForm({ schema, defaultValues: current, save: async choice => close(choice) })

	return (
		<FormSheet
			form={form}
			title={t("audit.filter")}
			submitLabel={t("audit.apply")}
			worksOffline
			onClose={close}
		>
			{(["member", "device", "file"] as const).map(name => (
				<SubjectField
					key={name}
					form={form}
					name={name}
				/>
			))}
			<FormChoice
				form={form}
				name="action"
				label={t("audit.action")}
				options={[
					{ value: "", label: t("audit.any") },
					...auditAction.options.map(value => ({ value, label: t(`audit.actions.${value}.label`) }))
				]}
			/>
			<FormText
				form={form}
				name="dateFrom"
				as="date"
				label={t("audit.fields.dateFrom")}
			/>
			<FormText
				form={form}
				name="dateTo"
				as="date"
				label={t("audit.fields.dateTo")}
			/>
		</FormSheet>
	)
}
