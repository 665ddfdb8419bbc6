import { Linking, Platform } from "react-native"
import { create } from "zustand"
import { type OneTimeLink, readOneTimeLink } from "@/features/accounts/addresses"

/** The one-time link being used. While there is one, its screen replaces all others. */
export const useLink = create<{ link: OneTimeLink | null }>(() => ({ link: Platform.OS === "web" ? readOneTimeLink(location.href) : null }))

export function openLink(text: string | null): void {
	const link = readOneTimeLink(text ?? "")

	if (link) {
		useLink.setState({ link })
	}
}

export function closeLink(): void {
	if (Platform.OS === "web") {
		history.replaceState(null, "", "/app/")
	}

	useLink.setState({ link: null })
}

export function watchLinks(): () => void {
	if (Platform.OS === "web") {
		const changed = (): void => openLink(location.href)

		window.addEventListener("hashchange", changed)

		return () => window.removeEventListener("hashchange", changed)
	}

	const listener = Linking.addEventListener("url", ({ url }) => openLink(url))

	void Linking.getInitialURL().then(openLink)

	return () => listener.remove()
}
