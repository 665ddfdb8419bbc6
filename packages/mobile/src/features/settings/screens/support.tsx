import { supportBody } from "@bcs/shared/api/support"
import type { ReactNode } from "react"
import { FormText } from "@/components/form/fields"
import { FormScreen } from "@/components/form/formScreen"
import { useApiForm } from "@/components/form/useApiForm"
import { Text } from "@/components/text"
import { api } from "@/lib/api"
import { t } from "@/lib/i18n"
import { useMe } from "@/lib/me"
import { goBack } from "@/lib/navigation"
import { showToast } from "@/lib/toast"

export function SupportScreen(): ReactNode {
	const { email } = useMe().user
	const form = useApiForm({
		schema: supportBody,
		defaultValues: { subject: "", message: "" },
		save: async body => {
			await api.post("/support", body)

			showToast(t("settings.support.sent"))
			goBack()
		}
	})

	return (
		<FormScreen
			form={form}
			submitLabel={t("settings.support.send")}
		>
			<Text
				variant="small"
				tone="muted"
			>
				{t("settings.support.intro", { email })}
			</Text>
			<FormText
				form={form}
				name="subject"
				label={t("settings.support.subject")}
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("message")}
			/>
			<FormText
				form={form}
				name="message"
				label={t("settings.support.message")}
				hint={t("settings.support.hint")}
				multiline
			/>
		</FormScreen>
	)
}
