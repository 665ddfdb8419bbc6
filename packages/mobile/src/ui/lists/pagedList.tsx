import { type ReactElement, type ReactNode, useState } from "react"
import { Platform, ScrollView } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useOnline } from "@/lib/api/connection.store"
import { errorText } from "@/lib/api/errorText"
import type { PagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"
import { Box } from "@/ui/display/primitives"
import { LoadingState } from "@/ui/display/spinner"
import { EmptyState, type EmptyStateProps, FailedState } from "@/ui/feedback/emptyState"
import { Notice } from "@/ui/feedback/notice"
import { RowScroller } from "@/ui/lists/rowScroller"

type Props<Item> = {
	/** From `usePagedItems`. Items held on the device need only `{ items }`. */
	list: Pick<PagedItems<Item>, "items"> & Partial<PagedItems<Item>>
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
		<Box className="flex-1">
			{error && online && (
				<Notice
					kind="warning"
					className="mx-4 my-2"
					message={t("common.refreshFailed", { reason: errorText(error) })}
					action={{ label: t("common.retry"), onPress: refresh }}
				/>
			)}
			<RowScroller
				items={items}
				renderItem={renderItem}
				keyOf={keyOf}
				header={header}
				footer={hasMore && !error ? <LoadingState /> : footer}
				paddingBottom={bottom + ROOM_FOR_TRANSFERS_PILL}
				onNearEnd={loadMore}
				screensAhead={3}
				pull={{ refreshing: pulled, onRefresh: refetch && refresh, empty: <EmptyState {...empty} /> }}
			/>
		</Box>
	)
}
