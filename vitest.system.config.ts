import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

/** The built command in processes of its own: killed, starved, backed up, packed and installed. */
export default defineConfig({
	resolve: { alias: { "@": fileURLToPath(new URL("packages/server/src", import.meta.url)) } },
	test: { include: ["packages/server/system/*.test.ts"], maxWorkers: 2, testTimeout: 900_000, hookTimeout: 120_000 }
})
