import type { ReactNode } from "react"
import { Button } from "@/components/button"
import { LANGUAGE_NAMES, setLanguage, useLanguage } from "@/lib/i18n"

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
