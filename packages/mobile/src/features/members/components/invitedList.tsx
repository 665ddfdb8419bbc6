import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactNode } from "react"
import { View } from "react-native"
import { showInvitation } from "@/features/members/components/inviteSheet"
import type { Invited } from "@/features/members/inviteMany"
import { copyText } from "@/lib/device/clipboard"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"
import { ItemRow } from "@/ui/lists/itemRow"

const OUTCOMES = ["mailFailed", "notMailed", "alreadyMember", "mailed"] as const

function outcomeOf({ invitation }: Invited): (typeof OUTCOMES)[number] {
	if (!invitation) {
		return "alreadyMember"
	}

	return invitation.mailed ? "mailed" : invitation.mailFailure ? "mailFailed" : "notMailed"
}

/** Those that need the administrator come first. */
export function InvitedList({ invited }: { invited: Invited[] }): ReactNode {
	const made = invited.flatMap(({ invitation }) => invitation ?? [])
	const toHandOver = made.filter(invitation => !invitation.mailed)
	const links = toHandOver.map(({ email, invitationUrl }) => `${email}\t${invitationUrl}`).join("\n")

	return (
		<View className="gap-2">
			<Notice
				kind={toHandOver.length > 0 ? "warning" : "success"}
				title={t("admin.inviteList.invited", { count: made.length })}
				message={toHandOver.length > 0 ? t("admin.inviteList.handOver", { count: toHandOver.length }) : t("admin.inviteList.next")}
				action={toHandOver.length > 0 ? { label: t("admin.inviteList.copyLinks"), onPress: () => copyText(links) } : undefined}
			/>
			<View className="-mx-4">
				{sortBy(invited, [each => OUTCOMES.indexOf(outcomeOf(each))]).map(each => {
					const { email, invitation } = each

					return (
						<ItemRow
							key={email}
							title={email}
							subtitle={t(`admin.inviteList.outcomes.${outcomeOf(each)}`)}
							onPress={invitation ? () => showInvitation(invitation) : undefined}
						/>
					)
				})}
			</View>
		</View>
	)
}
