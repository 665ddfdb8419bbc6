import { test as base, type BrowserContextOptions, type Page } from "@playwright/test"
import type { Client } from "../../packages/server/src/testing/client"
import { createAdmin, serverUrl } from "./company"

type Fixtures = {
	/** Taro, the administrator of a new organisation, as an API client. */
	admin: Client
	/** Hanako, a member of it on an approved device. */
	member: Client
	/** A page in a browser of its own: another phone. */
	newPhone: (options?: BrowserContextOptions) => Promise<Page>
	failsOnCrash: undefined
}

export const test = base.extend<Fixtures>({
	baseURL: ({}, use) => use(serverUrl()),

	admin: async ({ locale }, use) => use(await createAdmin(locale?.startsWith("ja") ? "ja" : "en")),

	member: async ({ admin }, use) => use(await admin.addMember("Hanako")),

	newPhone: async ({ browser }, use) => {
		const pages: Page[] = []

		await use(async options => {
			const page = await (await browser.newContext(options)).newPage()

			pages.push(page)

			return page
		})
		await Promise.all(pages.map(page => page.context().close()))
	},

	failsOnCrash: [
		async ({ context }, use) => {
			const crashes: string[] = []

			context.on("weberror", crash => crashes.push(crash.error().stack ?? crash.error().message))

			await use(undefined)
			base.expect(crashes).toEqual([])
		},
		{ auto: true }
	]
})

export { expect } from "@playwright/test"
