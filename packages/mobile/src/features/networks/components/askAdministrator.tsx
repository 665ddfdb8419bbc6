import { type BlockedDetails, requestNote } from "@bcs/shared/api/networks"
import { noop } from "es-toolkit/function/noop"
import type { ReactNode } from "react"
import { retryAccess } from "@/features/accounts/signIn"
import { requestNetwork } from "@/features/networks/networks.queries"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Notice } from "@/ui/feedback/notice"
import { askForText } from "@/ui/overlay/askForText"

function ask(): Promise<unknown> {
	return askForText({
		title: t("networks.blocked.askAdmin"),
		message: t("networks.blocked.askHint"),
		label: t("networks.blocked.note"),
		hint: t("networks.blocked.noteHint"),
		confirmLabel: t("networks.blocked.send"),
		schema: requestNote,
		async save(note) {
			await requestNetwork(note)

			// The next refusal carries the request.
			await retryAccess().catch(noop)
		}
	})
}

export function AskAdministrator({ ip, request }: Pick<BlockedDetails, "ip" | "request">): ReactNode {
	const state = request?.declined ? "declined" : "asked"

	return (
		<>
			{request && (
				<Notice
					kind={request.declined ? "warning" : undefined}
					title={t(`networks.blocked.${state}`)}
					message={t(`networks.blocked.${state}Hint`, { time: formatDateTime(request.requestedAt) })}
				/>
			)}
			{(!request || request.declined || request.ip !== ip) && (
				<Button
					variant={request ? "secondary" : "primary"}
					icon="hand-right-outline"
					label={t(request ? "networks.blocked.askAgain" : "networks.blocked.askAdmin")}
					onPress={ask}
				/>
			)}
		</>
	)
}
