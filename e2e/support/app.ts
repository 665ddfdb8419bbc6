import AxeBuilder from "@axe-core/playwright"
import { expect, type Locator, type Page } from "@playwright/test"
import type { Client } from "../../packages/server/src/testing/client"

// The benchmarks type-check this file without the browser's globals.
declare const localStorage: { setItem: (key: string, value: string) => void }
declare const location: { origin: string }

/** From now on the server sees this page at that address. */
export function comeFrom(page: Page, ip: string | null) {
	return page.context().setExtraHTTPHeaders(ip ? { "x-forwarded-for": ip } : {})
}

/** Opens `/app/<path>` as the client's own device, with its session and its address. */
export async function openAs(page: Page, client: Client, path = "") {
	await comeFrom(page, client.ip)
	await page.goto(`${client.url}/health`)
	await page.evaluate(
		({ token, id, installId }) => {
			localStorage.setItem("session", JSON.stringify({ token, userId: id }))
			localStorage.setItem("installIds", JSON.stringify([[location.origin, installId]]))
		},
		{ token: client.token, id: client.id, installId: client.installId }
	)
	await page.goto(`${client.url}/app/${path}`)

	return page
}

/** Through the sign-in screen, in English. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
	await field(page, "Email address").fill(email)
	await field(page, "Password").fill(password)
	await button(page, "Sign in").click()
}

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true })

export const field = (page: Page, label: string) =>
	page.getByLabel(label, { exact: true }).and(page.locator("input, textarea")).filter({ visible: true })

export const menuItem = (page: Page, name: string | RegExp) => page.getByRole("menuitem", { name, exact: true })

export const dialogButton = (page: Page, name: string) => page.getByRole("dialog").getByRole("button", { name, exact: true })

/** Text on the screen in front. The screens under it stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true })

/** A row of a list, by its title. */
export const row = (page: Page, title: string) =>
	page
		.getByRole("button")
		.or(page.getByRole("checkbox"))
		.filter({ has: page.getByTitle(title, { exact: true }).or(page.getByText(title, { exact: true })) })

export async function boxOf(target: Locator) {
	const box = await target.boundingBox()

	if (!box) {
		throw new Error(`${target} is not on the screen`)
	}

	return box
}

/** Picks an entry from a row's ellipsis. */
export async function actOn(page: Page, title: string, entry: string) {
	await button(page, `Actions for ${title}`).click()
	await menuItem(page, entry).click()
}

/** Picks an entry from the header's ellipsis. */
export async function fromMenu(page: Page, entry: string) {
	await button(page, "More actions").click()
	await menuItem(page, entry).click()
}

/** No serious axe violation in either theme, and no text without a translation. */
export async function expectAccessible(page: Page) {
	await expect(page.getByText(/\[missing |%\{/)).toHaveCount(0)

	for (const colorScheme of ["dark", "light"] as const) {
		await page.emulateMedia({ colorScheme })
		await expect(page.locator("html")).toHaveClass(new RegExp(colorScheme))

		// Only the colours differ between the themes. A toast is left out, as it is caught half faded.
		const axe = new AxeBuilder({ page }).setLegacyMode().exclude("[data-sonner-toaster]")
		const { violations } = await (colorScheme === "dark" ? axe.withRules("color-contrast") : axe).analyze()
		const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical")

		expect(serious.flatMap(({ id, nodes }) => nodes.map(node => `${colorScheme} ${id}: ${node.html}\n${node.failureSummary}`))).toEqual(
			[]
		)
	}
}
