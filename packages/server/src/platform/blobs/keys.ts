import { randomBytes } from "node:crypto"
import { decrypt, encrypt, KEY_BYTES, NONCE_BYTES, TAG_BYTES } from "./aead"

export const WRAPPED_KEY_BYTES = NONCE_BYTES + KEY_BYTES + TAG_BYTES

/** `owner` is authenticated, so a wrapped key copied to another organisation or object does not open there. */
export function wrapKey(wrappingKey: Uint8Array, key: Buffer, owner: string): Buffer {
	const nonce = randomBytes(NONCE_BYTES)

	return Buffer.concat([nonce, ...encrypt(wrappingKey, nonce, key, owner)])
}

export function unwrapKey(wrappingKey: Uint8Array, wrapped: Buffer, owner: string): Buffer | null {
	return decrypt(wrappingKey, wrapped.subarray(0, NONCE_BYTES), wrapped.subarray(NONCE_BYTES), owner)
}

/** A fresh key for an organisation, already wrapped by the master key. */
export function newOrganisationKey(masterKey: Buffer, orgId: string): Buffer {
	return wrapKey(masterKey, randomBytes(KEY_BYTES), `organisation:${orgId}`)
}

export function openOrganisationKey(masterKey: Buffer, orgId: string, wrapped: Buffer): Buffer {
	const key = unwrapKey(masterKey, wrapped, `organisation:${orgId}`)

	if (!key) {
		throw new Error(`The master key does not open the key of organisation ${orgId}.`)
	}

	return key
}
