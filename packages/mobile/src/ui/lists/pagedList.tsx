import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { Platform, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useOnline } from "@/lib/api/connection.store"
import { errorText } from "@/lib/api/errorText"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { LoadingState } from "@/ui/display/spinner"
import { EmptyState, type EmptyStateProps, FailedState } from "@/ui/feedback/emptyState"
import { Notice } from "@/ui/feedback/notice"

type Props<Item> = {
	/** From `usePagedItems`. Items held on the device need only `{ items }`. */
	list: Pick<PagedItems<Item>, "items"> & Partial<PagedItems<Item>>
	renderItem: (item: Item, index: number) => ReactElement | null
	keyOf: (item: Item) => string
	empty: EmptyStateProps
	/** Scrolls with the rows. It is mounted anew when the list has loaded, so a text field belongs above the list instead. */
	header?: ReactElement | null
	footer?: ReactElement | null
	/** A `TableHeader`, which stays in view above the rows. */
	tableHeader?: ReactNode
	/** The index of a row that the keyboard is on. The list scrolls when it nears an edge. */
	keepInView?: number
}

const ROOM_FOR_TRANSFERS_PILL = 64
const SCREENS_LOADED_AHEAD = 3

/** By default the list draws and measures its first rows two at a time. */
const FIRST_SCREENFUL = { initialDrawBatchSize: 16 }

/** For the rule in global.css. */
const UNDER_TABLE_HEADER = { ...FIRST_SCREENFUL, dataSet: { underTableHeader: true } }

export function PagedList<Item>({ list, renderItem, keyOf, empty, header, footer, tableHeader, keepInView }: Props<Item>): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = list
	const [pulled, setPulled] = useState(false)
	const { bottom } = useSafeAreaInsets()
	const online = useOnline()
	const rows = useRef<FlashListRef<Item>>(null)

	useEffect(() => {
		if (keepInView === undefined || !rows.current) {
			return
		}

		const { startIndex, endIndex } = rows.current.computeVisibleIndices()

		if (keepInView <= startIndex || keepInView >= endIndex) {
			void rows.current.scrollToIndex({ index: keepInView, viewPosition: 0.5, animated: false })
		}
	}, [keepInView])

	function refresh(): void {
		setPulled(true)
		void refetch?.().finally(() => setPulled(false))
	}

	if (!items) {
		return (
			<ScrollView
				contentContainerClassName="grow"
				keyboardShouldPersistTaps="handled"
			>
				{header}
				{error ? (
					<FailedState
						error={error}
						onRetry={refresh}
					/>
				) : (
					<LoadingState />
				)}
			</ScrollView>
		)
	}

	return (
		<View className="flex-1">
			{error && online && (
				<Notice
					kind="warning"
					className="mx-4 my-2"
					message={t("common.refreshFailed", { reason: errorText(error) })}
					action={{ label: t("common.retry"), onPress: refresh }}
				/>
			)}
			{items.length > 0 && tableHeader}
			<FlashList
				ref={rows}
				data={items}
				renderItem={({ item, index }) => renderItem(item, index)}
				keyExtractor={keyOf}
				ListHeaderComponent={header}
				ListEmptyComponent={<EmptyState {...empty} />}
				ListFooterComponent={hasMore && !error ? <LoadingState /> : footer}
				onEndReached={loadMore}
				onEndReachedThreshold={SCREENS_LOADED_AHEAD}
				// A phone's default, which the library doubles in a browser.
				drawDistance={250}
				overrideProps={tableHeader && Platform.OS === "web" ? UNDER_TABLE_HEADER : FIRST_SCREENFUL}
				refreshing={pulled}
				onRefresh={refetch && refresh}
				// With this enabled, a new first row would be inserted above the top of the screen, out of sight.
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				// A browser reports any scroll as a drag, also the one that a shorter search result causes.
				keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
				// A keyboard can then scroll rows that hold no control.
				tabIndex={0}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + ROOM_FOR_TRANSFERS_PILL }}
			/>
		</View>
	)
}
