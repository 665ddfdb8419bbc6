import type { Level } from "@bcs/shared/rules/rights"
import type { ReactNode } from "react"
import { needsEdit } from "@/components/actions"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { t } from "@/lib/i18n"
import { classes } from "@/lib/theme"

type Props = { label: string; held: Level; onPress: () => unknown; className?: string }

/** The word at the end of a row. `label` also names the row, for a screen reader. */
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
