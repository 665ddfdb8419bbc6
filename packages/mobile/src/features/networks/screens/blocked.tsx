import type { ErrorDetails } from "@bcs/shared/errors"
import type { ReactNode } from "react"
import { GateScreen } from "@/components/gateScreen"
import { CheckAgain } from "@/features/accounts/components/checkAgain"
import { t } from "@/lib/i18n"

export function BlockedScreen({ refusal }: { refusal: ErrorDetails }): ReactNode {
	return (
		<GateScreen
			icon="globe-outline"
			title={t("errors.ip_blocked")}
			message={refusal.ip ?? undefined}
		>
			<CheckAgain unchanged={t("errors.ip_blocked")} />
		</GateScreen>
	)
}
