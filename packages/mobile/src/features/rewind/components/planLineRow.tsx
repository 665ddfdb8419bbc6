import type { PlanLine } from "@bcs/shared/api/rewind"
import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { showReturningVersion } from "@/features/rewind/components/returningVersion"
import { changeLines } from "@/features/rewind/rewindText"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { CheckMark } from "@/ui/controls/checkbox"
import { Touchable } from "@/ui/controls/touchable"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"

export type Ticks = { unticked: string[]; toggle: (id: string) => unknown }

/** In a result, which has no ticks, the item goes by the name that it has now. */
export function PlanLineRow({ line, ticks }: { line: PlanLine; ticks?: Ticks }): ReactNode {
	const changes = ticks ? changeLines(line) : []
	const warnings = compact([
		ticks && line.widens && t("trash.rewind.change.widens"),
		line.reason && t(`trash.rewind.left.${line.reason}`)
	])
	const isTicked = !ticks?.unticked.includes(line.id)
	const name = ticks ? line.name : (line.toName ?? line.name)

	return (
		<ItemRow
			isFileName
			title={name}
			subtitle={(!ticks && line.toFolder?.name) || (line.folderName ?? undefined)}
			leading={
				<ItemIcon
					kind={line.kind}
					name={line.toName ?? name}
				/>
			}
			control={
				ticks && (
					<>
						{line.version && (
							<IconButton
								icon="eye-outline"
								label={t("trash.rewind.openVersion", { name })}
								onPress={() => showReturningVersion(line)}
							/>
						)}
						{(changes.length > 0 || line.reason === "excepted") && (
							<Touchable
								role="checkbox"
								aria-checked={isTicked}
								aria-label={t("trash.rewind.include", { name })}
								className="size-11 items-center justify-center rounded-full"
								onPress={() => ticks.toggle(line.id)}
							>
								<CheckMark checked={isTicked} />
							</Touchable>
						)}
					</>
				)
			}
		>
			{[...changes, ...warnings].map(text => (
				<Text
					key={text}
					variant="caption"
					tone={warnings.includes(text) ? "warning" : isTicked ? "ink" : "muted"}
					className={isTicked || warnings.includes(text) ? undefined : "line-through"}
				>
					{text}
				</Text>
			))}
		</ItemRow>
	)
}
