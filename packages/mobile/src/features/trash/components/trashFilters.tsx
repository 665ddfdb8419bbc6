import type { Person } from "@bcs/shared/api/common"
import type { TrashFilter } from "@bcs/shared/api/trash"
import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { subDays } from "date-fns/subDays"
import type { ReactNode } from "react"
import { View } from "react-native"
import { askForDates } from "@/features/trash/components/datesSheet"
import { useDeleters } from "@/features/trash/trash.queries"
import { formatDate } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { type MenuEntry, openMenu } from "@/ui/overlay/menu"
import { classes } from "@/ui/theme"

export type Filters = { who?: Person; when?: Pick<TrashFilter, "dateFrom" | "dateTo"> & { label: string } }

/** Each as how many days ago it starts and ends. */
const PERIODS = { today: [0, 0], yesterday: [1, 1], week: [6, 0], month: [29, 0] } as const

export function TrashFilters({ filters, onChange }: { filters: Filters; onChange: (filters: Filters) => void }): ReactNode {
	const { who, when } = filters
	const deleters = useDeleters().items ?? []

	const people = [undefined, ...deleters].map(person => ({
		label: person?.displayName ?? t("trash.filter.anyone"),
		checked: person?.id === who?.id,
		onPress: () => onChange({ ...filters, who: person })
	}))

	const periods = Object.entries(PERIODS).map(([name, daysAgo]) => {
		const label = t(`trash.filter.${name as keyof typeof PERIODS}`)

		function choose(): void {
			const [dateFrom, dateTo] = daysAgo.map(days => dateInJapan(subDays(new Date(), days)))

			onChange({ ...filters, when: { label, dateFrom, dateTo } })
		}

		return { label, checked: when?.label === label, onPress: choose }
	})

	async function chooseDates(): Promise<void> {
		const dates = await askForDates(when)

		if (dates) {
			onChange({ ...filters, when: { ...dates, label: `${formatDate(dates.dateFrom)} – ${formatDate(dates.dateTo)}` } })
		}
	}

	return (
		<View className="flex-row gap-2 px-4">
			<FilterChip
				label={t("trash.deletedBy")}
				value={who?.displayName}
				entries={people}
			/>
			<FilterChip
				label={t("trash.filter.when")}
				value={when?.label}
				entries={[
					{ label: t("trash.filter.anyTime"), checked: !when, onPress: () => onChange({ ...filters, when: undefined }) },
					...periods,
					{ label: t("trash.filter.chooseDates"), onPress: chooseDates }
				]}
			/>
		</View>
	)
}

function FilterChip({ label, value, entries }: { label: string; value: string | undefined; entries: MenuEntry[] }): ReactNode {
	return (
		<Touchable
			aria-label={value ? `${label}: ${value}` : label}
			className="shrink justify-center"
			onPress={() => openMenu(label, entries)}
		>
			<View className={classes("flex-row items-center gap-1 rounded-full px-3 py-1.5", value ? "bg-action-fill" : "bg-field")}>
				<Text
					variant="label"
					tone={value ? "white" : "ink"}
					numberOfLines={1}
					className="shrink"
				>
					{value ?? label}
				</Text>
				<Icon
					name="chevron-down"
					size={14}
					tone={value ? "white" : "muted"}
				/>
			</View>
		</Touchable>
	)
}
