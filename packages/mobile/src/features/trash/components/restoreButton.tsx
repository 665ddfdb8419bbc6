import type { Level } from "@bcs/shared/rules/rights"
import type { ReactNode } from "react"
import { t } from "@/lib/i18n/i18n"
import { needsEdit } from "@/ui/controls/actions"
import { Touchable } from "@/ui/controls/touchable"
import { Text } from "@/ui/display/text"
import { classes } from "@/ui/theme"

type Props = { label: string; held: Level; onPress: () => unknown; className?: string }

/** The Restore button at the end of a row. `label` also names the row, for a screen reader. */
export function RestoreButton({ label, held, onPress, className }: Props): ReactNode {
	return (
		<Touchable
			aria-label={label}
			className={classes("items-end justify-center pl-3", className)}
			needs={needsEdit(held)}
			onPress={onPress}
		>
			<Text
				variant="label"
				tone="action"
			>
				{t("trash.restore")}
			</Text>
		</Touchable>
	)
}
