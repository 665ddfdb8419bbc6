import type { FileEntry } from "@bcs/shared/api/files"
import type { Colleague } from "@bcs/shared/api/members"
import { createShareBody, type ShareSent } from "@bcs/shared/api/shares"
import type { ReactNode } from "react"
import { pickColleague } from "@/features/browse/pickers/pickColleague"
import { sendShare } from "@/features/shares/shares.queries"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { FormText } from "@/ui/form/fields"
import { FormSheet } from "@/ui/form/formScreen"
import { useApiForm } from "@/ui/form/useApiForm"
import { Facts } from "@/ui/lists/facts"
import { inform } from "@/ui/overlay/dialogs"
import { openOverlay } from "@/ui/overlay/overlay.store"

export async function shareFile(file: FileEntry): Promise<void> {
	const colleague = await pickColleague({ title: t("files.share.chooseColleague") })
	const sent =
		colleague &&
		(await openOverlay<ShareSent>(close => (
			<ShareSheet
				file={file}
				colleague={colleague}
				close={close}
			/>
		)))

	if (sent?.recipientHasAccess) {
		showToast(t("files.share.sent"))
	} else if (sent) {
		await inform(t("files.share.noAccessTitle", { name: colleague?.displayName }), t("files.share.noAccessMessage"))
	}
}

function ShareSheet({ file, colleague, close }: { file: FileEntry; colleague: Colleague; close: (sent?: ShareSent) => void }): ReactNode {
	const form = useApiForm({
		schema: createShareBody,
		defaultValues: { fileId: file.id, userId: colleague.id, note: "" },
		fieldFor: () => "note",
		save: async body => close(await sendShare(body))
	})

	return (
		<FormSheet
			form={form}
			title={t("files.share.action")}
			submitLabel={t("files.share.send")}
			onClose={() => close()}
		>
			<Facts
				facts={[
					{ label: t("files.share.file"), value: file.name },
					{ label: t("files.share.to"), value: colleague.displayName }
				]}
			/>
			<FormText
				form={form}
				name="note"
				label={t("files.share.note")}
				hint={t("files.share.grantsNothing")}
				multiline
			/>
		</FormSheet>
	)
}
