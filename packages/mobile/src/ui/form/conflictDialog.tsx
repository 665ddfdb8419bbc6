import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { CheckMark } from "@/ui/controls/checkbox"
import { Touchable } from "@/ui/controls/touchable"
import { LabelWithHint } from "@/ui/display/labelWithHint"
import { Text } from "@/ui/display/text"
import { Dialog } from "@/ui/overlay/dialog"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

type Side = "theirs" | "mine"

export type Conflict = { field: string; label: string } & Record<Side, string>
export type Choices = Record<string, Side>

/** Resolves with the side chosen for each field, or undefined when cancelled. */
export function askWhichToKeep(conflicts: Conflict[]): Promise<Choices | undefined> {
	return openOverlay<Choices>(close => (
		<ConflictDialog
			conflicts={conflicts}
			close={close}
		/>
	))
}

function ConflictDialog({ conflicts, close }: { conflicts: Conflict[]; close: Close<Choices> }): ReactNode {
	// Nothing is chosen at first, so that a hurried tap overwrites nobody's work.
	const [choices, setChoices] = useState<Choices>({})

	return (
		<Dialog
			title={t("common.conflict.title")}
			message={t("common.conflict.message")}
			onClose={() => close()}
			buttons={
				<>
					<Button
						variant="secondary"
						className="min-w-32 grow"
						label={t("common.keepEditing")}
						onPress={() => close()}
					/>
					<Button
						className="min-w-32 grow"
						label={t("common.conflict.save")}
						disabled={conflicts.some(({ field }) => !choices[field])}
						onPress={() => close(choices)}
					/>
				</>
			}
		>
			{conflicts.map(conflict => (
				<View
					key={conflict.field}
					role="radiogroup"
					aria-label={conflict.label}
					className="gap-1.5"
				>
					<Text variant="label">{conflict.label}</Text>
					{(["theirs", "mine"] as const).map(side => (
						<Touchable
							key={side}
							role="radio"
							aria-checked={choices[conflict.field] === side}
							className="flex-row items-center gap-3 rounded-2xl bg-field px-3"
							onPress={() => setChoices({ ...choices, [conflict.field]: side })}
						>
							<CheckMark checked={choices[conflict.field] === side} />
							<LabelWithHint
								label={conflict[side] || t("common.notSet")}
								hint={t(`common.conflict.${side}`)}
								className="flex-1 py-2"
							/>
						</Touchable>
					))}
				</View>
			))}
		</Dialog>
	)
}
