import type { Language } from "@bcs/shared/api/accounts"
import { memoize } from "es-toolkit/function/memoize"
import { getLocales } from "expo-localization"
import { I18n } from "i18n-js"
import { create } from "zustand"
import { preferences } from "@/lib/storage/preferences"
import { en } from "@/locales/en"
import { ja } from "@/locales/ja"
import type { KeysOf } from "@/locales/types"

export type TextKey = KeysOf<typeof en>

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: "日本語", en: "English" }

const i18n = new I18n()

// The constructor would copy every sentence at each start.
i18n.translations = { en, ja }

// `t` fills the blanks itself.
i18n.interpolate = (_i18n, sentence) => sentence

export const useLanguage = create<{ language: Language }>(() => {
	const wanted = preferences.getString("language") ?? getLocales()[0]?.languageCode

	return { language: wanted === "ja" ? "ja" : "en" }
})

/** The screens are mounted anew in the new language, so `t` needs no hook. Never call it while a module loads. */
export function setLanguage(language: Language): void {
	preferences.set("language", language)
	useLanguage.setState({ language })
}

/** A list asks for the same sentences in every row. */
const sentencesIn = memoize((locale: Language) => memoize((key: TextKey): string => i18n.t(key, { locale })))

export function t(key: TextKey, values: Record<string, string | number | null | undefined> & { count?: number } = {}): string {
	const locale = useLanguage.getState().language
	const sentence = values.count === undefined ? sentencesIn(locale)(key) : i18n.t(key, { locale, count: values.count })

	// One pass, so that a name holding "%{count}" stays as it is.
	return sentence.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name] ?? ""))
}
