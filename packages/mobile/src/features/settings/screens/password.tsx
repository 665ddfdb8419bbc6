import { changePasswordBody } from "@bcs/shared/api/accounts"
import type { ReactNode } from "react"
import { FormText } from "@/components/form/fields"
import { FormScreen } from "@/components/form/formScreen"
import { useApiForm } from "@/components/form/useApiForm"
import { Text } from "@/components/text"
import { api } from "@/lib/api"
import { t } from "@/lib/i18n"
import { goBack } from "@/lib/navigation"
import { showToast } from "@/lib/toast"

export function PasswordScreen(): ReactNode {
	const form = useApiForm({
		schema: changePasswordBody,
		defaultValues: { currentPassword: "", newPassword: "" },
		save: async body => {
			await api.post("/me/password", body)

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
