import { askBeforeReplacing } from "@/features/files/askBeforeReplacing"
import { moveIn } from "@/features/moveIn/moveIn"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { queueUploads } from "@/features/transfers/transfers"
import { scanDocument, takePhoto } from "@/lib/device/camera"
import { chooseFiles } from "@/lib/device/filePicker"
import { chooseFolder, pickerSeesEmptyFolders } from "@/lib/device/folderPicker"
import type { LocalFile } from "@/lib/device/localFile"
import { t } from "@/lib/i18n/i18n"
import { attempt } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"

async function uploadFiles(folderId: string): Promise<void> {
	await queueUploads(await askBeforeReplacing(folderId, await chooseFiles()), { folderId })
}

async function uploadFolder(folderId: string): Promise<void> {
	const picked = await chooseFolder()

	if (picked) {
		moveIn(folderId, picked)
	}
}

/** What the camera took exists nowhere else, so it waits in the outbox, which outlives the session. */
async function keepCaptures(folderId: string, captures: LocalFile[]): Promise<void> {
	for (const capture of captures) {
		await sendScan({ pages: [capture], folderId, asFile: true })
	}
}

export function offerUpload(folderId: string): void {
	const captured = (capture: () => Promise<LocalFile[]>) => () =>
		attempt(async () => keepCaptures(folderId, await captureFor({ folderId, asFile: true }, capture)))

	openMenu(t("files.upload"), [
		{ label: t("files.chooseFiles"), icon: "document-outline", onPress: () => attempt(() => uploadFiles(folderId)) },
		{
			label: t("files.chooseFolder"),
			hint: pickerSeesEmptyFolders ? undefined : t("moveIn.dropForEmptyFolders"),
			icon: "folder-open-outline",
			onPress: () => attempt(() => uploadFolder(folderId))
		},
		{ label: t("files.takePhoto"), icon: "camera-outline", onPress: captured(() => takePhoto().then(photo => (photo ? [photo] : []))) },
		{ label: t("files.scan"), icon: "scan-outline", onPress: captured(scanDocument) }
	])
}
