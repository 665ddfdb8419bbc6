import { randomUUID } from "expo-crypto"
import { File, FileMode, Paths } from "expo-file-system"
import { readInChunks } from "@/lib/device/deviceFiles"
import { type Form, givenFields } from "@/lib/transport/transportTypes"

/** The native upload takes one file, so a form with several is written out whole and sent as that file. */
export async function writeFormFile(form: Form, signal: AbortSignal): Promise<{ file: File; contentType: string }> {
	const boundary = randomUUID()
	const file = new File(Paths.cache, "forms", boundary)

	file.create({ intermediates: true })

	const handle = file.open(FileMode.WriteOnly)
	const write = (text: string): void => handle.writeBytes(new TextEncoder().encode(text))
	const part = `--${boundary}\r\nContent-Disposition: form-data; name=`

	try {
		for (const [name, value] of givenFields(form)) {
			write(`${part}"${name}"\r\n\r\n${value}\r\n`)
		}

		for (const { uri, name, mime } of form.files) {
			write(`${part}"file"; filename="${name.replace(/["\\\r\n]/g, "_")}"\r\nContent-Type: ${mime}\r\n\r\n`)
			await readInChunks(new File(uri), chunk => handle.writeBytes(chunk), signal)
			write("\r\n")
		}

		write(`--${boundary}--\r\n`)
	} catch (error) {
		file.delete()

		throw error
	} finally {
		handle.close()
	}

	return { file, contentType: `multipart/form-data; boundary=${boundary}` }
}
