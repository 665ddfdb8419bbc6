import { docType, type VoucherField, voucherSource } from "@bcs/shared/api/vouchers"
import { hasValidCheckDigit, parseRegistrationNumber } from "@bcs/shared/rules/registrationNumber"
import type { ComponentProps, ReactNode } from "react"
import { useFormState, useWatch } from "react-hook-form"
import { Fold } from "@/features/vouchers/components/fold"
import { Proposal } from "@/features/vouchers/components/proposal"
import { useNameSuggestions } from "@/features/vouchers/hooks/useNameSuggestions"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { attributeText, choicesOf } from "@/features/vouchers/voucherText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useWhyUnavailable } from "@/ui/controls/actions"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { FormChoice, FormText } from "@/ui/form/fields"
import { useWideLayout } from "@/ui/theme"

const FOLDED = ["source", "receivedDate", "registrationNumber", "ledgerRef", "memo"] as const

type ReadFieldProps = Pick<ComponentProps<typeof FormText>, "as" | "kind" | "trailing"> & {
	editor: VoucherEditor
	field: VoucherField
	suggested?: string[]
}

/** A field that recognition fills. On a PC, Enter in it saves and moves on. */
function ReadField({ editor, field, suggested, ...input }: ReadFieldProps): ReactNode {
	const { form, availability, saveAndNext } = editor
	const readOnly = useWhyUnavailable(availability) !== null
	const savesOnEnter = useWideLayout() && !readOnly

	return (
		<Proposal
			editor={editor}
			field={field}
			suggested={suggested}
		>
			<FormText
				{...input}
				form={form}
				name={field}
				label={t(`vouchers.fields.${field}`)}
				readOnly={readOnly}
				onSubmitEditing={savesOnEnter ? saveAndNext : undefined}
			/>
		</Proposal>
	)
}

/** The three that the law has vouchers found by. */
export function KeyFields(editor: VoucherEditor): ReactNode {
	const yen = (
		<Text
			aria-hidden
			tone="muted"
			className="pr-3"
		>
			{t("vouchers.yen")}
		</Text>
	)

	return (
		<>
			<ReadField
				editor={editor}
				field="txDate"
				as="date"
			/>
			<ReadField
				editor={editor}
				field="counterparty"
				suggested={useNameSuggestions(editor)}
			/>
			<ReadField
				editor={editor}
				field="amountYen"
				kind="number"
				trailing={yen}
			/>
		</>
	)
}

export function OtherFields(editor: VoucherEditor): ReactNode {
	const { form, voucher, availability } = editor
	const readOnly = useWhyUnavailable(availability) !== null
	const { errors, dirtyFields } = useFormState({ control: form.control })
	const registration = parseRegistrationNumber(useWatch({ control: form.control, name: "registrationNumber" }))
	const isDoubtful = "value" in registration && !hasValidCheckDigit(registration.value)
	const named = (name: VoucherField) => ({ form, name, label: t(`vouchers.fields.${name}`) })

	return (
		<>
			<Proposal
				editor={editor}
				field="docType"
			>
				<FormChoice
					{...named("docType")}
					{...availability}
					options={choicesOf("docType", docType.options)}
				/>
			</Proposal>
			<Fold
				label={t("vouchers.moreFields")}
				summary={joinFacts(...FOLDED.map(field => attributeText(voucher, field)))}
				reveal={isDoubtful || voucher.proposed.includes("source") || FOLDED.some(field => errors[field] || dirtyFields[field])}
			>
				<Proposal
					editor={editor}
					field="source"
				>
					<FormChoice
						{...named("source")}
						{...availability}
						options={choicesOf("source", voucherSource.options)}
					/>
				</Proposal>
				<FormText
					{...named("receivedDate")}
					as="date"
					readOnly={readOnly}
				/>
				<ReadField
					editor={editor}
					field="registrationNumber"
					kind="code"
				/>
				{isDoubtful && (
					<Notice
						kind="warning"
						message={t("vouchers.badCheckDigit")}
					/>
				)}
				<FormText
					{...named("ledgerRef")}
					kind="code"
					readOnly={readOnly}
				/>
				<FormText
					{...named("memo")}
					multiline
					readOnly={readOnly}
				/>
			</Fold>
			{voucher.confirmed && !readOnly && (
				<FormText
					form={form}
					name="reason"
					label={t("vouchers.reason")}
					hint={t("vouchers.reasonHint")}
				/>
			)}
		</>
	)
}
