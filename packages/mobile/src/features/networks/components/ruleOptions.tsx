import type { CreateIpRuleBody } from "@bcs/shared/api/networks"
import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { pickDevice } from "@/features/devices/components/pickDevice"
import { useAllGroups } from "@/features/members/members.queries"
import type { RuleFields } from "@/features/networks/ruleForm"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { PickerField } from "@/ui/form/choiceField"
import { FormChoice, FormText, FormToggle, useField } from "@/ui/form/fields"
import type { FormOf } from "@/ui/form/useApiForm"
import { openMenu } from "@/ui/overlay/menu"

type Props = { form: FormOf<RuleFields, CreateIpRuleBody>; currentEnd?: string | null }

/** Whom a rule is for, and how long. */
export function RuleOptions({ form, currentEnd }: Props): ReactNode {
	const { value: principal, onChange } = useField(form, "principal")
	const ends = useWatch({ control: form.control, name: "ends" })
	const groups = useAllGroups().items ?? []

	async function chooseMember(): Promise<void> {
		const member = await pickColleague({ title: t("networks.form.oneMember"), includeMe: true })

		if (member) {
			onChange({ type: "user", id: member.id, name: member.displayName })
		}
	}

	async function chooseDevice(): Promise<void> {
		const device = await pickDevice("approved")

		if (device) {
			onChange({ type: "device", id: device.id, name: `${device.name} (${device.user.displayName})` })
		}
	}

	function choosePrincipal(): void {
		openMenu(t("networks.form.appliesTo"), [
			{ label: t("networks.everyone"), icon: "business-outline", checked: principal === null, onPress: () => onChange(null) },
			{ label: t("networks.form.oneMember"), icon: "person-outline", checked: principal?.type === "user", onPress: chooseMember },
			{
				label: t("networks.form.oneDevice"),
				icon: "phone-portrait-outline",
				checked: principal?.type === "device",
				onPress: chooseDevice
			},
			...groups
				.filter(group => group.builtIn !== "everyone")
				.map(({ id, name }) => ({
					label: name,
					icon: "people-outline" as const,
					checked: principal?.id === id,
					onPress: () => onChange({ type: "group", id, name })
				}))
		])
	}

	return (
		<>
			<PickerField
				label={t("networks.form.appliesTo")}
				text={principal?.name ?? t("networks.everyone")}
				onPress={choosePrincipal}
			/>
			{principal && (
				<FormToggle
					form={form}
					name="anyNetwork"
					label={t("networks.anyNetwork")}
					hint={t("networks.form.anyHint")}
				/>
			)}
			<FormChoice
				form={form}
				name="ends"
				label={t("networks.form.ends")}
				options={compact([
					currentEnd ? { value: "kept" as const, label: formatDateTime(currentEnd) } : null,
					...(["never", "day", "week", "date"] as const).map(value => ({ value, label: t(`networks.form.endings.${value}`) }))
				])}
			/>
			{ends === "date" && (
				<FormText
					form={form}
					name="lastDay"
					as="date"
					label={t("networks.form.lastDay")}
					hint={t("networks.form.lastDayHint")}
				/>
			)}
		</>
	)
}
