import type { ReactNode } from "react"
import { Text } from "@/ui/display/text"

/** A name on one line. One that is too long loses its middle, not its extension. */
export function LongName({ name }: { name: string }): ReactNode {
	return (
		<Text
			numberOfLines={1}
			ellipsizeMode="middle"
		>
			{name}
		</Text>
	)
}
