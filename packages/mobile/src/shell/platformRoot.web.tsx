import { Toaster } from "burnt/web"
import { type ReactNode, useEffect } from "react"
import { useLanguage } from "@/lib/i18n/i18n"

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
	const language = useLanguage(state => state.language)

	useEffect(() => {
		// It also makes the browser draw kanji in their Japanese forms.
		document.documentElement.lang = language
	}, [language])

	return (
		<>
			{children}
			<Toaster
				theme="system"
				position="top-center"
				offset={64}
				mobileOffset={{ top: 64 }}
				visibleToasts={1}
				// A toast must not swallow the next tap on what lies under it.
				style={{ pointerEvents: "none" }}
			/>
		</>
	)
}
