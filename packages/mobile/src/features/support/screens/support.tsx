import { supportBody } from "@bcs/shared/api/support"
import type { ReactNode } from "react"
import { askForSupport } from "@/features/support/support.queries"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Text } from "@/ui/display/text"
import { FormText } from "@/ui/form/fields"
import { FormScreen } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"

export function SupportScreen(): ReactNode {
	const { email } = useMe().user
	const form = useApiForm({
		schema: supportBody,
		defaultValues: { subject: "", message: "" },
		save: async body => {
			await askForSupport(body)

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
