import type { ReactNode } from "react"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Notice } from "@/ui/feedback/notice"

export function StorageWarning({ withLink }: { withLink?: boolean }): ReactNode {
	return useMe().storageNearlyFull ? (
		<Notice
			kind="warning"
			message={t("settings.usage.nearlyFull")}
			action={withLink ? { label: t("settings.usage.see"), onPress: () => openScreen("Usage") } : undefined}
		/>
	) : null
}
