import { role } from "@bcs/shared/api/accounts"
import { inviteBody, type Invitation } from "@bcs/shared/api/members"
import type { ReactNode } from "react"
import { sendInvitation } from "@/features/members/members.queries"
import { t } from "@/lib/i18n/i18n"
import { FormChoice, FormText, useField } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { openOverlay, type Close } from "@/ui/overlay/overlay.store"
import { GroupField } from "./groupField"
import { showLink } from "./linkSheet"

export function showInvitation({ email, invitationUrl, mailed, mailFailure }: Invitation): void {
	showLink({ title: t("admin.members.invitationLink"), email, url: invitationUrl, mailed, mailFailure })
}

export async function inviteMember(): Promise<void> {
	const invitation = await openOverlay<Invitation>(close => <InviteSheet close={close} />)

	if (invitation) {
		showInvitation(invitation)
	}
}

function InviteSheet({ close }: { close: Close<Invitation> }): ReactNode {
	const form = useApiForm({
		schema: inviteBody,
		defaultValues: { email: "", role: "member", groupIds: [] },
		save: async body => close(await sendInvitation(body))
	})
	const { value, onChange } = useField(form, "groupIds")

	return (
		<FormSheet
			form={form}
			title={t("admin.members.invite")}
			submitLabel={t("admin.members.sendInvitation")}
			onClose={close}
		>
			<FormText
				form={form}
				name="email"
				kind="email"
				autoComplete="off"
				label={t("admin.members.email")}
				autoFocus
				submitsForm
			/>
			<FormChoice
				form={form}
				name="role"
				label={t("admin.members.role")}
				options={role.options.map(value => ({
					value,
					label: t(`audit.values.${value}`),
					hint: t(`admin.members.roleHints.${value}`)
				}))}
			/>
			<GroupField
				value={value ?? []}
				onChange={onChange}
			/>
		</FormSheet>
	)
}
