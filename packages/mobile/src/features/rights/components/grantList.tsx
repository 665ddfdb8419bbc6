import type { FolderGrants, Grant } from "@bcs/shared/api/grants"
import type { ReactNode } from "react"
import { View } from "react-native"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { useAllGroups } from "@/features/members/members.queries"
import { removeGrant } from "@/features/rights/rights.queries"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Badge } from "@/ui/display/badge"
import { Notice } from "@/ui/feedback/notice"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"
import { editGrant } from "./grantSheet"

export function GrantList({ folderId, grants }: { folderId: string; grants: FolderGrants }): ReactNode {
	const groups = useAllGroups().items
	const inherits = grants.items.length === 0
	const shown = inherits ? grants.inherited : grants.items

	function edit(principal: Omit<Grant, "level">): Promise<unknown> {
		const level = shown.find(grant => grant.principalId === principal.principalId)?.level ?? null

		return editGrant({ folderId, principal, currentLevel: level, endsInheritance: grants.inherited.length > 0 })
	}

	async function addMember(): Promise<void> {
		const colleague = await pickColleague({ title: t("admin.rights.addMember"), includeMe: true })

		if (colleague) {
			await edit({ principalType: "user", principalId: colleague.id, name: colleague.displayName })
		}
	}

	function addGroup(): void {
		openMenu(
			t("admin.rights.addGroup"),
			(groups ?? []).map(({ id, name }) => ({
				label: name,
				icon: "people-outline",
				onPress: () => edit({ principalType: "group", principalId: id, name })
			}))
		)
	}

	async function remove({ principalId, name }: Grant): Promise<void> {
		const agreed = await confirm({
			title: t("admin.rights.removeTitle", { name }),
			message: grants.items.length === 1 ? t("admin.rights.removeLast") : undefined,
			confirmLabel: t("admin.rights.remove"),
			destructive: true
		})

		if (agreed) {
			await attempt(() => removeGrant(folderId, principalId), t("common.saved"))
		}
	}

	function openGrantMenu(grant: Grant): void {
		openMenu(grant.name, [
			{ label: t("admin.rights.change"), icon: "pencil-outline", needs: { online: true }, onPress: () => edit(grant) },
			!inherits && {
				label: t("admin.rights.remove"),
				icon: "trash-outline",
				destructive: true,
				needs: { online: true },
				onPress: () => remove(grant)
			}
		])
	}

	return (
		<PagedList
			list={{ items: shown }}
			keyOf={grant => grant.principalId}
			empty={{
				icon: "lock-closed-outline",
				title: t("admin.rights.onlyAdministrators"),
				message: t("admin.rights.onlyAdministratorsHint")
			}}
			header={
				<View className="gap-3 px-4 py-2">
					{shown.length > 0 && <Notice message={t(inherits ? "admin.rights.inherits" : "admin.rights.ownGrants")} />}
					<View className="flex-row flex-wrap gap-2">
						<Button
							variant="secondary"
							className="grow"
							label={t("admin.rights.addMember")}
							needs={{ online: true }}
							onPress={addMember}
						/>
						<Button
							variant="secondary"
							className="grow"
							label={t("admin.rights.addGroup")}
							needs={{ online: true }}
							disabled={!groups}
							onPress={addGroup}
						/>
					</View>
				</View>
			}
			renderItem={grant => (
				<ItemRow
					icon={grant.principalType === "group" ? "people-outline" : "person-circle-outline"}
					title={grant.name}
					subtitle={inherits ? t("admin.rights.inherited") : undefined}
					trailing={
						<Badge
							label={t(`common.levels.${grant.level}`)}
							tone={grant.level === "none" ? "muted" : "action"}
						/>
					}
					onMenu={() => openGrantMenu(grant)}
				/>
			)}
		/>
	)
}
