import type { Generated } from "kysely"

export type OperationTables = {
	installation: {
		id: string
		keyCheck: string
		keyConfirmed: Generated<boolean>
		generation: Generated<number>
		purgePaused: Generated<boolean>
		runningAt: Generated<string>
		holdMinutes: Generated<number>
	}
}
