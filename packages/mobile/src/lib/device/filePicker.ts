import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"
import { randomUUID } from "expo-crypto"
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { Platform } from "react-native"
import { requireRoom } from "@/lib/device/deviceFiles"
import { type FileChoice, type LocalFile, toModifiedAt, UNKNOWN_MIME } from "@/lib/device/localFile"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"

const SLOW_COPY_BYTES = 50 * 1024 * 1024

/**
 * Android hands over the member's own document, as `content://`: moving or deleting that would remove the original, and access to it ends
 * with the process. A document that is too large or unreadable gets no copy, and then fails by itself and stops no other.
 */
async function copyOf({ uri, size = 0 }: DocumentPickerAsset): Promise<File> {
	const copy = new File(Paths.cache, "DocumentPicker", randomUUID())

	if (size <= MAX_FILE_BYTES) {
		requireRoom(size)
		copy.parentDirectory.create({ idempotent: true })

		if (size >= SLOW_COPY_BYTES) {
			showToast(t("transfers.preparing"))
		}

		await new File(uri).copy(copy).catch(() => copy.exists && copy.delete())
	}

	return copy
}

/** Copies that the app may move and delete. Empty when the member cancels. */
export async function chooseFiles({ types, multiple = true }: FileChoice = {}): Promise<LocalFile[]> {
	// On Android the picker would make its copy on the main thread, and freeze the app.
	const pickerCopies = Platform.OS === "ios"
	const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: pickerCopies })
	const files: LocalFile[] = []

	for (const asset of assets ?? []) {
		const copy = pickerCopies ? new File(asset.uri) : await copyOf(asset)

		files.push({
			uri: copy.uri,
			name: asset.name,
			size: copy.exists ? copy.size : (asset.size ?? 0),
			mime: asset.mimeType ?? UNKNOWN_MIME,
			modifiedAt: toModifiedAt(asset.lastModified)
		})
	}

	return files
}
