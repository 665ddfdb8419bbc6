import { acceptInvitationBody, type LinkInfo, type ResetPasswordBody, resetPasswordBody, setupBody } from "@bcs/shared/api/accounts"
import type { ReactNode } from "react"
import type { z } from "zod"
import { redeemLink } from "@/features/accounts/accounts.queries"
import { closeLink, noteSpentLink } from "@/features/accounts/link.store"
import { signIn } from "@/features/accounts/signIn"
import { mayDropUploads, signOut } from "@/features/accounts/signOut"
import { setServerAddress } from "@/lib/api/serverAddress"
import { t, useLanguage } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { FormText } from "@/ui/form/fields"
import { FormError, SubmitButton } from "@/ui/form/submit"
import { useApiForm } from "@/ui/form/useApiForm"
import { showError } from "@/ui/overlay/dialogs"

type Typed = z.input<typeof resetPasswordBody> & Partial<z.input<typeof setupBody>>

const SCHEMAS: Record<LinkInfo["purpose"], z.ZodType<ResetPasswordBody, Typed>> = {
	setup: setupBody,
	invitation: acceptInvitationBody,
	reset: resetPasswordBody
}

type Props = { purpose: LinkInfo["purpose"]; token: string; server: string }

export function LinkForm({ purpose, token, server }: Props): ReactNode {
	const language = useLanguage(state => state.language)
	const form = useApiForm({
		schema: SCHEMAS[purpose],
		defaultValues: { token, language, organisationName: "", displayName: "", email: "", password: "" },
		save: async values => {
			if (!(await mayDropUploads())) {
				return
			}

			const { email } = await redeemLink(server, purpose, values)

			noteSpentLink(token)

			if (useSession.getState().session) {
				signOut()
			}

			setServerAddress(server)

			// The link is spent, so a failure from here on is dealt with on the sign-in screen.
			await signIn(email, values.password).catch(showError)
			closeLink()
		}
	})

	return (
		<>
			{purpose === "setup" && (
				<FormText
					form={form}
					name="organisationName"
					label={t("accounts.organisationName")}
					autoComplete="organization"
				/>
			)}
			{purpose !== "reset" && (
				<FormText
					form={form}
					name="displayName"
					label={t("accounts.displayName")}
					autoComplete="name"
				/>
			)}
			{purpose === "setup" && (
				<FormText
					form={form}
					name="email"
					kind="email"
					label={t("accounts.email")}
				/>
			)}
			<FormText
				form={form}
				name="password"
				kind="newPassword"
				label={t(purpose === "reset" ? "accounts.newPassword" : "accounts.password")}
				hint={t("accounts.passwordHint")}
				submitsForm
			/>
			<FormError form={form} />
			<SubmitButton
				form={form}
				label={t(`accounts.link.${purpose}.submit`)}
				worksOffline
			/>
		</>
	)
}
