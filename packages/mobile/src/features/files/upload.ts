import { MAX_VOUCHER_PAGES } from "@bcs/shared/api/vouchers"
import { chunk } from "es-toolkit/array/chunk"
import { askBeforeReplacing } from "@/features/files/askBeforeReplacing"
import { moveIn } from "@/features/moveIn/moveIn"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { queueUploads } from "@/features/transfers/transfers"
import { scanDocument, takePhoto } from "@/lib/device/camera"
import { chooseFiles } from "@/lib/device/filePicker"
import { chooseFolder, pickerSeesEmptyFolders } from "@/lib/device/folderPicker"
import type { LocalFile } from "@/lib/device/localFile"
import { choosePhotos } from "@/lib/device/photoLibrary"
import { t } from "@/lib/i18n/i18n"
import { attempt } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"

async function uploadFiles(folderId: string, choose: () => Promise<LocalFile[]>): Promise<void> {
	await queueUploads(await askBeforeReplacing(folderId, await choose()), { folderId })
}

async function uploadFolder(folderId: string): Promise<void> {
	const picked = await chooseFolder()

	if (picked) {
		moveIn(folderId, picked)
	}
}

/** What the camera took exists nowhere else, so it waits in the outbox, which outlives the session. Several pages become one PDF. */
async function keepCaptures(folderId: string, captures: LocalFile[]): Promise<void> {
	for (const pages of chunk(captures, MAX_VOUCHER_PAGES)) {
		await sendScan({ pages, folderId, asFile: true })
	}
}

export function offerUpload(folderId: string): void {
	const captured = (capture: () => Promise<LocalFile[]>) => () =>
		attempt(async () => keepCaptures(folderId, await captureFor({ folderId, asFile: true }, capture)))

	openMenu(t("files.upload"), [
		{ label: t("files.chooseFiles"), icon: "document-outline", onPress: () => attempt(() => uploadFiles(folderId, chooseFiles)) },
		{ label: t("files.choosePhotos"), icon: "images-outline", onPress: () => attempt(() => uploadFiles(folderId, choosePhotos)) },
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
