// expo-localization also formats numbers, for which a browser first loads its locale data.
export function systemLanguage(): string | null | undefined {
	return navigator.language.split("-")[0]
}
