import { FlashList } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useState } from "react"
import { Platform, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { EmptyState, type EmptyStateProps, FailedState } from "@/components/emptyState"
import { Notice } from "@/components/notice"
import { LoadingState } from "@/components/spinner"
import { useOnline } from "@/lib/connection.store"
import { errorText } from "@/lib/errorText"
import { t } from "@/lib/i18n"
import type { PagedItems } from "@/lib/queries"

type Props<Item> = {
	/** From `usePagedItems`. Items held on the device need only `{ items }`. */
	list: Pick<PagedItems<Item>, "items"> & Partial<Omit<PagedItems<Item>, "firstPage">>
	renderItem: (item: Item, index: number) => ReactElement | null
	keyOf: (item: Item) => string
	empty: EmptyStateProps
	/** Scrolls with the rows. It is mounted anew when the list fills or empties, so a text field belongs above the list instead. */
	header?: ReactElement | null
	footer?: ReactElement | null
}

const ROOM_FOR_TRANSFERS_PILL = 64

export function PagedList<Item>({ list, renderItem, keyOf, empty, header, footer }: Props<Item>): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = list
	const [pulled, setPulled] = useState(false)
	const { bottom } = useSafeAreaInsets()
	const online = useOnline()

	function refresh(): void {
		setPulled(true)
		void refetch?.().finally(() => setPulled(false))
	}

	if (!items || (items.length === 0 && Platform.OS === "web")) {
		return (
			<ScrollView
				contentContainerClassName="grow"
				keyboardShouldPersistTaps="handled"
			>
				{header}
				{items ? (
					<EmptyState {...empty} />
				) : error ? (
					<FailedState
						error={error}
						onRetry={refresh}
					/>
				) : (
					<LoadingState />
				)}
				{items && footer}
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
			<FlashList
				data={items}
				renderItem={({ item, index }) => renderItem(item, index)}
				keyExtractor={keyOf}
				ListHeaderComponent={header}
				ListEmptyComponent={<EmptyState {...empty} />}
				ListFooterComponent={hasMore && !error ? <LoadingState /> : footer}
				onEndReached={loadMore}
				onEndReachedThreshold={3}
				drawDistance={250}
				refreshing={pulled}
				onRefresh={refetch && refresh}
				// Left on, a new first row would be inserted above the top of the screen, out of sight.
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
				contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + ROOM_FOR_TRANSFERS_PILL }}
			/>
		</View>
	)
}
