import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import { type FileChoice, type LocalFile, toModifiedAt, UNKNOWN_MIME } from "@/lib/device/localFile"

/** Empty when the member cancels. */
export async function chooseFiles({ types, multiple = true }: FileChoice = {}): Promise<LocalFile[]> {
	// Without the copy, access to the file would end with the app's process, and an upload could not survive a restart.
	const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true })

	return (assets ?? []).map(({ uri, name, mimeType, lastModified }) => ({
		uri,
		name,
		size: new File(uri).size,
		mime: mimeType ?? UNKNOWN_MIME,
		modifiedAt: toModifiedAt(lastModified)
	}))
}
