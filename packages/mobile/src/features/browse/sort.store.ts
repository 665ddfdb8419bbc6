import type { ChildrenQuery } from "@bcs/shared/api/files"
import { create } from "zustand"
import { t } from "@/lib/i18n/i18n"
import { preferences } from "@/lib/storage/preferences"
import { openMenu } from "@/ui/overlay/menu"

export type Order = Pick<ChildrenQuery, "direction"> & { sort: Exclude<ChildrenQuery["sort"], "updatedAt"> }

export const ORDERS: Order[] = [
	{ sort: "name", direction: "asc" },
	{ sort: "name", direction: "desc" },
	{ sort: "modifiedAt", direction: "desc" },
	{ sort: "modifiedAt", direction: "asc" },
	{ sort: "size", direction: "desc" },
	{ sort: "size", direction: "asc" }
]

// An earlier release sorted by the time of the upload.
export const useSort = create<Order>(
	() => JSON.parse(preferences.getString("sort")?.replace("updatedAt", "modifiedAt") ?? "null") ?? ORDERS[0]
)

useSort.subscribe(order => preferences.set("sort", JSON.stringify(order)))

export function chooseSort(): void {
	const current = useSort.getState()

	openMenu(
		t("files.sort"),
		ORDERS.map(({ sort, direction }) => ({
			label: t(`files.orders.${sort}.${direction}`),
			checked: sort === current.sort && direction === current.direction,
			onPress: () => useSort.setState({ sort, direction })
		}))
	)
}
