import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { Cell, type Column, type Direction, type TableOrder } from "@/ui/table/column"
import { TableCheckbox } from "@/ui/table/tableCheckbox"
import { classes } from "@/ui/theme"

type Props<Item, Sort> = {
	columns: Column<Item, Sort>[]
	order?: TableOrder<Sort | string>
	onSort?: (order: TableOrder<Sort>) => void
	/** For rows that have a checkbox. */
	selectAll?: { checked: boolean; onPress: () => unknown }
	/** Leaves room for the rows' ellipsis. */
	hasMenus?: boolean
}

type HeadingProps<Sort> = { column: Column<never, Sort>; direction?: Direction; onSort?: (order: TableOrder<Sort>) => void }

/** With a browser's scroll bar beside the rows, the headings still stand over their columns. */
const SCROLL_BAR_ROOM = "overflow-hidden web:[scrollbar-gutter:stable]"

const REVERSED = { asc: "desc", desc: "asc" } as const

function Heading<Sort>({ column: { label, order, alignRight }, direction, onSort }: HeadingProps<Sort>): ReactNode {
	const text = (
		<Text
			variant="label"
			tone={direction ? "ink" : "muted"}
			numberOfLines={1}
		>
			{label}
		</Text>
	)

	if (!order || !onSort) {
		return text
	}

	return (
		<Touchable
			repeatable
			aria-label={t(direction ? `common.sortedBy.${direction}` : "common.sortBy", { column: label })}
			className={classes("flex-1 items-center gap-1", alignRight ? "flex-row-reverse" : "flex-row")}
			onPress={() => onSort(direction ? { ...order, direction: REVERSED[direction] } : order)}
		>
			{text}
			{direction && (
				<Icon
					name={direction === "asc" ? "arrow-up" : "arrow-down"}
					size={14}
				/>
			)}
		</Touchable>
	)
}

/** Stands above the list, so that it stays in view. */
export function TableHeader<Item, Sort>({ columns, order, onSort, selectAll, hasMenus }: Props<Item, Sort>): ReactNode {
	return (
		<View className={classes("min-h-11 flex-row border-b border-separator pl-2", hasMenus ? "pr-13" : "pr-2", SCROLL_BAR_ROOM)}>
			{selectAll && (
				<TableCheckbox
					{...selectAll}
					label={t("files.selectAll")}
				/>
			)}
			{columns.map(column => (
				<Cell
					key={column.label}
					column={column}
				>
					<Heading
						column={column}
						direction={order?.sort === column.order?.sort ? order?.direction : undefined}
						onSort={onSort}
					/>
				</Cell>
			))}
		</View>
	)
}
