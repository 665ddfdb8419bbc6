import type { Language } from "../api/accounts"
import { audit as en } from "./en"
import { audit as ja } from "./ja"

export type AuditWords = typeof en

/** Shared, because the app's screen and the server's CSV describe an entry in the same words. */
export const AUDIT_WORDS: Record<Language, AuditWords> = { en, ja }
