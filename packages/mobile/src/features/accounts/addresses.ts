/** Plain HTTP would carry the password in the clear, so only a development build takes it. */
const SCHEMES = __DEV__ ? ["https:", "http:"] : ["https:"]

export type OneTimeLink = { token: string; server: string | null }

/** The origin of an address as it was typed or pasted: "files.example.co.jp", or a whole link. */
export function readServerAddress(typed: string): string | null {
	const text = typed.normalize("NFKC").trim().replaceAll("。", ".")

	try {
		const { protocol, origin, username } = new URL(text.includes("://") ? text : `https://${text}`)

		return SCHEMES.includes(protocol) && !username ? origin : null
	} catch {
		return null
	}
}

/** Reads `https://server/app/link#token=…` or `bcs://link?server=…#token=…`, also from the middle of a pasted message. */
export function readOneTimeLink(text: string): OneTimeLink | null {
	const words = text.normalize("NFKC").split(/[^\w:/?#&=%.~[\]-]+/)
	const [address, rest = ""] = words.find(word => word.includes("/link") && word.includes("token="))?.split(/[#?&]token=/) ?? []
	const token = /^[\w-]+/.exec(rest)?.[0]

	if (!address || !token) {
		return null
	}

	const named = new URLSearchParams(address.split("?")[1]).get("server")

	return { token, server: readServerAddress(named ?? address) }
}
