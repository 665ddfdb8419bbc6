import type { FileEntry } from "@bcs/shared/api/files"
import { ensureSubfolder } from "@/features/browse/createFolder"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { queueUploads } from "@/features/transfers/transfers"
import { scanDocument, takePhoto } from "@/lib/device/camera"
import { canChooseFolder, chooseFiles, chooseFolder } from "@/lib/device/filePicker"
import type { LocalFile } from "@/lib/device/localFile"
import { t } from "@/lib/i18n/i18n"
import { attempt } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"

/** Files of a chosen folder keep their places below `topId`. Folders already there are filled, not doubled. */
async function uploadInto(topId: string, files: LocalFile[]): Promise<void> {
	const byPath = new Map<string, LocalFile[]>()
	const folderIds = new Map([["", topId]])

	async function folderAt(names: string[]): Promise<string> {
		const path = names.join("/")
		const id = folderIds.get(path) ?? (await ensureSubfolder(await folderAt(names.slice(0, -1)), names.at(-1) ?? ""))

		folderIds.set(path, id)

		return id
	}

	for (const file of files) {
		const path = file.relativePath?.split("/").slice(0, -1).join("/") ?? ""
		const siblings = byPath.get(path) ?? []

		siblings.push(file)
		byPath.set(path, siblings)
	}

	for (const [path, siblings] of byPath) {
		await queueUploads(siblings, { folderId: await folderAt(path.split("/")) })
	}
}

/** What the camera took exists nowhere else, so it waits in the outbox, which outlives the session. */
async function keepCaptures(folderId: string, captures: LocalFile[]): Promise<void> {
	for (const capture of captures) {
		await sendScan({ pages: [capture], folderId, asFile: true })
	}
}

export function offerUpload(folderId: string): void {
	const from = (choose: () => Promise<LocalFile[]>) => () => attempt(async () => uploadInto(folderId, await choose()))
	const captured = (capture: () => Promise<LocalFile[]>) => () => attempt(async () => keepCaptures(folderId, await capture()))

	openMenu(t("files.upload"), [
		{ label: t("files.chooseFiles"), icon: "document-outline", onPress: from(() => chooseFiles()) },
		canChooseFolder && { label: t("files.chooseFolder"), icon: "folder-open-outline", onPress: from(chooseFolder) },
		{ label: t("files.takePhoto"), icon: "camera-outline", onPress: captured(() => takePhoto().then(photo => (photo ? [photo] : []))) },
		{ label: t("files.scan"), icon: "scan-outline", onPress: captured(scanDocument) }
	])
}

export async function uploadNewVersion(file: FileEntry): Promise<void> {
	await attempt(async () => queueUploads(await chooseFiles({ multiple: false }), { fileId: file.id }))
}
