import type { ReactNode } from "react"
import { LANGUAGE_NAMES, setLanguage, useLanguage } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"

export function LanguageButton(): ReactNode {
	const other = useLanguage(state => (state.language === "ja" ? "en" : "ja"))

	return (
		<Button
			variant="plain"
			icon="language-outline"
			label={LANGUAGE_NAMES[other]}
			onPress={() => setLanguage(other)}
		/>
	)
}
