import { firstAddress, lastAddress, sizeOf, toCidr } from "@bcs/shared/rules/addresses"
import { warningsFor } from "@bcs/shared/rules/networks"
import { parseRange } from "@bcs/shared/rules/typedRange"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { NamedRange } from "@/features/networks/networks.queries"
import { warningText } from "@/features/networks/ruleText"
import { formatNumber, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"

/** The range that the typed text will be saved as. Errors show only on saving, since half-typed text is never valid. */
export function RangePreview({ typed, others }: { typed: string; others: NamedRange[] }): ReactNode {
	const parsed = parseRange(typed)

	if ("problem" in parsed) {
		return null
	}

	const { range, hostBitsDropped } = parsed
	const isSingle = range.prefix === range.bits
	const span = t("networks.form.span", { first: firstAddress(range), last: lastAddress(range) })

	return (
		<>
			<View
				aria-live="polite"
				className="gap-0.5 rounded-2xl bg-card p-3"
			>
				<Text variant="label">{t("networks.form.savedAs", { cidr: toCidr(range) })}</Text>
				<Text
					variant="small"
					tone="muted"
				>
					{isSingle
						? t("networks.form.single", { ip: firstAddress(range) })
						: joinFacts(span, range.bits === 32 && t("networks.form.size", { size: formatNumber(Number(sizeOf(range))) }))}
				</Text>
				{hostBitsDropped && (
					<Text
						variant="small"
						tone="muted"
					>
						{t("networks.form.rounded")}
					</Text>
				)}
			</View>
			{warningsFor(range, others).map(warning => (
				<Notice
					key={warning.kind}
					kind="warning"
					message={warningText(warning)}
				/>
			))}
		</>
	)
}
