import type { ReactNode } from "react"
import { ScrollView } from "react-native"

export function KeyboardScroll({ children }: { children: ReactNode }): ReactNode {
	return (
		<ScrollView
			tabIndex={0}
			contentContainerClassName="grow"
		>
			{children}
		</ScrollView>
	)
}
