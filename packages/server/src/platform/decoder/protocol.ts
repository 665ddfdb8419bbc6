import type { UnreadableReason } from "./unreadable"

export type Operations = Record<string, (...args: never[]) => Promise<unknown>>

export type Call = { name: string; args: unknown[] }

export type Reply = { value: unknown } | { reason: UnreadableReason; message: string }
