import type { Sheet } from "@bcs/shared/api/previews"
import { FlashList } from "@shopify/flash-list"
import { clamp } from "es-toolkit/math/clamp"
import { sum } from "es-toolkit/math/sum"
import { type ReactNode, useMemo, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { Touchable } from "@/ui/controls/touchable"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type RowProps = { label: string; cells: string[]; widths: number[]; isHeading?: boolean }

const HALF_WIDTH = /[ -~｡-ﾟ]/g
const HALF_WIDTH_POINTS = 9
const FULL_WIDTH_POINTS = 15
const CELL_PADDING = 18
/** A longer text wraps, so that none of it is cut off. */
const MAX_TEXT_WIDTH = 260

const NUMBER = /^[-+▲△(¥$\s]*\d[\d\s,.:/%)円-]*$/

function widthOf(text: string): number {
	const fullWidth = text.replace(HALF_WIDTH, "").length

	return fullWidth * FULL_WIDTH_POINTS + (text.length - fullWidth) * HALF_WIDTH_POINTS
}

/** The first is for the rows' numbers. */
function columnWidths({ columns, rows }: Sheet, fontScale: number): number[] {
	const widest = columns.map((letters, index) =>
		rows.reduce((width, { cells }) => Math.max(width, widthOf(cells[index] ?? "")), widthOf(letters))
	)

	return [widthOf(String(rows.at(-1)?.number ?? "")), ...widest].map(width => clamp(width, MAX_TEXT_WIDTH) * fontScale + CELL_PADDING)
}

function Row({ label, cells, widths, isHeading }: RowProps): ReactNode {
	return (
		<View className="flex-row">
			{[label, ...cells].map((text, index) => {
				const isLabel = isHeading || index === 0

				return (
					<View
						key={index}
						className={classes("border-r border-b border-separator/60 px-2 py-1.5", !isLabel && "bg-page")}
						style={{ width: widths[index] }}
					>
						<Text
							selectable={!isLabel}
							variant="small"
							tone={isLabel ? "muted" : "ink"}
							className={classes(isLabel ? "text-center" : NUMBER.test(text) && "text-right")}
						>
							{text}
						</Text>
					</View>
				)
			})}
		</View>
	)
}

function Grid({ sheet }: { sheet: Sheet }): ReactNode {
	const { fontScale } = useWindowDimensions()
	const widths = useMemo(() => columnWidths(sheet, fontScale), [sheet, fontScale])

	return (
		<ScrollView
			horizontal
			tabIndex={0}
		>
			<View style={{ width: sum(widths) }}>
				<Row
					isHeading
					label=""
					cells={sheet.columns}
					widths={widths}
				/>
				<FlashList
					nestedScrollEnabled
					tabIndex={0}
					data={sheet.rows}
					extraData={widths}
					keyExtractor={({ number }) => String(number)}
					renderItem={({ item }) => (
						<Row
							label={String(item.number)}
							cells={item.cells}
							widths={widths}
						/>
					)}
				/>
			</View>
		</ScrollView>
	)
}

/** One sheet at a time, with a tab for each below. */
export function Workbook({ sheets }: { sheets: Sheet[] }): ReactNode {
	const [shown, setShown] = useState(0)
	const sheet = sheets[shown]

	return (
		<>
			{sheet && (
				<Grid
					key={shown}
					sheet={sheet}
				/>
			)}
			<View className="border-t border-separator/60">
				<ScrollView
					horizontal
					role="tablist"
				>
					{sheets.map(({ name }, index) => (
						<Touchable
							key={index}
							role="tab"
							aria-selected={index === shown}
							className={classes("justify-center px-4", index === shown && "bg-page")}
							onPress={() => setShown(index)}
						>
							<Text
								variant="label"
								tone={index === shown ? "ink" : "muted"}
							>
								{name}
							</Text>
						</Touchable>
					))}
				</ScrollView>
			</View>
		</>
	)
}
