import type { LocalFile } from "@/lib/device/localFile"

/** One file or folder of what the member picked or dropped. `path` has "/" between its names. */
export type PickedEntry = { path: string } & ({ kind: "folder" } | { kind: "unreadable" } | { kind: "file"; file: LocalFile })

/** Walks what was picked, which takes a while for a large folder. */
export type Picked = { names: string[]; read: () => Promise<PickedEntry[]> }

export type DropWatch = { onOver: (isOver: boolean) => void; onDrop: (picked: Picked) => void }
