import type { CipherThreads } from "./cipherThreads"
import type { ObjectStore } from "./objectStore"

/** What it takes to write and read one organisation's objects. */
export type Vault = { store: ObjectStore; threads: CipherThreads; orgId: string; organisationKey: Buffer }

/** How many blocks of one transfer are with the threads at once. It bounds the transfer's memory. */
export const BLOCKS_AHEAD = 4
