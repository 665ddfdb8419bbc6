import type { CreateIpRuleBody, IpRule } from "@bcs/shared/api/networks"
import { networkAround } from "@bcs/shared/rules/addresses"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { ADDRESS_INPUT } from "@/features/networks/components/addressInput"
import { RangePreview } from "@/features/networks/components/rangePreview"
import { RuleOptions } from "@/features/networks/components/ruleOptions"
import { createIpRule, rangesOpenTo, useEnforcement, useRule, useRules } from "@/features/networks/networks.queries"
import { updateRule } from "@/features/networks/ruleActions"
import { fieldsOf, ruleForm } from "@/features/networks/ruleForm"
import { ExplainedError } from "@/lib/api/errorText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, type ScreenProps } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Loaded } from "@/ui/feedback/loaded"
import { FormText, FormToggle } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"

async function saveRule(id: string | undefined, body: CreateIpRuleBody): Promise<void> {
	if (!id) {
		await createIpRule(body)
		showToast(t("networks.added"))
	} else if (!(await updateRule(id, body))) {
		throw new ExplainedError(t("networks.form.notSaved"))
	}

	goBack()
}

function RuleForm({ rule }: { rule: Partial<IpRule> }): ReactNode {
	const form = useApiForm({ schema: ruleForm, defaultValues: fieldsOf(rule), save: body => saveRule(rule.id, body) })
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
	return <RuleForm rule={{ cidr: route.params?.cidr }} />
}

export function EditRuleScreen({ route }: ScreenProps<"IpRule">): ReactNode {
	// A form filled from a remembered copy would undo another administrator's change.
	const query = useRule(route.params.ruleId)

	return <Loaded query={query}>{rule => <RuleForm rule={rule} />}</Loaded>
}
