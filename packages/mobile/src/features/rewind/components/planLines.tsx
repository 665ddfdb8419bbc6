import type { LeftItem, RewindChange, RewindPreview } from "@bcs/shared/api/rewind"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PlanCounts } from "@/features/rewind/components/planCounts"
import { changeLines, counted } from "@/features/rewind/rewindText"
import { t } from "@/lib/i18n/i18n"
import { Segments } from "@/ui/controls/segments"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"

type Tab = "changes" | "left" | "purged"
type Props = { plan: RewindPreview | undefined; error: Error | null; onRetry: () => Promise<unknown>; children: ReactNode }

/** Every item of a plan: what changes, what is left and why, and what was purged. */
export function PlanLines({ plan, error, onRetry, children }: Props): ReactNode {
	const [chosen, setChosen] = useState<Tab>("changes")

	const lines: Record<Tab, (RewindChange | LeftItem)[]> = {
		changes: plan?.changes ?? [],
		left: plan?.left.filter(item => item.reason !== "purged") ?? [],
		purged: plan?.left.filter(item => item.reason === "purged") ?? []
	}

	const tabs = (["changes", "left", "purged"] as const).filter(tab => lines[tab].length > 0)
	const tab = tabs.includes(chosen) ? chosen : (tabs[0] ?? "changes")

	return (
		<PagedList
			list={{ items: plan && lines[tab], error, refetch: onRetry }}
			keyOf={line => line.id}
			renderItem={line => <PlanLine line={line} />}
			empty={{ icon: "checkmark-circle-outline", title: t("trash.rewind.nothing"), message: t("trash.rewind.nothingHint") }}
			header={
				<View className="w-full max-w-2xl gap-3 self-center px-4 py-2">
					{children}
					{plan && <PlanCounts counts={plan.counts} />}
					{plan && plan.left.length > 0 && (
						<Segments
							options={tabs.map(value => ({ value, label: t(`trash.rewind.tabs.${value}`, counted(lines[value].length)) }))}
							value={tab}
							onChange={setChosen}
						/>
					)}
				</View>
			}
		/>
	)
}

function PlanLine({ line }: { line: RewindChange | LeftItem }): ReactNode {
	const isLeft = "reason" in line

	return (
		<ItemRow
			isFileName
			title={line.name}
			subtitle={line.folderName ?? undefined}
			leading={
				<ItemIcon
					kind={line.kind}
					name={line.name}
				/>
			}
		>
			{(isLeft ? [t(`trash.rewind.left.${line.reason}`)] : changeLines(line)).map(text => (
				<Text
					key={text}
					variant="caption"
					tone={isLeft ? "warning" : "ink"}
				>
					{text}
				</Text>
			))}
		</ItemRow>
	)
}
