import type { FileEntry } from "@bcs/shared/api/files"
import type { Colleague } from "@bcs/shared/api/members"
import { createShareBody, type ShareSent } from "@bcs/shared/api/shares"
import type { ReactNode } from "react"
import { inform } from "@/components/dialogs"
import { Facts } from "@/components/facts"
import { FormText } from "@/components/form/fields"
import { FormSheet } from "@/components/form/formScreen"
import { useApiForm } from "@/components/form/useApiForm"
import { openOverlay } from "@/components/overlay/overlay.store"
import { pickColleague } from "@/features/files/pickers/pickColleague"
import { api } from "@/lib/api"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"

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
		save: async body => close((await api.post<ShareSent>("/shares", body)).data)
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
