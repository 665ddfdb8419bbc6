import { updateOrganisationBody } from "@bcs/shared/api/accounts"
import { SHORTENING_GRACE_DAYS } from "@bcs/shared/rules/restoration"
import type { ReactNode } from "react"
import { z } from "zod"
import { previewTrashPeriod, updateOrganisation } from "@/features/trash/trash.queries"
import { showToast } from "@/lib/device/toast"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { FormText } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { saveChanges } from "@/ui/form/saveChanges"
import { useApiForm } from "@/ui/form/useApiForm"
import { confirm } from "@/ui/overlay/dialogs"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"

const typedDays = z
	.string()
	.transform(text => Number(text.normalize("NFKC").replace(/,|日間?|days?/gi, "")))
	.refine(trashDays => updateOrganisationBody.safeParse({ trashDays }).success, "trash_days_range")

async function acceptsEarlierPurges(trashDays: number): Promise<boolean> {
	const { count, firstPurgeAt } = await previewTrashPeriod(trashDays)

	return (
		!firstPurgeAt ||
		confirm({
			title: t("trash.days.shortenTitle", { count }),
			message: t("trash.days.shortenMessage", { date: formatDateTime(firstPurgeAt) }),
			confirmLabel: t("trash.days.shorten"),
			destructive: true
		})
	)
}

export function editTrashDays(current: number): void {
	void openOverlay(close => (
		<TrashDaysSheet
			current={current}
			close={close}
		/>
	))
}

function TrashDaysSheet({ current, close }: { current: number; close: Close<undefined> }): ReactNode {
	const form = useApiForm({
		schema: z.object({ trashDays: typedDays }),
		defaultValues: { trashDays: String(current) },
		async save(values) {
			if (values.trashDays !== current) {
				if (!(await acceptsEarlierPurges(values.trashDays))) {
					return
				}

				await saveChanges({
					before: { trashDays: current },
					changes: values,
					send: updateOrganisation,
					labelOf: () => t("trash.days.label")
				})
			}

			close()
			showToast(t("common.saved"))
		}
	})

	return (
		<FormSheet
			form={form}
			title={t("trash.days.title")}
			onClose={close}
		>
			<FormText
				form={form}
				name="trashDays"
				kind="number"
				label={t("trash.days.label")}
				hint={t("trash.days.hint", { grace: SHORTENING_GRACE_DAYS })}
				submitsForm
			/>
		</FormSheet>
	)
}
