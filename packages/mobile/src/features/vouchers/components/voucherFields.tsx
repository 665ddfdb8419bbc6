import { docType, type VoucherField, voucherSource } from "@bcs/shared/api/vouchers"
import { hasValidCheckDigit, parseRegistrationNumber } from "@bcs/shared/rules/registrationNumber"
import type { ReactNode } from "react"
import { useFormState, useWatch } from "react-hook-form"
import { Fold } from "@/features/vouchers/components/fold"
import { Proposal } from "@/features/vouchers/components/proposal"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { attributeText, choicesOf } from "@/features/vouchers/voucherText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useWhyUnavailable } from "@/ui/controls/actions"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { FormChoice, FormText } from "@/ui/form/fields"

const FOLDED = ["source", "receivedDate", "registrationNumber", "ledgerRef", "memo"] as const

export function VoucherFields({ form, voucher, availability }: VoucherEditor): ReactNode {
	const readOnly = useWhyUnavailable(availability) !== null
	const { errors } = useFormState({ control: form.control })
	const registration = parseRegistrationNumber(useWatch({ control: form.control, name: "registrationNumber" }))
	const isDoubtful = "value" in registration && !hasValidCheckDigit(registration.value)
	const named = (name: VoucherField) => ({ form, name, label: t(`vouchers.fields.${name}`) })
	const proposal = (field: VoucherField, input: ReactNode): ReactNode => (
		<Proposal
			form={form}
			voucher={voucher}
			field={field}
		>
			{input}
		</Proposal>
	)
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
			{proposal(
				"txDate",
				<FormText
					{...named("txDate")}
					as="date"
					readOnly={readOnly}
				/>
			)}
			{proposal(
				"counterparty",
				<FormText
					{...named("counterparty")}
					readOnly={readOnly}
				/>
			)}
			{proposal(
				"amountYen",
				<FormText
					{...named("amountYen")}
					kind="number"
					trailing={yen}
					readOnly={readOnly}
				/>
			)}
			{proposal(
				"docType",
				<FormChoice
					{...named("docType")}
					{...availability}
					options={choicesOf("docType", docType.options)}
				/>
			)}
			<Fold
				label={t("vouchers.moreFields")}
				summary={joinFacts(...FOLDED.map(field => attributeText(voucher, field)))}
				reveal={isDoubtful || FOLDED.some(field => errors[field])}
			>
				<FormChoice
					{...named("source")}
					{...availability}
					options={choicesOf("source", voucherSource.options)}
				/>
				<FormText
					{...named("receivedDate")}
					as="date"
					readOnly={readOnly}
				/>
				{proposal(
					"registrationNumber",
					<FormText
						{...named("registrationNumber")}
						kind="code"
						readOnly={readOnly}
					/>
				)}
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
