import type { ReactNode } from "react"
import { CheckMark } from "@/ui/controls/checkbox"
import { Touchable } from "@/ui/controls/touchable"

type Props = { label: string; checked: boolean; onPress: () => unknown; onShiftPress?: () => unknown }

export function TableCheckbox({ label, checked, ...pressing }: Props): ReactNode {
	return (
		<Touchable
			{...pressing}
			role="checkbox"
			aria-label={label}
			aria-checked={checked}
			className="items-center justify-center"
		>
			<CheckMark checked={checked} />
		</Touchable>
	)
}
