import type { Problem } from "../errors"
import { readLiteral, sizeOf, unmap, widen, type Range } from "./addresses"

export type TypedRange = { range: Range; hostBitsDropped: boolean } | { problem: Problem }

const MAX_LENGTH = 200

/** Maps the characters that a Japanese keyboard or a word processor puts in place of ASCII back to ASCII, one for one. */
export function foldWidth(text: string): string {
	return text
		.replace(/[！-～]/g, character => String.fromCharCode(character.charCodeAt(0) - 0xfee0))
		.replace(/[。｡]/g, ".")
		.replace(/[、､]/g, ",")
		.replace(/[‐-―−ー]/g, "-")
		.replace(/〜/g, "~")
		.replace(/[^\S\t]/g, " ")
}

/** Copying from a web page or a chat brings these along unseen. */
export function dropInvisible(text: string): string {
	return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, "")
}

function whyUnreadable(text: string): Problem {
	const numbers = text.slice(text.lastIndexOf(":") + 1).split(".")

	if (/^(?:[\d.]{7,}|\[.*\]):\d+$/.test(text)) {
		return "address_has_port"
	}

	if (text.includes("%")) {
		return "address_has_zone"
	}

	if (numbers.length < 2 || numbers.length > 4 || numbers.some(number => !/^\d*$/.test(number))) {
		return /[a-z\d]\.[a-z]{2}/i.test(text) ? "address_is_name" : "address_malformed"
	}

	if (numbers.length < 4 || numbers.includes("")) {
		return "address_incomplete"
	}

	if (numbers.some(number => /^0\d/.test(number))) {
		return "address_leading_zero"
	}

	return numbers.some(number => Number(number) > 255) ? "address_number_too_large" : "address_malformed"
}

function readOne(text: string): Range | Problem {
	return readLiteral(text.replace(/^\[(.*)\]$/, "$1")) ?? whyUnreadable(text)
}

function prefixesOf({ bits }: Range): number[] {
	return Array.from({ length: bits + 1 }, (_, prefix) => prefix)
}

function readPrefix(address: Range, text: string): number | Problem {
	if (!text.includes(".")) {
		return /^(0|[1-9]\d*)$/.test(text) && Number(text) <= address.bits ? Number(text) : "prefix_invalid"
	}

	// 0.0.0.0 is left out: as a netmask it means every address, and as a router's wildcard mask it means one.
	const mask = address.bits === 32 ? readLiteral(text)?.first : undefined

	return prefixesOf(address).find(prefix => prefix > 0 && (1n << 32n) - sizeOf({ ...address, prefix }) === mask) ?? "netmask_invalid"
}

function prefixOfSpan(start: Range, endText: string): number | Problem {
	const end = readLiteral(endText)

	const prefix = prefixesOf(start).find(length => {
		const range = widen(start, length)

		return end?.bits === start.bits && range.first === start.first && range.first + sizeOf(range) - 1n === end.first
	})

	return prefix ?? "span_uneven"
}

/** Reads a range as people type or paste it. What could mean two things is refused with the cause. */
export function parseRange(typed: string): TypedRange {
	if (typed.length > MAX_LENGTH) {
		return { problem: "too_long" }
	}

	const text = foldWidth(dropInvisible(typed))
		.trim()
		.replace(/\s*([./:~-])\s*/g, "$1")
		.replace(/^([\d.]+)[\s,]+(?=(?:255|0)\.)/, "$1/")
		.replace(/^((?:\d+\.){1,3})(\*(?:\.\*)*)$/, (_, known: string, stars: string) => {
			return `${known}${stars.replaceAll("*", "0")}/${8 * (known.split(".").length - 1)}`
		})

	if (text === "" || text.includes("://")) {
		return { problem: text === "" ? "required" : "address_is_name" }
	}

	if (text.split(/[\s,;]+/).filter(part => readLiteral(part.replace(/\/.*/, ""))).length > 1) {
		return { problem: "address_several" }
	}

	const [, start = "", separator, rest = ""] = /^([^/~]*?)(?:([/~]|-(?=[\da-f.:]+$))(.*))?$/is.exec(text) ?? []
	const address = readOne(start)

	if (typeof address === "string") {
		return { problem: address }
	}

	const prefix = !separator ? address.bits : separator === "/" ? readPrefix(address, rest) : prefixOfSpan(address, rest)

	if (typeof prefix === "string") {
		return { problem: prefix }
	}

	const range = widen(address, prefix)

	return { range: unmap(range), hostBitsDropped: range.first !== address.first }
}
