import type { Generated } from "kysely"

export type OperationTables = {
	installation: { id: string; keyCheck: string; generation: Generated<number>; purgePaused: Generated<boolean> }
}
