import { docType, emptyField, type VoucherFilter, voucherFilter, voucherSource } from "@bcs/shared/api/vouchers"
import { mapValues } from "es-toolkit/object/mapValues"
import { pickBy } from "es-toolkit/object/pickBy"
import { type ReactNode, useState } from "react"
import { useFormState } from "react-hook-form"
import { View } from "react-native"
import type { z } from "zod"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { Fold } from "@/features/vouchers/components/fold"
import type { VoucherSearch } from "@/features/vouchers/voucherSearch"
import { setVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { choicesOf } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { PickerField } from "@/ui/form/choiceField"
import { FormChoice, FormText, useField } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { type FormOf, useApiForm } from "@/ui/form/useApiForm"
import { openOverlay } from "@/ui/overlay/overlay.store"

type Draft = Record<keyof VoucherFilter, string>
type SearchForm = FormOf<Draft, VoucherFilter>

const UNFOLDED = ["dateFrom", "dateTo", "amountFrom", "amountTo", "counterparty", "docType"]

export function openSearchPanel(search: VoucherSearch, isAdmin: boolean): void {
	void openOverlay(close => (
		<SearchPanel
			search={search}
			isAdmin={isAdmin}
			close={close}
		/>
	))
}

function orAny(options: { value: string; label: string }[]): { value: string; label: string }[] {
	return [{ value: "", label: t("vouchers.search.any") }, ...options]
}

function Range({ form, range }: { form: SearchForm; range: "date" | "amount" | "received" | "saved" }): ReactNode {
	return (
		<View className="flex-row flex-wrap gap-3">
			{([`${range}From`, `${range}To`] as const).map(name => (
				<FormText
					key={name}
					form={form}
					name={name}
					label={t(`vouchers.search.${name}`)}
					className="min-w-40 flex-1"
					as={range === "amount" ? "text" : "date"}
					kind="number"
					submitsForm
				/>
			))}
		</View>
	)
}

function SearchPanel({ search, isAdmin, close }: { search: VoucherSearch; isAdmin: boolean; close: () => void }): ReactNode {
	const [submitterName, setSubmitterName] = useState(search.submitterName)

	const form = useApiForm({
		schema: voucherFilter as z.ZodType<VoucherFilter, Draft>,
		defaultValues: mapValues(voucherFilter.shape, (_, name) => String(search.filter[name] ?? "")),
		async save(filter) {
			setVoucherSearch({ filter: pickBy(filter, value => value !== undefined), submitterName })
			close()
		}
	})

	const { errors } = useFormState({ control: form.control })
	const submitter = useField(form, "submittedBy")

	async function pickSubmitter(): Promise<void> {
		const colleague = await pickColleague({ title: t("vouchers.search.submittedBy"), includeMe: true })

		if (colleague) {
			setSubmitterName(colleague.displayName)
			submitter.onChange(colleague.id)
		}
	}

	return (
		<FormSheet
			form={form}
			title={t("vouchers.search.title")}
			submitLabel={t("common.search")}
			worksOffline
			onClose={close}
		>
			<Range
				form={form}
				range="date"
			/>
			<Range
				form={form}
				range="amount"
			/>
			<FormText
				form={form}
				name="counterparty"
				label={t("vouchers.fields.counterparty")}
				submitsForm
			/>
			<FormChoice
				form={form}
				name="docType"
				label={t("vouchers.fields.docType")}
				options={orAny(choicesOf("docType", docType.options))}
			/>
			<Fold
				label={t("vouchers.search.more")}
				reveal={Object.keys({ ...search.filter, ...errors }).some(name => !UNFOLDED.includes(name))}
			>
				<FormChoice
					form={form}
					name="confirmed"
					label={t("vouchers.search.confirmed")}
					options={orAny([
						{ value: "false", label: t("vouchers.status.unconfirmed") },
						{ value: "true", label: t("vouchers.status.confirmed") }
					])}
				/>
				<FormChoice
					form={form}
					name="checked"
					label={t("monthEnd.checkedBy")}
					options={orAny([
						{ value: "false", label: t("monthEnd.notYet") },
						{ value: "true", label: t("monthEnd.checked") }
					])}
				/>
				<FormChoice
					form={form}
					name="empty"
					label={t("vouchers.search.empty")}
					options={orAny(emptyField.options.map(value => ({ value, label: t(`vouchers.fields.${value}`) })))}
				/>
				<FormChoice
					form={form}
					name="source"
					label={t("vouchers.fields.source")}
					options={orAny(choicesOf("source", voucherSource.options))}
				/>
				<PickerField
					label={t("vouchers.search.submittedBy")}
					text={submitter.value ? submitterName : t("vouchers.search.any")}
					onPress={pickSubmitter}
				/>
				<Range
					form={form}
					range="saved"
				/>
				<Range
					form={form}
					range="received"
				/>
				<FormText
					form={form}
					name="ledgerRef"
					label={t("vouchers.fields.ledgerRef")}
					kind="code"
					submitsForm
				/>
				<FormText
					form={form}
					name="registrationNumber"
					label={t("vouchers.fields.registrationNumber")}
					kind="code"
					submitsForm
				/>
				<FormText
					form={form}
					name="memo"
					label={t("vouchers.fields.memo")}
					submitsForm
				/>
				{isAdmin && (
					<FormChoice
						form={form}
						name="deleted"
						label={t("vouchers.search.deleted")}
						options={(["", "include", "only"] as const).map(value => ({
							value,
							label: t(`vouchers.search.deletedOptions.${value || "exclude"}`)
						}))}
					/>
				)}
			</Fold>
		</FormSheet>
	)
}
