import { Linking, Platform } from "react-native"
import { create } from "zustand"
import { type OneTimeLink, readOneTimeLink } from "@/features/accounts/addresses"
import { preferences } from "@/lib/storage/preferences"

/** The one-time link being used. While there is one, its screen replaces all others. */
export const useLink = create<{ link: OneTimeLink | null }>(() => ({ link: Platform.OS === "web" ? readOneTimeLink(location.href) : null }))

export function openLink(text: string | null): void {
	const link = readOneTimeLink(text ?? "")

	if (link) {
		useLink.setState({ link })
	}
}

function spentTokens(): string[] {
	return JSON.parse(preferences.getString("spentLinks") ?? "[]")
}

/** For a link that was used or has expired, whose token is no secret any more. */
export function noteSpentLink(token: string): void {
	preferences.set("spentLinks", JSON.stringify([token, ...spentTokens()].slice(0, 10)))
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

	// Android gives the link that first opened the app at every later start from the recent apps too.
	void Linking.getInitialURL().then(url => spentTokens().includes(readOneTimeLink(url ?? "")?.token ?? "") || openLink(url))

	return () => listener.remove()
}
