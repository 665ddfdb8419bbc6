import { FlashList } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"

export type RowScrollerProps<Item> = {
	items: Item[]
	renderItem: (item: Item, index: number) => ReactElement | null
	keyOf: (item: Item) => string
	header?: ReactElement | null
	footer?: ReactElement | null
	paddingBottom: number
	/** Called when the end is within `screensAhead` screens, and again after each change of the items while it is. */
	onNearEnd?: () => void
	screensAhead: number
	/** For pulling down, which only a phone offers. It can pull an empty list too, and so draws `empty` itself. */
	pull: { refreshing: boolean; onRefresh?: () => void; empty: ReactElement }
}

/** Left to itself, the list draws and measures its first rows two at a time. */
const FIRST_SCREENFUL = { initialDrawBatchSize: 16 }

/** Scrolls any number of rows, and draws only those near the screen. */
export function RowScroller<Item>(props: RowScrollerProps<Item>): ReactNode {
	const { items, renderItem, keyOf, header, footer, paddingBottom, onNearEnd, screensAhead, pull } = props

	return (
		<FlashList
			data={items}
			renderItem={({ item, index }) => renderItem(item, index)}
			keyExtractor={keyOf}
			ListHeaderComponent={header}
			ListEmptyComponent={pull.empty}
			ListFooterComponent={footer}
			onEndReached={onNearEnd}
			onEndReachedThreshold={screensAhead}
			drawDistance={250}
			overrideProps={FIRST_SCREENFUL}
			refreshing={pull.refreshing}
			onRefresh={pull.onRefresh}
			// Left on, a new first row would be inserted above the top of the screen, out of sight.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ flexGrow: 1, paddingBottom }}
		/>
	)
}
