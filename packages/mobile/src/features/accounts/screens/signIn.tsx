import { signInBody } from "@bcs/shared/api/accounts"
import { type ReactNode } from "react"
import { View } from "react-native"
import { z } from "zod"
import { readOneTimeLink, readServerAddress } from "@/features/accounts/addresses"
import { LanguageButton } from "@/features/accounts/components/languageButton"
import { openLink } from "@/features/accounts/link.store"
import { lastEmail, signIn } from "@/features/accounts/signIn"
import { asksForServerAddress, serverAddress, setServerAddress } from "@/lib/api/serverAddress"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { Button } from "@/ui/controls/button"
import { Notice } from "@/ui/feedback/notice"
import { FormText } from "@/ui/form/fields"
import { FormError, SubmitButton } from "@/ui/form/submit"
import { useApiForm } from "@/ui/form/useApiForm"
import { askForText } from "@/ui/overlay/askForText"
import { inform } from "@/ui/overlay/dialogs"
import { GateScreen } from "@/ui/screen/gateScreen"

const schema = signInBody.pick({ email: true, password: true }).extend({
	server: z.string().refine(text => !asksForServerAddress() || readServerAddress(text) !== null, "malformed")
})

async function pasteLink(): Promise<void> {
	const text = await askForText({
		title: t("accounts.pasteLink"),
		message: t("accounts.pasteLinkMessage"),
		label: t("accounts.linkLabel"),
		confirmLabel: t("accounts.continue"),
		schema: z.string().min(1, "required").refine(readOneTimeLink, "malformed")
	})

	openLink(text ?? null)
}

export function SignInScreen(): ReactNode {
	const endedBy = useSession(state => state.endedBy)
	const form = useApiForm({
		schema,
		defaultValues: { server: serverAddress(), email: lastEmail(), password: "" },
		save: ({ server, email, password }) => {
			if (asksForServerAddress()) {
				setServerAddress(readServerAddress(server) ?? "")
			}

			return signIn(email, password)
		}
	})

	return (
		<GateScreen
			title={t("accounts.signIn")}
			message={t("common.appName")}
		>
			{endedBy && (
				<Notice
					kind="warning"
					message={t(endedBy === "user_disabled" ? "errors.user_disabled" : "accounts.sessionEnded")}
				/>
			)}
			{asksForServerAddress() && (
				<FormText
					form={form}
					name="server"
					kind="url"
					label={t("accounts.server")}
					placeholder="https://files.example.co.jp"
					hint={t("accounts.serverHint")}
				/>
			)}
			<FormText
				form={form}
				name="email"
				kind="email"
				autoComplete="username"
				label={t("accounts.email")}
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<FormText
				form={form}
				name="password"
				kind="password"
				label={t("accounts.password")}
				submitsForm
			/>
			<FormError form={form} />
			<SubmitButton
				form={form}
				label={t("accounts.signIn")}
				worksOffline
			/>
			<View>
				<Button
					variant="plain"
					label={t("accounts.pasteLink")}
					onPress={pasteLink}
				/>
				<Button
					variant="plain"
					label={t("accounts.forgot")}
					onPress={() => inform(t("accounts.forgot"), t("accounts.forgotMessage"))}
				/>
				<LanguageButton />
			</View>
		</GateScreen>
	)
}
