import type { MailOutcome } from "@bcs/shared/api/members"
import type { ReactNode } from "react"
import { View } from "react-native"
import { copyText } from "@/lib/device/clipboard"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

type OneTimeLink = MailOutcome & { title: string; email: string; url: string }

function MailNotice({ email, mailed, mailFailure }: OneTimeLink): ReactNode {
	if (!mailFailure) {
		return (
			<Notice
				kind={mailed ? "success" : "info"}
				message={t(mailed ? "admin.members.mailed" : "admin.members.notMailed", { email })}
			/>
		)
	}

	const cause = mailFailure.answer ? t("admin.members.mailRefused", mailFailure) : t("admin.members.mailUnreachable")

	return (
		<Notice
			kind="danger"
			title={t("admin.members.mailFailed", { email })}
			message={`${cause}\n${t("admin.members.mailFailedAdvice")}`}
		/>
	)
}

/** The server keeps only a hash of the link, so this is the one time that it can be copied. */
export function showLink(link: OneTimeLink): void {
	const { title, url } = link

	void openOverlay(close => (
		<Sheet
			title={title}
			onClose={close}
			footer={
				<Button
					label={t("admin.members.copyLink")}
					icon="copy-outline"
					onPress={() => copyText(url)}
				/>
			}
		>
			<View className="gap-3 px-4">
				<MailNotice {...link} />
				<Text
					selectable
					variant="small"
					className="rounded-2xl bg-field p-3"
				>
					{url}
				</Text>
				<Text
					variant="caption"
					tone="muted"
				>
					{t("admin.members.linkOnce")}
				</Text>
			</View>
		</Sheet>
	))
}
