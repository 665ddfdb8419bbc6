import { isIP } from "node:net"
import ipaddr from "ipaddr.js"
import { z } from "zod"

// The private ranges 10.0.0.0/8 and fc00::/7 are the widest that anyone's own proxies could fill.
const SHORTEST_PREFIX = { ipv4: 8, ipv6: 7 }
const MAPPED_IPV4 = ipaddr.parseCIDR("::ffff:0:0/96")

function faultOf(entry: string): string | null {
	const family = isIP(entry.split("/")[0] ?? "")
	const cidr = entry.includes("/") ? entry : `${entry}/${family === 4 ? 32 : 128}`

	if (family === 0 || !ipaddr.isValidCIDR(cidr)) {
		return `has "${entry}", which is not an address or a range such as 10.0.0.0/24`
	}

	const [address, prefix] = ipaddr.parseCIDR(cidr)
	const [mapped, mappedPrefix] = MAPPED_IPV4
	const coversIpv4 = family === 6 && address.match(mapped, Math.min(prefix, mappedPrefix))

	if (prefix < SHORTEST_PREFIX[address.kind()] || (coversIpv4 && prefix < mappedPrefix + SHORTEST_PREFIX.ipv4)) {
		return `has "${entry}", which would let any caller choose its own address. List only your own proxies`
	}

	return null
}

export const trustedProxiesSchema = z
	.string()
	.transform(list => list.split(/[\s,]+/).filter(Boolean))
	.superRefine((entries, context) => entries.flatMap(entry => faultOf(entry) ?? []).forEach(fault => context.addIssue(fault)))
