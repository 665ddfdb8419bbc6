import { recoverNetworkBody } from "@bcs/shared/api/networks"
import type { ReactNode } from "react"
import { lastEmail, retryAccess } from "@/features/accounts/signIn"
import { recoverNetwork } from "@/features/networks/networks.queries"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { navigationRef, openScreen } from "@/lib/navigation"
import { installId } from "@/lib/session/installId"
import { Text } from "@/ui/display/text"
import { FormText } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { confirm } from "@/ui/overlay/dialogs"

const schema = recoverNetworkBody.pick({ password: true, code: true })

async function offerRules(): Promise<void> {
	const question = { title: t("networks.recovery.doneTitle"), message: t("networks.recovery.doneMessage") }

	if (
		(await confirm({ ...question, confirmLabel: t("networks.recovery.openRules"), cancelLabel: t("common.close") })) &&
		navigationRef.isReady()
	) {
		openScreen("IpRules")
	}
}

async function recover(typed: { password: string; code: string }): Promise<void> {
	try {
		await recoverNetwork({ ...typed, email: lastEmail(), installId: installId() })
	} catch (error) {
		throw isApiError(error, "unauthenticated") ? new ExplainedError(t("networks.recovery.wrong")) : error
	}

	await retryAccess()

	void offerRules()
}

export function RecoverySheet({ onClose }: { onClose: () => void }): ReactNode {
	const form = useApiForm({ schema, defaultValues: { password: "", code: "" }, save: recover })

	return (
		<FormSheet
			form={form}
			title={t("networks.recovery.use")}
			submitLabel={t("networks.recovery.submit")}
			worksOffline
			onClose={onClose}
		>
			<Text
				variant="small"
				tone="muted"
			>
				{t("networks.recovery.hint")}
			</Text>
			<FormText
				form={form}
				name="code"
				kind="code"
				autoComplete="off"
				label={t("networks.recovery.code")}
				placeholder="XXXX-XXXX-XXXX-XXXX"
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
		</FormSheet>
	)
}
