import { getRandomBytes } from "expo-crypto"
import { createMMKV, type MMKV } from "react-native-mmkv"
import { readSecret, writeSecret } from "@/lib/storage/secrets"

const SECRET = "storageKey"

function storageKey(): string {
	const existing = readSecret(SECRET)

	if (existing) {
		return existing
	}

	// 24 bytes are the 32 characters that MMKV takes as an AES-256 key.
	const made = btoa(String.fromCharCode(...getRandomBytes(24)))

	writeSecret(SECRET, made)

	return made
}

/** Small records of the company's, encrypted with a key that never leaves this device. */
export function openPrivateStore(id: string): MMKV {
	return createMMKV({ id, encryptionKey: storageKey(), encryptionType: "AES-256" })
}
