import { hash, hkdfSync, randomBytes } from "node:crypto"

/** 256 random bits. Hex, so that a token never starts with a dash or breaks at one when it is copied. */
export function newToken(): string {
	return randomBytes(32).toString("hex")
}

/** How tokens and install secrets are stored. They are random, so a fast hash is enough. */
export function hashSecret(secret: string): Buffer {
	return hash("sha256", secret, "buffer")
}

export function deriveKey(masterKey: Buffer, purpose: string): Buffer {
	return Buffer.from(hkdfSync("sha256", masterKey, "", purpose, 32))
}
