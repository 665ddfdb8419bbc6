import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { compact } from "es-toolkit/array/compact"
import { type ReactNode, useState } from "react"
import { useFolder } from "@/features/browse/browse.queries"
import { PlanReview } from "@/features/rewind/components/planReview"
import { useRewindableDevices } from "@/features/rewind/rewind.queries"
import { formatDate } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Segments } from "@/ui/controls/segments"
import { Text } from "@/ui/display/text"

type Scope = "device" | "member" | "everyone"

/** Opens on the narrowest scope, which leaves colleagues' work alone. */
export function RewindPreviewScreen({ route }: ScreenProps<"RewindPreview">): ReactNode {
	const { folderId, at, userId, deviceId } = route.params
	const { user } = useMe()
	const folder = useFolder(folderId).data
	const devices = useRewindableDevices(folderId).data?.items ?? []
	const scopes = compact([deviceId && "device", userId && "member", folder?.level === "manage" && "everyone"] as const)
	const [scope, setScope] = useState<Scope>(scopes[0] ?? "everyone")
	const moment = new Date(at)

	const names = {
		member: [user, ...devices.map(device => device.user)].find(person => person.id === userId)?.displayName ?? "…",
		device: devices.find(device => device.id === deviceId)?.name ?? "…",
		moment: Number.isNaN(moment.getTime()) ? "" : `${formatDate(moment)} ${formatInJapan(moment, "HH:mm:ss")}`
	}

	return (
		<PlanReview
			source={{
				folderId,
				body: { at, userId: scope === "everyone" ? undefined : userId, deviceId: scope === "device" ? deviceId : undefined }
			}}
			applyLabel={t("trash.rewind.apply")}
		>
			{scopes.length > 1 && (
				<Segments
					options={scopes.map(value => ({ value, label: t(`trash.rewind.scope.${value}`) }))}
					value={scope}
					onChange={setScope}
				/>
			)}
			<Text variant="small">{t(`trash.rewind.takesBack.${scope}`, names)}</Text>
		</PlanReview>
	)
}
