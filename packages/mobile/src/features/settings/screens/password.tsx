import { changePasswordBody } from "@bcs/shared/api/accounts"
import type { ReactNode } from "react"
import { changePassword } from "@/features/accounts/accounts.queries"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack } from "@/lib/navigation"
import { Text } from "@/ui/display/text"
import { FormText } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"

export function PasswordScreen(): ReactNode {
	const form = useApiForm({
		schema: changePasswordBody,
		defaultValues: { currentPassword: "", newPassword: "" },
		save: async body => {
			await changePassword(body)

			showToast(t("settings.passwordChanged"))
			goBack()
		}
	})

	return (
		<FormScreen form={form}>
			<Text
				variant="small"
				tone="muted"
			>
				{t("settings.passwordMessage")}
			</Text>
			<FormText
				form={form}
				name="currentPassword"
				kind="password"
				label={t("settings.currentPassword")}
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("newPassword")}
			/>
			<FormText
				form={form}
				name="newPassword"
				kind="newPassword"
				label={t("accounts.newPassword")}
				hint={t("accounts.passwordHint")}
				submitsForm
			/>
		</FormScreen>
	)
}
