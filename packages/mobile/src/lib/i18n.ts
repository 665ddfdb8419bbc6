import type { Language } from "@bcs/shared/api/accounts"
import { getLocales } from "expo-localization"
import { I18n } from "i18n-js"
import { create } from "zustand"
import { preferences } from "@/lib/preferences"
import { en } from "@/locales/en"
import { ja } from "@/locales/ja"
import type { KeysOf } from "@/locales/types"

export type TextKey = KeysOf<typeof en>

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: "日本語", en: "English" }

const i18n = new I18n()

// The constructor would copy every sentence at each start.
i18n.translations = { en, ja }

// One pass, so that a name holding "%{count}" stays as it is.
i18n.interpolate = (_i18n, sentence, values) => sentence.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name] ?? ""))

export const useLanguage = create<{ language: Language }>(() => {
	const wanted = preferences.getString("language") ?? getLocales()[0]?.languageCode

	return { language: wanted === "ja" ? "ja" : "en" }
})

/** The screens are mounted anew in the new language, so `t` needs no hook. Never call it while a module loads. */
export function setLanguage(language: Language): void {
	preferences.set("language", language)
	useLanguage.setState({ language })
}

/** Sentences without blanks are looked up once, as a list asks for the same ones in every row. */
const plainSentences = new Map<string, string>()

export function t(key: TextKey, values?: Record<string, string | number | null | undefined> & { count?: number }): string {
	const locale = useLanguage.getState().language

	if (values) {
		return i18n.t(key, { ...values, locale })
	}

	const sentence = plainSentences.get(locale + key) ?? i18n.t<string>(key, { locale })

	plainSentences.set(locale + key, sentence)

	return sentence
}
