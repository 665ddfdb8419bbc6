import type { PlanList, RewindPreview } from "@bcs/shared/api/rewind"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PlanCounts } from "@/features/rewind/components/planCounts"
import { PlanLineRow, type Ticks } from "@/features/rewind/components/planLineRow"
import { usePlanLines } from "@/features/rewind/rewind.queries"
import { counted } from "@/features/rewind/rewindText"
import { t } from "@/lib/i18n/i18n"
import { Segments } from "@/ui/controls/segments"
import { noResults } from "@/ui/feedback/emptyState"
import { PagedList } from "@/ui/lists/pagedList"
import { ScreenHeader } from "@/ui/screen/screenHeader"

type Props = {
	plan: RewindPreview | undefined
	error?: Error | null
	onRetry?: () => Promise<unknown>
	/** Without them the plan is a result, of which only what was left is listed. */
	ticks?: Ticks
	children: ReactNode
}

/** The items of a plan, a page at a time: what changes, what is left and why, and what was purged. */
export function PlanLines({ plan, error, onRetry, ticks, children }: Props): ReactNode {
	const [chosen, setChosen] = useState<PlanList>("changes")
	const [q, setQ] = useState("")
	const sizes = { changes: (ticks && plan?.changeCount) ?? 0, left: plan?.counts.left ?? 0, purged: plan?.counts.purged ?? 0 }
	const tabs = (["changes", "left", "purged"] as const).filter(tab => sizes[tab] > 0)
	const tab = tabs.includes(chosen) ? chosen : (tabs[0] ?? "changes")
	const lines = usePlanLines(plan?.planId, tab, q)

	return (
		<>
			<ScreenHeader search={{ label: t("trash.rewind.search"), onSearch: setQ }} />
			<PagedList
				list={
					plan
						? { ...lines, refetch: onRetry && !lines.error ? onRetry : lines.refetch }
						: { items: undefined, error, refetch: onRetry }
				}
				keyOf={line => line.id}
				renderItem={line => (
					<PlanLineRow
						line={line}
						ticks={ticks}
					/>
				)}
				empty={
					q
						? noResults()
						: { icon: "checkmark-circle-outline", title: t("trash.rewind.nothing"), message: t("trash.rewind.nothingHint") }
				}
				header={
					<View className="w-full max-w-2xl gap-3 self-center px-4 py-2">
						{!q && children}
						{!q && plan && <PlanCounts counts={plan.counts} />}
						{tabs.length > 1 && (
							<Segments
								options={tabs.map(value => ({ value, label: t(`trash.rewind.tabs.${value}`, counted(sizes[value])) }))}
								value={tab}
								onChange={setChosen}
							/>
						)}
					</View>
				}
			/>
		</>
	)
}
