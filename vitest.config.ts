import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

export default defineConfig({
	test: {
		projects: [
			{ test: { name: "shared", include: ["packages/shared/src/**/*.test.ts", "scripts/*.test.js"] } },
			{
				resolve: { alias: { "@": fileURLToPath(new URL("packages/server/src", import.meta.url)) } },
				test: {
					name: "server",
					include: ["packages/server/src/**/*.test.ts"],
					globalSetup: "packages/server/src/testing/globalSetup.ts",
					env: { BCS_DIST: fileURLToPath(new URL("dist", import.meta.url)) },
					testTimeout: 120_000,
					hookTimeout: 60_000
				}
			}
		]
	}
})
