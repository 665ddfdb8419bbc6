import type { ReactNode } from "react"
import { View } from "react-native"
import { classes } from "@/ui/theme"

export type Direction = "asc" | "desc"
export type TableOrder<Sort> = { sort: Sort; direction: Direction }

export type Column<Item, Sort = never> = {
	label: string
	/** In points. Columns without one share what is left. */
	width?: number
	/** For amounts and sizes. */
	alignRight?: boolean
	/** The order that a first press on the heading chooses. The next press turns it round. */
	order?: TableOrder<Sort>
	/** A string is drawn as one muted line. */
	cell: (item: Item) => ReactNode
}

type Props = { column: Pick<Column<never>, "width" | "alignRight">; children: ReactNode }

/** A column's place in the heading and in each row. */
export function Cell({ column: { width, alignRight }, children }: Props): ReactNode {
	return (
		<View
			className={classes("flex-row items-center gap-2 overflow-hidden px-2", !width && "flex-1", alignRight && "justify-end")}
			style={{ width }}
		>
			{children}
		</View>
	)
}
