type Plural = { one: string; other: string }

/** The same keys as the English. Japanese has no plural, so one sentence stands for both forms. */
export type Translation<English> = {
	[Key in keyof English]: English[Key] extends string | Plural ? string : Translation<English[Key]>
}

/** A sentence for each of the shared error or problem codes. */
export type Sentences<Codes> = Record<keyof Codes, string>

export type KeysOf<Texts> = {
	[Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Texts[Key]>}`
}[keyof Texts & string]
