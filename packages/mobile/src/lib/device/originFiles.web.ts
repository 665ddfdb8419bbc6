// The browser's origin-private files, as the page and its worker both see them. A slot's last step is the file's name.

export async function locate(slot: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
	const steps = slot.split("/")
	const name = steps.pop() ?? slot
	let folder = await navigator.storage.getDirectory()

	for (const step of steps) {
		folder = await folder.getDirectoryHandle(step, { create: true })
	}

	return { folder, name }
}

export async function openSlot(slot: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
	const { folder, name } = await locate(slot)

	return folder.getFileHandle(name, options)
}

export function isNamed(error: unknown, name: string): boolean {
	return error instanceof DOMException && error.name === name
}
