import { type LocalFile, UNKNOWN_MIME } from "@/lib/device/localFile"

type InputOptions = Partial<Pick<HTMLInputElement, "accept" | "multiple" | "webkitdirectory" | "capture">>

function toLocalFile(file: File): LocalFile {
	return {
		uri: URL.createObjectURL(file),
		name: file.name,
		size: file.size,
		mime: file.type || UNKNOWN_MIME,
		relativePath: file.webkitRelativePath || undefined,
		blob: file
	}
}

export function openFileInput(options: InputOptions): Promise<LocalFile[]> {
	const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, options)

	return new Promise(resolve => {
		function finish(): void {
			resolve(Array.from(input.files ?? [], toLocalFile))
			input.remove()
		}

		input.addEventListener("change", finish)
		input.addEventListener("cancel", finish)
		// Safari reports no choice from an input outside the page.
		document.body.append(input)
		input.click()
	})
}
