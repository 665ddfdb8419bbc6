import type { CreateIpRuleBody, IpRule } from "@bcs/shared/api/networks"
import { networkAround } from "@bcs/shared/rules/addresses"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { ADDRESS_INPUT } from "@/features/networks/components/addressInput"
import { RangePreview } from "@/features/networks/components/rangePreview"
import { RuleOptions } from "@/features/networks/components/ruleOptions"
import { createIpRule, rangesOpenTo, useEnforcement, useRule, useRules } from "@/features/networks/networks.queries"
import { fieldsOf, type RuleFields, ruleForm } from "@/features/networks/ruleForm"
import { saveRuleEdit } from "@/features/networks/saveRuleEdit"
import { ExplainedError } from "@/lib/api/errorText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, type ScreenProps } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Loaded } from "@/ui/feedback/loaded"
import { FormText, FormToggle } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { type ApiForm, useApiForm } from "@/ui/form/useApiForm"

function RuleForm({ existing, cidr: suggested }: { existing?: IpRule; cidr?: string }): ReactNode {
	// A refresh does not refill the form, so a save compares with the rule as it was on opening.
	const [before] = useState(existing)
	const rule: Partial<IpRule> = before ?? { cidr: suggested }
	const form: ApiForm<RuleFields, CreateIpRuleBody> = useApiForm({
		schema: ruleForm,
		defaultValues: fieldsOf(rule),
		async save(body) {
			if (!before) {
				await createIpRule(body)
				showToast(t("networks.added"))
			} else if (!(await saveRuleEdit(before, body, form.getValues("principal")?.name ?? null))) {
				throw new ExplainedError(t("networks.form.notSaved"))
			}

			goBack()
		}
	})
	const [cidr, anyNetwork, principal] = useWatch({ control: form.control, name: ["cidr", "anyNetwork", "principal"] })
	const [unfolded, setUnfolded] = useState(rule.id !== undefined)
	const others = useRules().items?.filter(other => other.id !== rule.id) ?? []
	const ip = useEnforcement().data?.ip

	return (
		<FormScreen form={form}>
			{!(anyNetwork && principal) && (
				<>
					<FormText
						{...ADDRESS_INPUT}
						form={form}
						name="cidr"
						label={t("networks.form.cidr")}
						placeholder="203.0.113.0/24"
						hint={cidr ? undefined : t("networks.form.cidrHint")}
					/>
					{ip && !cidr && (
						<Button
							variant="secondary"
							icon="locate-outline"
							label={t("networks.form.useMine")}
							onPress={() => form.setValue("cidr", networkAround(ip), { shouldDirty: true, shouldValidate: true })}
						/>
					)}
					<RangePreview
						typed={cidr}
						others={rangesOpenTo(others, principal?.id ?? null)}
					/>
				</>
			)}
			<FormText
				form={form}
				name="label"
				label={t("networks.form.label")}
				placeholder={t("networks.form.labelExample")}
				submitsForm
			/>
			{unfolded ? (
				<RuleOptions
					form={form}
					currentEnd={rule.expiresAt}
				/>
			) : (
				<Button
					variant="plain"
					icon="chevron-down"
					className="-ml-4 self-start"
					label={t("networks.form.more")}
					onPress={() => setUnfolded(true)}
				/>
			)}
			{rule.id !== undefined && (
				<FormToggle
					form={form}
					name="enabled"
					label={t("networks.form.enabled")}
				/>
			)}
		</FormScreen>
	)
}

export function NewRuleScreen({ route }: ScreenProps<"NewIpRule">): ReactNode {
	return <RuleForm cidr={route.params?.cidr} />
}

export function EditRuleScreen({ route }: ScreenProps<"IpRule">): ReactNode {
	const query = useRule(route.params.ruleId)

	return <Loaded query={query}>{rule => <RuleForm existing={rule} />}</Loaded>
}
