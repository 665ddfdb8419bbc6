import { type EmailList, MAX_INVITED_AT_ONCE, parseEmailList } from "@bcs/shared/rules/emailList"
import { pull } from "es-toolkit/array/pull"
import { type ReactNode, useState } from "react"
import { useFormState } from "react-hook-form"
import { z } from "zod"
import { GroupField } from "@/features/members/components/groupField"
import { InvitedList } from "@/features/members/components/invitedList"
import { type Invited, inviteMany } from "@/features/members/inviteMany"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"
import { FormText, useField } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"

const LINES_SHOWN = 10

const schema = z.object({ pasted: z.string(), groupIds: z.array(z.string()) })

function whyNotReady({ emails, unreadable }: EmailList): string | false {
	if (unreadable.length > 0) {
		return t("admin.inviteList.mend", { count: unreadable.length })
	}

	if (emails.length > MAX_INVITED_AT_ONCE) {
		return t("admin.inviteList.tooMany", { count: MAX_INVITED_AT_ONCE })
	}

	return emails.length === 0 && t("admin.inviteList.empty")
}

/** What was read from the text, before anyone is invited. */
function Reading({ list }: { list: EmailList }): ReactNode {
	const { emails, unreadable } = list
	const problem = whyNotReady(list)
	const lines = unreadable
		.slice(0, LINES_SHOWN)
		.map(({ number, text }) => t("admin.inviteList.line", { number, text: text.slice(0, 80) }))

	if (emails.length + unreadable.length === 0) {
		return null
	}

	return problem ? (
		<Notice
			kind="danger"
			message={[problem, ...lines].join("\n")}
		/>
	) : (
		<Notice
			title={t("admin.inviteList.found", { count: emails.length })}
			message={emails.join(", ")}
		/>
	)
}

export function InviteListScreen(): ReactNode {
	const [invited, setInvited] = useState<Invited[]>([])

	const form = useApiForm({
		schema,
		defaultValues: { pasted: "", groupIds: [] },
		async save({ pasted, groupIds }): Promise<void> {
			const { emails } = parseEmailList(pasted)
			const left = [...emails]

			// The field keeps those not yet invited, so that after a failure the same button goes on with them.
			await inviteMany(emails, groupIds, done => {
				setInvited(earlier => [...earlier.filter(({ email }) => email !== done.email), done])
				form.setValue("pasted", pull(left, [done.email]).join("\n"))
			})
		}
	})

	const { value, onChange } = useField(form, "groupIds")
	const list = parseEmailList(useField(form, "pasted").value)
	const { isSubmitting } = useFormState({ control: form.control })

	return (
		<FormScreen
			form={form}
			submitLabel={t("admin.members.sendInvitation")}
			blockedBecause={!isSubmitting && whyNotReady(list)}
			footer={invited.length > 0 && <InvitedList invited={invited} />}
		>
			<FormText
				form={form}
				name="pasted"
				kind="code"
				multiline
				readOnly={isSubmitting}
				style={{ height: 180 }}
				label={t("admin.inviteList.label")}
				hint={t("admin.inviteList.hint")}
				placeholder={"taro@example.co.jp\nhanako@example.co.jp"}
			/>
			<GroupField
				value={value}
				onChange={onChange}
			/>
			<Reading list={list} />
		</FormScreen>
	)
}
