import { openFileInput } from "@/lib/device/fileInput.web"
import type { FileChoice, LocalFile } from "@/lib/device/localFile"

export function chooseFiles({ types = [], multiple = true }: FileChoice = {}): Promise<LocalFile[]> {
	return openFileInput({ accept: types.join(","), multiple })
}
