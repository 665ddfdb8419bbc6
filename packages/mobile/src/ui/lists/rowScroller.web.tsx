import { useVirtualizer } from "@tanstack/react-virtual"
import { memo, type ReactNode, type RefCallback, useCallback, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from "react"
import type { RowScrollerProps } from "@/ui/lists/rowScroller"

// In a browser FlashList lays the page out three times before its first paint. Rows in ordinary flow need that once.

const USUAL_ROW_HEIGHT = 62
const USUAL_BARS_HEIGHT = 164
const SPARE_ROWS = 8

type RowProps<Item> = Pick<RowScrollerProps<Item>, "renderItem"> & { item: Item; index: number; measure?: (row: Element | null) => void }

const Row = memo(function Row({ item, index, renderItem, measure }: RowProps<unknown>): ReactNode {
	return (
		<div
			ref={measure}
			data-index={index}
			className="as-view"
		>
			{renderItem(item, index)}
		</div>
	)
})

function useHeight(): [number, RefCallback<HTMLElement>] {
	const [height, setHeight] = useState(0)

	function watch(element: HTMLElement): () => void {
		const observer = new ResizeObserver(() => setHeight(element.offsetHeight))

		observer.observe(element)

		return () => observer.disconnect()
	}

	return [height, watch]
}

export function RowScroller(props: RowScrollerProps<unknown>): ReactNode {
	const { items, renderItem, keyOf, header, footer, paddingBottom, onNearEnd, screensAhead } = props
	const scroller = useRef<HTMLDivElement>(null)
	const [headerHeight, watchHeader] = useHeight()
	// The first paint is of a guessed screenful. Measuring, and the rows out of sight, come after it.
	const painted = useDeferredValue(true, false)
	// eslint-disable-next-line react-hooks/incompatible-library -- the compiler leaves this component alone, so its rows are memoised by hand
	const list = useVirtualizer({
		count: items.length,
		getScrollElement: () => (painted ? scroller.current : null),
		getItemKey: useCallback((index: number) => keyOf(items[index]), [keyOf, items]),
		estimateSize: () => USUAL_ROW_HEIGHT,
		initialRect: { width: 0, height: window.innerHeight - USUAL_BARS_HEIGHT },
		scrollMargin: headerHeight,
		overscan: painted ? SPARE_ROWS : 0,
		// New rows are rendered in a task of their own, not added to the frame that scrolls.
		useFlushSync: false
	})
	const rows = list.getVirtualItems()
	const height = list.getTotalSize()
	const isNearEnd = height - (list.scrollOffset ?? 0) <= (screensAhead + 1) * window.innerHeight
	const reportNearEnd = useEffectEvent(() => onNearEnd?.())

	useEffect(() => {
		if (isNearEnd) {
			reportNearEnd()
		}
	}, [isNearEnd, items])

	return (
		<div
			ref={scroller}
			// A keyboard can then scroll rows that hold no control.
			tabIndex={0}
			// The list itself keeps the view still when a row above it changes height.
			className="as-view flex-1 overflow-x-hidden overflow-y-auto will-change-scroll [overflow-anchor:none]"
		>
			<div
				ref={watchHeader}
				className="as-view"
			>
				{header}
			</div>
			<div
				className="shrink-0"
				style={{ minHeight: height, paddingTop: rows[0] ? rows[0].start - headerHeight : 0 }}
			>
				{rows.map(({ key, index }) => (
					<Row
						key={key}
						item={items[index]}
						index={index}
						renderItem={renderItem}
						measure={painted ? list.measureElement : undefined}
					/>
				))}
			</div>
			<div
				className="as-view"
				style={{ paddingBottom }}
			>
				{/* A spinner far out of sight would still restyle the page at every frame. */}
				{rows.at(-1)?.index === items.length - 1 && footer}
			</div>
		</div>
	)
}
