import { auditAction, type AuditAction } from "@bcs/shared/api/audit"
import type { Person } from "@bcs/shared/api/common"
import { typedDate } from "@bcs/shared/rules/typedValues"
import type { ReactNode } from "react"
import { z } from "zod"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { t } from "@/lib/i18n/i18n"
import { PickerField } from "@/ui/form/choiceField"
import { FormChoice, FormText, useField } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { openOverlay, type Close } from "@/ui/overlay/overlay.store"

export type AuditChoice = { member: Person | null; action: AuditAction | ""; dateFrom: string; dateTo: string }

export const EVERYTHING: AuditChoice = { member: null, action: "", dateFrom: "", dateTo: "" }

const optionalDate = z
	.string()
	.trim()
	.transform(text => text || undefined)
	.pipe(typedDate.optional() as z.ZodType<string | undefined, string | undefined>)
	.transform(date => date ?? "")

const schema = z.object({
	member: z.custom<Person | null>(),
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

function FilterSheet({ current, close }: { current: AuditChoice; close: Close<AuditChoice> }): ReactNode {
	const form = useApiForm({ schema, defaultValues: current, save: async choice => close(choice) })
	const member = useField(form, "member")

	return (
		<FormSheet
			form={form}
			title={t("audit.filter")}
			submitLabel={t("audit.apply")}
			worksOffline
			onClose={close}
		>
			<PickerField
				label={t("audit.fields.member")}
				text={member.value?.displayName}
				placeholder={t("audit.any")}
				onPress={async () =>
					member.onChange(
						(await pickColleague({ title: t("audit.fields.member"), includeMe: true, includeDisabled: true })) ?? member.value
					)
				}
			/>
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
