import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import { type FileChoice, type LocalFile, UNKNOWN_MIME } from "@/lib/device/localFile"

export const canChooseFolder: boolean = false

/** Empty when the member cancels. */
export async function chooseFiles({ types, multiple = true }: FileChoice = {}): Promise<LocalFile[]> {
	// Without the copy, access to the file would end with the app's process, and an upload could not survive a restart.
	const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true })

	return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, size: new File(uri).size, mime: mimeType ?? UNKNOWN_MIME }))
}

export function chooseFolder(): Promise<LocalFile[]> {
	return Promise.reject(new Error("Only a browser can choose a folder"))
}
