import { type ReactNode, useRef } from "react"
import { ScrollView } from "react-native"

/** One line that scrolls sideways, and shows its end when it is too long. */
export function Trail({ children }: { children: ReactNode }): ReactNode {
	const scroller = useRef<ScrollView>(null)

	return (
		<ScrollView
			ref={scroller}
			horizontal
			showsHorizontalScrollIndicator={false}
			contentContainerClassName="items-center px-3"
			onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
		>
			{children}
		</ScrollView>
	)
}
