import { splitExtension } from "@bcs/shared/rules/names"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { File } from "expo-file-system"
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker"
import { type LocalFile, UNKNOWN_MIME } from "@/lib/device/localFile"

/** Empty when the member cancels. The system's picker needs no permission, as the app sees only what is chosen. */
export async function choosePhotos(): Promise<LocalFile[]> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ["images", "videos"],
		allowsMultipleSelection: true,
		// With these two, the picker hands over the original and does not recompress it.
		quality: 1,
		preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current
	})
	const stem = `photo_${formatInJapan(new Date(), "yyyyMMdd_HHmmss")}`
	const names = new Set<string>()

	return (assets ?? []).map(({ uri, fileName, mimeType, file }, index) => {
		// A library can hold two photos of one name, and the second would become a version of the first.
		const name = fileName && !names.has(fileName) ? fileName : `${stem}_${index + 1}${splitExtension(fileName ?? uri).extension}`

		names.add(name)

		return { uri, name, size: (file ?? new File(uri)).size, mime: mimeType ?? UNKNOWN_MIME, blob: file }
	})
}
