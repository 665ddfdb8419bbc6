import { findPostgresPrograms } from "@/platform/database/postgresPrograms"
import { ensureProgram, findChromium, hasJapaneseFont, install } from "./programs"

const NEEDS: Record<string, () => void> = {
	postgres() {
		if (findPostgresPrograms("initdb").length === 0) {
			install("PostgreSQL", { apt: ["postgresql"], brew: ["postgresql@17"] })
		}
	},

	database() {
		if (!process.env.DATABASE_URL) {
			NEEDS.postgres?.()
		}
	},

	browser() {
		if (!findChromium()) {
			install("Chromium", { apt: ["chromium"], brew: ["--cask", "google-chrome"] })
		}

		if (!hasJapaneseFont()) {
			install("A Japanese font", { apt: ["fontconfig", "fonts-noto-cjk"] })
		}
	},

	peers() {
		ensureProgram("nginx")
		ensureProgram("weed")
		ensureProgram("pgbouncer")
		ensureProgram("faketime")
	}
}

try {
	process.argv.slice(2).forEach(need => NEEDS[need]?.())
} catch (error) {
	console.error((error as Error).message)
	process.exitCode = 1
}
