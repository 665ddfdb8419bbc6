import { defineConfig } from "@playwright/test"
import { findChromium } from "./scripts/programs"

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/globalSetup.ts",
	fullyParallel: true,
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-US",
		timezoneId: "Asia/Tokyo",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findChromium() }
	}
})
