import { onClash, type OnClash } from "@bcs/shared/api/batches"
import { reason } from "@bcs/shared/api/common"
import { View } from "react-native"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { LongName } from "@/ui/display/longName"
import { Text } from "@/ui/display/text"
import { askForText } from "@/ui/overlay/askForText"
import { Dialog } from "@/ui/overlay/dialog"
import { openOverlay } from "@/ui/overlay/overlay.store"
import type { Differences } from "./findDifferences"
import type { ClashAnswer } from "./moves.store"

const PATHS_SHOWN = 3

function askWhatToDo(paths: string[]): Promise<OnClash | undefined> {
	return openOverlay<OnClash>(close => (
		<Dialog
			title={t("moveIn.clashTitle", { count: paths.length })}
			message={t("moveIn.clashMessage")}
			onClose={() => close()}
			buttons={
				<View className="grow gap-2">
					{onClash.options.map(choice => (
						<Button
							key={choice}
							variant={choice === "version" ? "primary" : "secondary"}
							label={t(`moveIn.onClash.${choice}`)}
							onPress={() => close(choice)}
						/>
					))}
					<Button
						variant="plain"
						label={t("common.cancel")}
						onPress={() => close()}
					/>
				</View>
			}
		>
			<View className="gap-1">
				{paths.slice(0, PATHS_SHOWN).map(path => (
					<LongName
						key={path}
						name={path}
					/>
				))}
				{paths.length > PATHS_SHOWN && (
					<Text
						variant="small"
						tone="muted"
					>
						{t("moveIn.andMore", { count: paths.length - PATHS_SHOWN })}
					</Text>
				)}
			</View>
		</Dialog>
	))
}

/** One question for all of a move's clashes. Undefined when the member cancels. */
export async function askAboutClashes({ clashes, voucherCount }: Differences): Promise<ClashAnswer | undefined> {
	const choice = await askWhatToDo(clashes.map(({ path }) => path))

	if (choice !== "version" || voucherCount === 0) {
		return choice && { onClash: choice }
	}

	const given = await askForText({
		title: t("moveIn.replaceVouchers", { count: voucherCount }),
		message: t("moveIn.replaceVouchersHint"),
		label: t("transfers.reason"),
		confirmLabel: t("transfers.replace"),
		multiline: true,
		schema: reason.min(1, "reason_required")
	})

	return given ? { onClash: choice, reason: given } : undefined
}
