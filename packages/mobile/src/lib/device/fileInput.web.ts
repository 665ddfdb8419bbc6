import { type LocalFile, toModifiedAt, UNKNOWN_MIME } from "@/lib/device/localFile"

type InputOptions = Partial<Pick<HTMLInputElement, "accept" | "multiple" | "webkitdirectory" | "capture">>

/** With no `uri`, which is slow to make and which only a picture on screen needs. */
export function describeFile(file: File): LocalFile {
	const { name, size, type, lastModified } = file

	return { uri: "", name, size, mime: type || UNKNOWN_MIME, modifiedAt: toModifiedAt(lastModified), blob: file }
}

export function askForFiles(options: InputOptions): Promise<File[]> {
	const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, options)

	return new Promise(resolve => {
		function finish(): void {
			resolve(Array.from(input.files ?? []))
			input.remove()
		}

		input.addEventListener("change", finish)
		input.addEventListener("cancel", finish)
		// Safari reports no choice from an input outside the page.
		document.body.append(input)
		input.click()
	})
}

export async function openFileInput(options: InputOptions): Promise<LocalFile[]> {
	return (await askForFiles(options)).map(file => ({ ...describeFile(file), uri: URL.createObjectURL(file) }))
}
