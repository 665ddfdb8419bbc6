import type { Member } from "@bcs/shared/api/members"
import type { ReactNode } from "react"
import { useLatestEntriesOf } from "@/features/audit/audit.queries"
import { AuditRow } from "@/features/audit/components/auditRow"
import { DeviceRow } from "@/features/devices/components/deviceRow"
import { useDevicesOf } from "@/features/devices/devices.queries"
import { Section } from "@/features/memberPage/components/section"
import { memberActions } from "@/features/members/memberMenu"
import { useAllGroups, useMember } from "@/features/members/members.queries"
import { RuleRow } from "@/features/networks/components/ruleRow"
import { useRules } from "@/features/networks/networks.queries"
import { t } from "@/lib/i18n/i18n"
import { goBack, openScreen, type ScreenProps } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Button } from "@/ui/controls/button"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { Facts } from "@/ui/lists/facts"
import { ItemRow } from "@/ui/lists/itemRow"
import { ScreenHeader } from "@/ui/screen/screenHeader"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

function MemberPage({ member }: { member: Member }): ReactNode {
	const { id, displayName, email, role, status, groupIds, passwordEnded } = member
	const isMe = useMe().user.id === id
	const devices = useDevicesOf(id)
	const groups = useAllGroups()
	const rules = useRules()
	const entries = useLatestEntriesOf(id)
	const principalIds = new Set<string | null>([id, ...groupIds, ...(devices.items?.map(device => device.id) ?? [])])

	return (
		<>
			<ScreenHeader
				title={displayName}
				menu={memberActions(member, isMe, goBack)}
			/>
			<ScrollScreen>
				{passwordEnded && status === "active" && (
					<Notice
						kind="warning"
						title={t("admin.members.passwordEnded")}
						message={t("admin.member.passwordEndedHint")}
					/>
				)}
				<Facts
					facts={[
						{ label: t("admin.members.email"), value: email },
						{ label: t("admin.members.role"), value: t(`audit.values.${role}`) },
						{ label: t("audit.fields.status"), value: t(`audit.values.${status}`) }
					]}
				/>
				<Section
					title={t("admin.devices.title")}
					list={devices}
					none={t("admin.member.noDevices")}
					renderItem={device => (
						<DeviceRow
							key={device.id}
							device={device}
							showsStatus
							hidesMember
						/>
					)}
				/>
				<Section
					title={t("admin.groups.title")}
					list={{ ...groups, items: groups.items?.filter(group => groupIds.includes(group.id)) }}
					none={t("admin.member.noGroups")}
					renderItem={group => (
						<ItemRow
							key={group.id}
							icon="people-outline"
							title={group.name}
							onPress={() => openScreen("Group", { groupId: group.id })}
						/>
					)}
				/>
				<Section
					title={t("admin.member.rules")}
					list={{ ...rules, items: rules.items?.filter(rule => principalIds.has(rule.principalId)) }}
					none={t("admin.member.noRules")}
					renderItem={rule => (
						<RuleRow
							key={rule.id}
							rule={rule}
						/>
					)}
				/>
				<Section
					title={t("admin.member.activity")}
					list={entries}
					none={t("admin.member.noActivity")}
					renderItem={entry => (
						<AuditRow
							key={entry.id}
							entry={entry}
						/>
					)}
				/>
				<Button
					variant="secondary"
					label={t("admin.member.allActivity")}
					onPress={() => openScreen("Audit", { userId: id, name: displayName })}
				/>
			</ScrollScreen>
		</>
	)
}

export function MemberScreen({ route }: ScreenProps<"Member">): ReactNode {
	return <Loaded query={useMember(route.params.userId)}>{member => <MemberPage member={member} />}</Loaded>
}
