import { type ReactNode, useState } from "react"
import { View } from "react-native"
import type { Move } from "@/features/moveIn/moves.store"
import { formatNumber } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { Facts } from "@/ui/lists/facts"

const OUTCOMES = ["created", "versioned", "unchanged", "skipped"] as const
const FIRST_SHOWN = 5
const MORE_SHOWN = 200

function PathList({ title, lines }: { title: string; lines: { path: string; note?: string }[] }): ReactNode {
	const [count, setCount] = useState(FIRST_SHOWN)

	if (lines.length === 0) {
		return null
	}

	return (
		<View className="gap-2">
			<Text
				role="heading"
				variant="label"
			>
				{title}
			</Text>
			{lines.slice(0, count).map(({ path, note }, index) => (
				<View key={index}>
					<Text
						selectable
						variant="small"
						tone={note ? "ink" : "muted"}
					>
						{path}
					</Text>
					{note && (
						<Text
							variant="caption"
							tone="danger"
						>
							{note}
						</Text>
					)}
				</View>
			))}
			{lines.length > count && (
				<Button
					variant="plain"
					className="-ml-4 self-start"
					label={t("moveIn.showMore")}
					onPress={() => setCount(count + MORE_SHOWN)}
				/>
			)}
		</View>
	)
}

function Verdict({ move: { failures, unsent, cutOffBy } }: { move: Move }): ReactNode {
	if (unsent.length > 0 || cutOffBy) {
		return (
			<Notice
				kind={cutOffBy ? "danger" : "warning"}
				title={t("moveIn.stopped")}
				message={cutOffBy ? t(cutOffBy) : t("moveIn.stoppedHint")}
			/>
		)
	}

	return (
		<Notice
			kind={failures.length > 0 ? "danger" : "success"}
			message={failures.length > 0 ? t("moveIn.someFailed", { count: failures.length }) : t("moveIn.complete")}
		/>
	)
}

export function MoveSummary({ move }: { move: Move }): ReactNode {
	const { counts, failures, litter, unsent } = move
	const shown = (count: number): string | null => (count > 0 ? t("moveIn.files", { count, number: formatNumber(count) }) : null)

	return (
		<View className="gap-4 px-4 py-2">
			<View className="gap-1">
				<Verdict move={move} />
				<Facts
					facts={[
						...OUTCOMES.map(outcome => ({ label: t(`moveIn.outcomes.${outcome}`), value: shown(counts[outcome]) })),
						{ label: t("moveIn.unsent"), value: shown(unsent.filter(({ kind }) => kind === "file").length) }
					]}
				/>
			</View>
			<PathList
				title={t("moveIn.failures", { number: formatNumber(failures.length) })}
				lines={failures.map(({ entry, reason }) => ({ path: entry.path, note: t(reason) }))}
			/>
			<PathList
				title={t("moveIn.litter", { number: formatNumber(litter.length) })}
				lines={litter.map(path => ({ path }))}
			/>
		</View>
	)
}
