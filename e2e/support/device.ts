import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Page } from "@playwright/test"
import { type Line, startLine } from "../../packages/server/src/testing/line"
import { serverUrl } from "./company"
import { test as base } from "./fixtures"

/** A browser with a profile on disk, as a usual context keeps its files in memory, behind a connection that can fail. */
export const test = base.extend<{ line: Line }>({
	context: async ({ playwright, launchOptions }, use) => {
		const profile = await mkdtemp(join(tmpdir(), "bcs-profile-"))
		const context = await playwright.chromium.launchPersistentContext(profile, launchOptions)

		await use(context)
		await context.close()
		await rm(profile, { recursive: true, force: true })
	},

	line: async ({}, use) => {
		const line = await startLine(serverUrl())

		await use(line)
		line.close()
	}
})

/** Headless Chromium shows every page, so this tells the app what a browser would. */
export function setHidden(page: Page, hidden: boolean) {
	return page.evaluate(value => {
		Object.defineProperty(document, "hidden", { value, configurable: true })
		Object.defineProperty(document, "visibilityState", { value: value ? "hidden" : "visible", configurable: true })
		document.dispatchEvent(new Event("visibilitychange"))
	}, hidden)
}

export function shellIsKept(page: Page) {
	return page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined))
}

/** The sizes of the files that the app keeps in this browser. */
export function keptFiles(page: Page) {
	return page.evaluate(async () => {
		const sizes: number[] = []
		const folders = [await navigator.storage.getDirectory()]

		// The app may delete an entry between its being listed and being opened.
		function unlessGone(error: DOMException) {
			if (error.name !== "NotFoundError") {
				throw error
			}
		}

		async function look(folder: FileSystemDirectoryHandle) {
			for await (const handle of (folder as unknown as { values(): AsyncIterable<FileSystemHandle> }).values()) {
				if (handle instanceof FileSystemFileHandle) {
					await handle.getFile().then(file => sizes.push(file.size), unlessGone)
				} else {
					folders.push(handle as FileSystemDirectoryHandle)
				}
			}
		}

		for (const folder of folders) {
			await look(folder).catch(unlessGone)
		}

		return sizes
	})
}

export async function choose(page: Page, press: () => Promise<void>, ...files: { name: string; mimeType: string; buffer: Buffer }[]) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press()])

	await chooser.setFiles(files)
}
