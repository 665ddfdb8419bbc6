import { toCidr } from "@bcs/shared/rules/addresses"
import { MAX_RULES_AT_ONCE, warningsFor } from "@bcs/shared/rules/networks"
import { type ListLine, parseRuleList } from "@bcs/shared/rules/ruleList"
import { sortBy } from "es-toolkit/array/sortBy"
import { type ReactNode, useDeferredValue, useState } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"
import { createIpRules, type NamedRange, rangesOpenTo, useRules } from "@/features/networks/networks.queries"
import { pastedRules } from "@/features/networks/ruleForm"
import { warningText } from "@/features/networks/ruleText"
import { ExplainedError, problemText } from "@/lib/api/errorText"
import { showToast } from "@/lib/device/toast"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { FormText } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"

const LINES_A_PAGE = 50

const LOOKS = {
	refused: { icon: "close-circle", tone: "danger", rank: 0 },
	warned: { icon: "warning", tone: "warning", rank: 1 },
	rule: { icon: "checkmark-circle", tone: "success", rank: 2 },
	skipped: { icon: "remove-circle-outline", tone: "muted", rank: 2 }
} as const

type Verdict = { number: number; kind: keyof typeof LOOKS; title: string; remarks: string[] }

/** The lines that need attention come first. */
function judge(lines: ListLine[], existing: NamedRange[]): Verdict[] {
	const others = [...existing]

	const verdicts = lines.map((line): Verdict => {
		const { number } = line

		if (line.verdict !== "rule") {
			const remark = line.verdict === "refused" ? problemText(line.problem) : t("networks.paste.skipped")

			return { number, kind: line.verdict, title: line.text, remarks: [remark] }
		}

		const remarks = warningsFor(line.range, others).map(warningText)

		others.push({ range: line.range, name: line.label || toCidr(line.range) })

		return { number, kind: remarks.length > 0 ? "warned" : "rule", title: joinFacts(toCidr(line.range), line.label), remarks }
	})

	return sortBy(verdicts, [verdict => LOOKS[verdict.kind].rank])
}

async function saveList({ text }: { text: string }): Promise<void> {
	const lines = parseRuleList(text)
	const rules = lines.flatMap(line => (line.verdict === "rule" ? { cidr: toCidr(line.range), label: line.label } : []))
	const count = lines.filter(line => line.verdict === "refused").length

	if (count > 0 || rules.length === 0) {
		throw new ExplainedError(count > 0 ? t("networks.paste.mend", { count }) : problemText("address_malformed"))
	}

	await createIpRules(rules)
	showToast(t("networks.added"))
	goBack()
}

function VerdictLine({ verdict: { number, kind, title, remarks } }: { verdict: Verdict }): ReactNode {
	return (
		<View
			role="listitem"
			className="flex-row gap-3"
		>
			<Icon
				name={LOOKS[kind].icon}
				tone={LOOKS[kind].tone}
				size={20}
			/>
			<View className="flex-1">
				<Text
					variant="small"
					numberOfLines={2}
				>
					{title}
				</Text>
				<Text
					variant="caption"
					tone={kind === "refused" ? "danger" : "muted"}
				>
					{joinFacts(t("networks.paste.line", { number }), ...remarks)}
				</Text>
			</View>
		</View>
	)
}

export function PasteRulesScreen(): ReactNode {
	const form = useApiForm({ schema: pastedRules, defaultValues: { text: "" }, save: saveList })
	const lines = parseRuleList(useDeferredValue(useWatch({ control: form.control, name: "text" })))
	const existing = rangesOpenTo(useRules().items ?? [], null)
	const [shown, setShown] = useState(LINES_A_PAGE)
	const count = lines.filter(line => line.verdict !== "skipped").length
	const isTooLong = count > MAX_RULES_AT_ONCE
	const verdicts = isTooLong ? [] : judge(lines, existing)

	return (
		<FormScreen
			form={form}
			submitLabel={count > 0 ? t("networks.paste.add", { count }) : t("common.add")}
			blockedBecause={isTooLong && problemText("too_many_lines")}
			footer={
				<>
					<View
						role={verdicts.length > 0 ? "list" : undefined}
						className="gap-3"
					>
						{verdicts.slice(0, shown).map(verdict => (
							<VerdictLine
								key={verdict.number}
								verdict={verdict}
							/>
						))}
					</View>
					{verdicts.length > shown && (
						<Button
							variant="plain"
							label={t("networks.andMore", { count: verdicts.length - shown })}
							onPress={() => setShown(shown + LINES_A_PAGE)}
						/>
					)}
				</>
			}
		>
			<FormText
				form={form}
				name="text"
				kind="code"
				multiline
				style={{ maxHeight: 220 }}
				numberOfLines={6}
				label={t("networks.paste.label")}
				placeholder={t("networks.paste.example")}
				hint={isTooLong ? problemText("too_many_lines") : t("networks.paste.hint")}
			/>
		</FormScreen>
	)
}
