import { createCipheriv, createDecipheriv } from "node:crypto"

export const KEY_BYTES = 32
export const NONCE_BYTES = 12
export const TAG_BYTES = 16

/** Returns the ciphertext and its tag apart, so that a caller can place them without a copy in between. */
export function encrypt(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array, context?: string): [Buffer, Buffer] {
	const cipher = createCipheriv("aes-256-gcm", key, nonce)

	if (context !== undefined) {
		cipher.setAAD(Buffer.from(context))
	}

	const ciphertext = cipher.update(plain)

	cipher.final()

	return [ciphertext, cipher.getAuthTag()]
}

/** Takes the ciphertext followed by its tag. Null means that the bytes, key, nonce or context are not the original ones. */
export function decrypt(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array, context?: string): Buffer | null {
	try {
		const decipher = createDecipheriv("aes-256-gcm", key, nonce, { authTagLength: TAG_BYTES })

		decipher.setAuthTag(sealed.subarray(-TAG_BYTES))

		if (context !== undefined) {
			decipher.setAAD(Buffer.from(context))
		}

		const plain = decipher.update(sealed.subarray(0, -TAG_BYTES))

		decipher.final()

		return plain
	} catch {
		return null
	}
}
