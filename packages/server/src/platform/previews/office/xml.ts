import sax from "sax"
import { MAX_XML_DEPTH } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"

/** Names have no namespace prefix, as each program chooses its own. A prefixed `id`, which refers to another part, is `relationId`. */
export type XmlElement = { name: string; attributes: Record<string, string | undefined>; children: XmlElement[]; text: string }

const CHUNK_BYTES = 2 ** 16

// Word keeps a whole drawing in one attribute, which the parser refuses above 64 KB by default.
Object.assign(sax, { MAX_BUFFER_LENGTH: Infinity })

function localName(name: string): string {
	return name.slice(name.indexOf(":") + 1)
}

function elementOf(tag: sax.Tag): XmlElement {
	const attributes = Object.entries(tag.attributes).map(([name, value]) => [name.endsWith(":id") ? "relationId" : localName(name), value])

	return { name: localName(tag.name), attributes: Object.fromEntries(attributes), children: [], text: "" }
}

/** The outermost elements with these names, in order. It parses only as far as the caller reads, so a vast sheet costs what is shown of it. */
export function* elementsNamed(xml: Uint8Array, ...names: string[]): Generator<XmlElement> {
	const parser = sax.parser(true)
	const decoder = new TextDecoder()
	const open: XmlElement[] = []
	const complete: XmlElement[] = []
	let depth = 0

	parser.onerror = error => {
		throw error
	}

	parser.onopentag = tag => {
		if (++depth > MAX_XML_DEPTH) {
			throw new UnreadableError("too_large", "The XML is nested too deeply.")
		}

		if (open.length > 0 || names.includes(localName(tag.name))) {
			const element = elementOf(tag as sax.Tag)

			open.at(-1)?.children.push(element)
			open.push(element)
		}
	}

	parser.ontext = parser.oncdata = text => {
		const element = open.at(-1)

		if (element) {
			element.text += text
		}
	}

	parser.onclosetag = () => {
		const element = open.pop()

		depth -= 1

		if (element && open.length === 0) {
			complete.push(element)
		}
	}

	for (let start = 0; start < xml.length; start += CHUNK_BYTES) {
		parser.write(decoder.decode(xml.subarray(start, start + CHUNK_BYTES), { stream: true }))

		yield* complete.splice(0)
	}
}

export function childNamed(element: XmlElement | undefined, name: string): XmlElement | undefined {
	return element?.children.find(child => child.name === name)
}

export function isTrue(attribute: string | undefined): boolean {
	return attribute === "1" || attribute === "true"
}
