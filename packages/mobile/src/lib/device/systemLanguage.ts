import { getLocales } from "expo-localization"

export function systemLanguage(): string | null | undefined {
	return getLocales()[0]?.languageCode
}
