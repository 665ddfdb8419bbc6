import { type AddressTest, addressTestQuery } from "@bcs/shared/api/networks"
import { ruleState } from "@bcs/shared/rules/networks"
import { uniq } from "es-toolkit/array/uniq"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ADDRESS_INPUT } from "@/features/networks/components/addressInput"
import { RuleRow } from "@/features/networks/components/ruleRow"
import { useAddressTest } from "@/features/networks/networks.queries"
import { addNetworkOf } from "@/features/networks/ruleActions"
import { t } from "@/lib/i18n/i18n"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { FormText } from "@/ui/form/fields"
import { SubmitButton } from "@/ui/form/submit"
import { useApiForm } from "@/ui/form/useApiForm"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

function Verdict({ test: { ip, enforced, rules } }: { test: AddressTest }): ReactNode {
	const active = rules.filter(rule => ruleState(rule, new Date()) === "active")
	const kind = active.length === 0 ? "nobody" : active.some(rule => rule.principalId === null) ? "everyone" : "some"
	const names = uniq(active.map(rule => rule.principalName)).join(t("networks.listSeparator"))

	return (
		<>
			<Notice
				kind={kind === "nobody" ? "warning" : "success"}
				title={ip}
				message={[t(`networks.test.${kind}`, { names }), ...(enforced ? [] : [t("networks.test.notEnforced")])].join("\n")}
				action={kind === "nobody" ? { label: t("networks.addRule"), onPress: () => addNetworkOf(ip) } : undefined}
			/>
			<View className="-mx-4">
				{rules.map(rule => (
					<RuleRow
						key={rule.id}
						rule={rule}
					/>
				))}
			</View>
		</>
	)
}

export function AddressTestScreen(): ReactNode {
	const [address, setAddress] = useState("")
	const query = useAddressTest(address)
	const form = useApiForm({ schema: addressTestQuery, defaultValues: { address: "" }, save: async typed => setAddress(typed.address) })

	return (
		<ScrollScreen>
			<FormText
				{...ADDRESS_INPUT}
				form={form}
				name="address"
				label={t("networks.test.address")}
				placeholder="203.0.113.5"
				hint={t("networks.test.hint")}
				submitsForm
			/>
			<SubmitButton
				form={form}
				label={t("networks.test.run")}
			/>
			{address !== "" && <Loaded query={query}>{test => <Verdict test={test} />}</Loaded>}
		</ScrollScreen>
	)
}
