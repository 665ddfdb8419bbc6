import { email } from "../api/accounts"
import { dropInvisible } from "./typedRange"

export const MAX_INVITED_AT_ONCE = 500

export type EmailList = {
	/** In lower case, each once. */
	emails: string[]
	/** Lines with a mistyped address, or with none. */
	unreadable: { number: number; text: string }[]
}

const SEPARATORS = /[\s,;:|<>()[\]"“”「」【】、・]+/

// "example.co,jp" would otherwise pass as "example.co".
const COMMA_FOR_DOT = /@[\w.-]{1,253},(jp|com|net|org)(?![\w.@-])/i

function addressIn(word: string): string | undefined {
	const { data: address } = email.safeParse(word.replace(/^['‘]|['’.。]{1,2}$/g, ""))

	// A form accepts "taro@example", but in a list it is more likely an address that was cut short.
	return address?.split("@")[1]?.includes(".") ? address : undefined
}

/** Reads addresses as they are copied from a spreadsheet or a mail's To line. Names, other columns, title rows and `#` comments are passed over. */
export function parseEmailList(pasted: string): EmailList {
	const emails = new Set<string>()
	const unreadable: EmailList["unreadable"] = []

	for (const [index, line] of pasted.split(/\r\n|[\r\n]/).entries()) {
		const text = dropInvisible(line).normalize("NFKC").trim()
		const addresses = text
			.split(SEPARATORS)
			.filter(word => word.includes("@"))
			.map(addressIn)

		const isBlank = !/[^\s,;"`|:-]/.test(text) || text.startsWith("#")
		const isTitle = emails.size === 0 && addresses.length === 0 && !/\w\.[a-z]/i.test(text)

		if (isBlank || isTitle) {
			continue
		}

		if (addresses.length === 0 || addresses.includes(undefined) || COMMA_FOR_DOT.test(text)) {
			unreadable.push({ number: index + 1, text })
		} else {
			addresses.forEach(address => emails.add(String(address)))
		}
	}

	return { emails: [...emails], unreadable }
}
