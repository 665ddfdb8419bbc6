import ipaddr from "ipaddr.js"

/** An IPv4 or IPv6 range. One address is the range whose prefix is as long as the address. */
export type Range = { bits: 32 | 128; first: bigint; prefix: number }

const IPV4 = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/
const IPV6 = /^(?:[0-9a-f]{0,4}:){2,8}[0-9a-f]{0,4}$/i

function toNumber(bytes: number[]): bigint {
	return bytes.reduce((value, byte) => (value << 8n) | BigInt(byte), 0n)
}

/** The address as it is written, with no IPv4 address taken out of an IPv6 one. The library alone would accept octal, hex and short forms. */
export function readLiteral(text: string): Range | null {
	if (IPV4.test(text)) {
		return { bits: 32, first: toNumber(text.split(".").map(Number)), prefix: 32 }
	}

	// The library takes ::203.0.113.5 for ::ffff:203.0.113.5, which is another address, so it is given hex only.
	const tail = text.slice(text.lastIndexOf(":") + 1)
	const dotted = IPV4.test(tail) ? readLiteral(tail)?.first : undefined
	const hex =
		dotted === undefined ? text : `${text.slice(0, -tail.length)}${(dotted >> 16n).toString(16)}:${(dotted & 0xffffn).toString(16)}`

	return IPV6.test(hex) && ipaddr.IPv6.isValid(hex)
		? { bits: 128, first: toNumber(ipaddr.IPv6.parse(hex).toByteArray()), prefix: 128 }
		: null
}

/** The range of this length around an address. */
export function widen({ bits, first }: Range, prefix: number): Range {
	const hostBits = BigInt(bits - prefix)

	return { bits, first: (first >> hostBits) << hostBits, prefix }
}

/** A dual-stack socket shows an IPv4 caller as ::ffff:203.0.113.5. */
export function unmap(range: Range): Range {
	const isMapped = range.bits === 128 && range.prefix >= 96 && range.first >> 32n === 0xffffn

	return isMapped ? { bits: 32, first: range.first & 0xffffffffn, prefix: range.prefix - 96 } : range
}

export function readAddress(text: string): Range | null {
	const literal = readLiteral(text)

	return literal && unmap(literal)
}

/** Reads the stored form, `address/length`, and nothing looser. */
export function readRange(cidr: string): Range | null {
	const [, address = "", prefix] = /^(.+)\/(\d{1,3})$/.exec(cidr) ?? []
	const literal = readLiteral(address)

	return literal && Number(prefix) <= literal.bits ? unmap(widen(literal, Number(prefix))) : null
}

export function sizeOf({ bits, prefix }: Range): bigint {
	return 1n << BigInt(bits - prefix)
}

export function firstAddress({ bits, first }: Range): string {
	const bytes = Array.from({ length: bits / 8 }, (_, index) => Number((first >> BigInt(bits - 8 - index * 8)) & 0xffn))

	return bits === 32 ? bytes.join(".") : new ipaddr.IPv6(bytes).toRFC5952String()
}

export function lastAddress(range: Range): string {
	return firstAddress({ ...range, first: range.first + sizeOf(range) - 1n })
}

export function toCidr(range: Range): string {
	return `${firstAddress(range)}/${range.prefix}`
}

export function contains(outer: Range, inner: Range): boolean {
	return outer.bits === inner.bits && outer.prefix <= inner.prefix && widen(inner, outer.prefix).first === outer.first
}

/** What to allow so that someone seen at this address gets in again: an IPv6 device keeps changing the second half of its address. */
export function networkAround(ip: string): string {
	const address = readAddress(ip)

	return address ? toCidr(address.bits === 128 ? widen(address, 64) : address) : ip
}
