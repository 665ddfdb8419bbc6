import type { Enforcement } from "@bcs/shared/api/networks"
import { differenceInDays } from "date-fns/differenceInDays"
import type { ReactNode } from "react"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Notice } from "@/ui/feedback/notice"

const RECOVERY_SHOWN_DAYS = 7

export function StatusNotices({ status, hasRules }: { status: Enforcement; hasRules: boolean }): ReactNode {
	const { enforced, ip, proxyTrouble, missingIpv6, recoveryCodesLeft } = status
	const [ipv6] = missingIpv6

	const recoveries = status.recoveries
		.filter(({ at }) => differenceInDays(new Date(), at) < RECOVERY_SHOWN_DAYS)
		.map(each => t("networks.recovery.used", { name: each.user.displayName, ip: each.ip, time: formatDateTime(each.at) }))

	return (
		<>
			{proxyTrouble && (
				<Notice
					kind="danger"
					title={t("networks.proxy.title")}
					message={t(`networks.proxy.${proxyTrouble}`, { ip })}
				/>
			)}
			{recoveries.length > 0 && (
				<Notice
					kind="warning"
					title={t("networks.recovery.usedTitle")}
					message={[...recoveries, t("networks.recovery.usedAdvice")].join("\n")}
				/>
			)}
			{ipv6 !== undefined && hasRules && (
				<Notice
					kind="warning"
					title={t("networks.ipv6.title")}
					message={t("networks.ipv6.message", { ranges: missingIpv6.join(", ") })}
					action={{ label: t("networks.ipv6.add", { cidr: ipv6 }), onPress: () => openScreen("NewIpRule", { cidr: ipv6 }) }}
				/>
			)}
			{enforced && recoveryCodesLeft === 0 && (
				<Notice
					message={t("networks.codes.missing")}
					action={{ label: t("networks.codes.create"), onPress: () => openScreen("RecoveryCodes") }}
				/>
			)}
		</>
	)
}
