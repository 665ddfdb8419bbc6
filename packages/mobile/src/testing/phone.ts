import { randomUUID } from "node:crypto"
import { mkdirSync, readdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import type { Client } from "../../../server/src/testing/client"
import type { Line } from "../../../server/src/testing/line"

/** What a phone keeps while the app is killed and started again, and what its camera and pickers will answer. */
export function newPhone() {
	const root = join(String(process.env.PHONES_DIR), randomUUID())

	for (const folder of ["documents", "cache", "system"]) {
		mkdirSync(join(root, folder), { recursive: true })
	}

	return {
		root,
		stores: new Map<string, { encryptionKey?: string; values: Map<string, unknown> }>(),
		keychain: new Map<string, string>(),
		freeBytes: 2 ** 36,
		/** The part of `freeBytes` that iOS clears on demand, and does not report as free. */
		purgeableBytes: 0,
		/** While it is, no progress reaches the app. */
		isLocked: false,
		/** The memory that `readBytes` gave out, which on iOS is not Hermes's own. */
		nativeBuffers: new WeakSet<ArrayBufferLike>(),
		largestRead: 0,
		cameraAllowed: true,
		/** Null where the phone has no scanner. */
		scannerPages: [] as string[] | null,
		photo: null as string | null,
		/** Taken while Android had ended the app. */
		pendingPhotos: [] as string[],
		picked: [] as { uri: string; name: string; mimeType: string }[],
		libraryPhotos: [] as { uri: string; fileName: string | null; mimeType: string }[],
		pickedFolder: null as string | null,
		handedOver: [] as string[],
		/** The types that some other app on Android shows, and the files that it was given. */
		viewableTypes: [] as string[],
		viewed: [] as string[],
		settingsOpened: 0,
		/** The app's present process. The native side ignores one that was killed. */
		process: { alive: true, onKill: [] as (() => void)[], onNetwork: [] as ((state: { isConnected: boolean }) => void)[] },

		/** A file as a picker or the camera leaves it. */
		leaveFile(content: Uint8Array | string) {
			const path = join(root, "system", randomUUID())

			writeFileSync(path, content)

			return pathToFileURL(path).href
		},

		documents() {
			return readdirSync(join(root, "documents"), { recursive: true, withFileTypes: true })
				.filter(entry => entry.isFile())
				.map(entry => join(entry.parentPath, entry.name))
		},

		storedText() {
			return JSON.stringify([...this.stores.values()].map(({ values }) => [...values]))
		}
	}
}

declare global {
	/** From the test environment. */
	var outside: { startCompany: () => Promise<Client>; startLine: () => Promise<Line> }
	var phone: ReturnType<typeof newPhone>
}
