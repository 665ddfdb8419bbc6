import type { FolderEntry } from "@bcs/shared/api/files"
import { ExplainedError } from "@/lib/api/errorText"
import { isLocked } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { setMark } from "./networks.queries"

export async function toggleMark({ id, name, companyNetworksOnly }: FolderEntry): Promise<void> {
	const step = companyNetworksOnly ? "unmark" : "mark"

	const isWanted = await confirm({
		title: t(`networks.marks.${step}Title`, { name }),
		message: t(`networks.marks.${step}Message`),
		confirmLabel: t(`networks.marks.${step}Confirm`)
	})

	const explain = (error: unknown): Promise<never> =>
		Promise.reject(isLocked(error) ? new ExplainedError(t("networks.marks.notFromHere")) : error)

	if (isWanted) {
		await attempt(() => setMark(id, !companyNetworksOnly).catch(explain), t(`networks.marks.${step}ed`))
	}
}
