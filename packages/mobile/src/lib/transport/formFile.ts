import { randomUUID } from "expo-crypto"
import { File, type FileHandle, FileMode, Paths } from "expo-file-system"
import { type ByteSpan, readInChunks, withRoom } from "@/lib/device/deviceFiles"
import { type Form, givenFields, sizeOfForm } from "@/lib/transport/transportTypes"

/** A request's body as a file in the cache, which the caller deletes. */
function writeBody(size: number, fill: (handle: FileHandle) => Promise<void>): Promise<File> {
	const file = new File(Paths.cache, "forms", randomUUID())

	return withRoom(size, async () => {
		file.create({ intermediates: true })

		const handle = file.open(FileMode.WriteOnly)

		try {
			await fill(handle)
		} catch (error) {
			file.delete()

			throw error
		} finally {
			handle.close()
		}

		return file
	})
}

export function writePiece(source: File, span: ByteSpan, signal: AbortSignal): Promise<File> {
	return writeBody(span.length, handle => readInChunks(source, chunk => handle.writeBytes(chunk), signal, span))
}

/** The native upload takes one file, so a form with several is written out whole and sent as that file. */
export async function writeFormFile(form: Form, signal: AbortSignal): Promise<{ file: File; contentType: string }> {
	const boundary = randomUUID()
	const part = `--${boundary}\r\nContent-Disposition: form-data; name=`

	const file = await writeBody(sizeOfForm(form), async handle => {
		const write = (text: string): void => handle.writeBytes(new TextEncoder().encode(text))

		for (const [name, value] of givenFields(form)) {
			write(`${part}"${name}"\r\n\r\n${value}\r\n`)
		}

		for (const { uri, name, mime } of form.files) {
			write(`${part}"file"; filename="${name.replace(/["\\\r\n]/g, "_")}"\r\nContent-Type: ${mime}\r\n\r\n`)
			await readInChunks(new File(uri), chunk => handle.writeBytes(chunk), signal)
			write("\r\n")
		}

		write(`--${boundary}--\r\n`)
	})

	return { file, contentType: `multipart/form-data; boundary=${boundary}` }
}
