import type { ReactNode } from "react"

const KEPT_AT_THE_END = 7

// A browser has no `ellipsizeMode="middle"`, so the name's end is a separate piece that never shrinks.
export function LongName({ name }: { name: string }): ReactNode {
	const characters = Array.from(name)

	if (characters.length <= 2 * KEPT_AT_THE_END) {
		return (
			<span
				className="block truncate text-left text-base text-ink"
				title={name}
			>
				{name}
			</span>
		)
	}

	return (
		<span
			className="flex overflow-hidden text-base whitespace-pre text-ink"
			title={name}
		>
			<span className="overflow-hidden text-ellipsis">{characters.slice(0, -KEPT_AT_THE_END).join("")}</span>
			{characters.slice(-KEPT_AT_THE_END).join("")}
		</span>
	)
}
