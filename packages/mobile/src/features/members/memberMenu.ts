import type { Member, UpdateMemberBody } from "@bcs/shared/api/members"
import { resendInvitation, resetMemberPassword, updateMember, withdrawInvitation } from "@/features/members/members.queries"
import { t } from "@/lib/i18n/i18n"
import type { Action, Entries } from "@/ui/controls/actions"
import { attempt, confirm, inform } from "@/ui/overlay/dialogs"
import { showInvitation } from "./components/inviteSheet"
import { showLink } from "./components/linkSheet"

type Step = "promote" | "demote" | "disable" | "enable" | "reset" | "resend" | "withdraw"

const ICONS = {
	promote: "shield-checkmark-outline",
	demote: "shield-outline",
	disable: "ban-outline",
	enable: "checkmark-circle-outline",
	reset: "key-outline",
	resend: "mail-outline",
	withdraw: "trash-outline"
} as const

/** Each of these changes what someone can do, so each says what will happen and asks. */
function stepEntry(member: Member, step: Step, change: () => Promise<unknown>, successText?: string): Action {
	const label = t(`admin.members.steps.${step}.label`)
	const destructive = step === "disable" || step === "withdraw"

	return {
		label,
		icon: ICONS[step],
		destructive,
		needs: { online: true },
		async onPress() {
			const message = t(`admin.members.steps.${step}.effect`, { name: member.displayName })

			if (await confirm({ title: member.displayName, message, confirmLabel: label, destructive })) {
				await attempt(change, successText)
			}
		}
	}
}

/** `isMe` leaves out the reset, which would sign the administrator out before they had read its link. */
export function memberActions(member: Member, isMe: boolean, onWithdrawn?: () => void): Entries<Action> {
	const { id, email, role, status } = member

	function update(step: Step, body: UpdateMemberBody): Action {
		return stepEntry(member, step, () => updateMember(id, body), t("common.saved"))
	}

	async function resend(): Promise<void> {
		showInvitation(await resendInvitation(id))
	}

	async function reset(): Promise<void> {
		const { resetUrl, ...mail } = await resetMemberPassword(id)
		const title = t("admin.members.resetLink")

		return resetUrl ? showLink({ title, email, url: resetUrl, ...mail }) : inform(title, t("admin.members.resetMailed", { email }))
	}

	async function withdraw(): Promise<void> {
		await withdrawInvitation(id)
		onWithdrawn?.()
	}

	return [
		status === "invited" && stepEntry(member, "resend", resend),
		status === "active" && !isMe && stepEntry(member, "reset", reset),
		role === "admin" ? update("demote", { role: "member" }) : update("promote", { role: "admin" }),
		status === "disabled" && update("enable", { status: "active" }),
		status === "active" && update("disable", { status: "disabled" }),
		status === "invited" && stepEntry(member, "withdraw", withdraw, t("admin.members.withdrawn"))
	]
}
