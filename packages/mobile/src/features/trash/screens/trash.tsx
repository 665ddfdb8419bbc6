import { type ReactNode, useState } from "react"
import { editTrashDays } from "@/features/trash/components/trashDaysSheet"
import { type Filters, TrashFilters } from "@/features/trash/components/trashFilters"
import { TrashList } from "@/features/trash/components/trashList"
import { useTrash } from "@/features/trash/trash.queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { noResults } from "@/ui/feedback/emptyState"

export function TrashScreen(): ReactNode {
	const { user, organisation } = useMe()
	const [q, setQ] = useState("")
	const [filters, setFilters] = useState<Filters>({})
	const { who, when } = filters
	const list = useTrash({
		q: q || undefined,
		deletedBy: who?.id,
		dateFrom: when?.dateFrom,
		dateTo: when?.dateTo
	})
	const days = { count: organisation.trashDays }

	return (
		<TrashList
			title={t("trash.title")}
			list={list}
			search={{ label: t("trash.search"), onSearch: setQ }}
			menu={[
				user.role === "admin" && {
					label: t("trash.days.title"),
					hint: t("trash.days.current", days),
					icon: "time-outline",
					needs: { online: true },
					onPress: () => editTrashDays(organisation.trashDays)
				}
			]}
			empty={
				who || when
					? {
							...noResults(),
							message: t("trash.filter.none"),
							action: { label: t("trash.filter.clear"), onPress: () => setFilters({}) }
						}
					: q
						? noResults()
						: { icon: "trash-outline", title: t("trash.empty"), message: t("trash.emptyHint", days) }
			}
		>
			<TrashFilters
				filters={filters}
				onChange={setFilters}
			/>
		</TrashList>
	)
}
