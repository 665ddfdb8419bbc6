import type { FirstSteps } from "@bcs/shared/api/members"
import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { useFirstSteps } from "@/features/members/members.queries"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { preferences } from "@/lib/storage/preferences"
import { Button } from "@/ui/controls/button"
import { RowGroup } from "@/ui/lists/rowGroup"

/** Stands above the root folder's list until its steps are done, or the administrator has closed it once. */
export function AdminWelcome(): ReactNode {
	const { user, accountingGroupId } = useMe()
	const key = `firstStepsClosed:${user.id}`
	const [closed, setClosed] = useState(() => preferences.getBoolean(key) ?? false)
	const isWanted = user.role === "admin" && !closed
	const steps = useFirstSteps(isWanted).data

	if (!isWanted || !steps || Object.values(steps).every(Boolean)) {
		return null
	}

	const openers: Record<keyof FirstSteps, () => void> = {
		secondWayIn: () => openScreen("Devices"),
		membersInvited: () => openScreen("Members"),
		accountingFilled: () => openScreen("Group", { groupId: accountingGroupId })
	}

	function close(): void {
		preferences.set(key, true)
		setClosed(true)
	}

	return (
		<View className="px-4 pt-2">
			<RowGroup
				title={t("admin.firstSteps.title")}
				rows={(["secondWayIn", "membersInvited", "accountingFilled"] as const).map(
					step =>
						!steps[step] && {
							label: t(`admin.firstSteps.${step}`),
							hint: t(`admin.firstSteps.${step}Hint`),
							onPress: openers[step]
						}
				)}
			/>
			<Button
				variant="plain"
				className="self-end"
				label={t("admin.firstSteps.close")}
				onPress={close}
			/>
		</View>
	)
}
