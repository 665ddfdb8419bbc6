import { openFileInput } from "@/lib/device/fileInput.web"
import type { FileChoice, LocalFile } from "@/lib/device/localFile"

export const canChooseFolder: boolean = true

export function chooseFiles({ types = [], multiple = true }: FileChoice = {}): Promise<LocalFile[]> {
	return openFileInput({ accept: types.join(","), multiple })
}

export function chooseFolder(): Promise<LocalFile[]> {
	return openFileInput({ webkitdirectory: true })
}
