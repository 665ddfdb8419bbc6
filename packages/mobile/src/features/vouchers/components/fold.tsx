import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"

type Props = {
	label: string
	/** What is inside, shown while it is closed. */ summary?: string
	/** Opens it, and it then stays open. */ reveal: boolean
	children: ReactNode
}

export function Fold({ label, summary, reveal, children }: Props): ReactNode {
	const [open, setOpen] = useState(reveal)
	const [revealed, setRevealed] = useState(reveal)

	if (reveal !== revealed) {
		setRevealed(reveal)
		setOpen(open || reveal)
	}

	return (
		<>
			<Touchable
				aria-expanded={open}
				className="flex-row items-center gap-2 px-1"
				onPress={() => setOpen(!open)}
			>
				<View className="flex-1">
					<Text
						variant="strong"
						tone="action"
					>
						{label}
					</Text>
					{!open && summary ? (
						<Text
							variant="caption"
							tone="muted"
							numberOfLines={2}
						>
							{summary}
						</Text>
					) : null}
				</View>
				<Icon
					name={open ? "chevron-up" : "chevron-down"}
					size={18}
					tone="action"
				/>
			</Touchable>
			{open && children}
		</>
	)
}
