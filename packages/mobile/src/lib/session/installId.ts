import { getRandomBytes } from "expo-crypto"
import { serverAddress } from "@/lib/api/serverAddress"
import { readSecret, writeSecret } from "@/lib/storage/secrets"

const KEY = "installIds"

/** The secret that makes this install a device. Each server gets its own, so that none can pose as the device to another. */
export function installId(): string {
	const known = new Map<string, string>(JSON.parse(readSecret(KEY) ?? "[]"))
	const existing = known.get(serverAddress())

	if (existing) {
		return existing
	}

	const made = Array.from(getRandomBytes(32), byte => byte.toString(16).padStart(2, "0")).join("")

	writeSecret(KEY, JSON.stringify([...known.set(serverAddress(), made)]))

	return made
}
