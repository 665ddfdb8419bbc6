import type { MouseEvent, ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import type { TapPoint } from "@/ui/controls/secondTap"
import { Touchable } from "@/ui/controls/touchable"
import { Text } from "@/ui/display/text"
import type { Selection } from "@/ui/lists/useSelection"
import { Cell, type Column } from "@/ui/table/column"
import { TableCheckbox } from "@/ui/table/tableCheckbox"
import { classes } from "@/ui/theme"

type Props<Item> = {
	item: Item
	/** Names the row's checkbox and menu. */
	name: string
	columns: Column<Item, unknown>[]
	onOpen: (item: Item) => unknown
	/** With these the row has a checkbox. `list` is what a shift-click picks its range from. */
	selecting?: { selection: Selection; list: Item[] }
	/** `at` is the pointer's place after a right-click. Null keeps the ellipsis's room empty. */
	onMenu?: ((item: Item, at?: TapPoint) => unknown) | null
	/** The row that the keyboard is on, or that is shown beside the table. */
	current?: boolean
}

function drawn(content: ReactNode): ReactNode {
	return typeof content === "string" ? (
		<Text
			variant="small"
			tone="muted"
			numberOfLines={1}
			className="tabular-nums"
		>
			{content}
		</Text>
	) : (
		content
	)
}

/** A list's row on a wide screen. A press opens it, or toggles it while others are selected. */
export function TableRow<Item extends { id: string }>({ item, name, columns, onOpen, selecting, onMenu, current }: Props<Item>): ReactNode {
	const selected = selecting?.selection.ids?.has(item.id) ?? false
	const toggle = selecting && (() => selecting.selection.toggle(item))
	const extend = selecting && (() => selecting.selection.extendTo(item, selecting.list))
	const isSelecting = Boolean(selecting?.selection.ids?.size)

	// react-native-web passes this on to the element. React Native's types do not name it.
	const rightClick = onMenu && {
		onContextMenu(event: MouseEvent) {
			event.preventDefault()
			onMenu(item, { x: event.clientX, y: event.clientY })
		}
	}

	return (
		<View
			{...rightClick}
			className={classes(
				"flex-row items-center border-b border-separator/40 pl-2 select-none",
				onMenu === null ? "pr-13" : "pr-2",
				selected ? "bg-selected" : current ? "bg-field" : "web:hover:bg-card"
			)}
		>
			{toggle && (
				<TableCheckbox
					label={name}
					checked={selected}
					onPress={toggle}
					onShiftPress={extend}
				/>
			)}
			<Touchable
				repeatable={isSelecting}
				aria-current={current}
				className="flex-1 flex-row items-center self-stretch py-1"
				onPress={isSelecting ? toggle : () => onOpen(item)}
				onShiftPress={extend}
				onControlPress={toggle}
			>
				{columns.map(column => (
					<Cell
						key={column.label}
						column={column}
					>
						{drawn(column.cell(item))}
					</Cell>
				))}
			</Touchable>
			{onMenu && (
				<IconButton
					icon="ellipsis-horizontal"
					tone="muted"
					label={t("common.actionsFor", { name })}
					onPress={() => onMenu(item)}
				/>
			)}
		</View>
	)
}
