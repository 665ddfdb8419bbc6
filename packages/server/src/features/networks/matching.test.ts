import { indexRules } from "@bcs/shared/rules/networks"
import { toCidr } from "@bcs/shared/rules/addresses"
import { parseRange } from "@bcs/shared/rules/typedRange"
import fc from "fast-check"
import { expect, test } from "vitest"
import { startServer } from "@/testing/server"

function write(value: bigint, bits: number) {
	const groups = value
		.toString(16)
		.padStart(bits / 4, "0")
		.match(bits === 32 ? /../g : /..../g)

	return bits === 32 ? groups.map(group => parseInt(group, 16)).join(".") : groups.join(":")
}

// Random addresses would nearly never match, so each range gets one that differs in a single bit near its edge.
const rangeAndNeighbour = fc.constantFrom(32, 128).chain(bits =>
	fc.tuple(fc.bigInt(0n, 2n ** BigInt(bits) - 1n), fc.nat(bits), fc.integer({ min: -2, max: 1 })).map(([value, prefix, offset]) => ({
		range: `${write(value, bits)}/${prefix}`,
		address: write(value ^ (1n << BigInt(Math.min(Math.max(bits - prefix + offset, 0), bits - 1))), bits)
	}))
)

// PostgreSQL keeps an IPv4-mapped address apart from the IPv4 one, and the server deliberately does not.
const unmapped = rangeAndNeighbour.filter(pair => !/(0000:){5}ffff:/.test(JSON.stringify(pair)))

test("ranges are normalised and matched as PostgreSQL's inet does it", async () => {
	const { pool } = (await startServer()).services
	let matches = 0

	await fc.assert(
		fc.asyncProperty(fc.array(unmapped, { minLength: 20, maxLength: 20 }), async pairs => {
			const typed = pairs.map(pair => pair.range)
			const addresses = pairs.map(pair => pair.address)

			const rules = typed.map((text, place) => {
				const parsed = parseRange(text)

				return { place, cidr: "range" in parsed ? toCidr(parsed.range) : text, enabled: true, expiresAt: null, principalId: null }
			})

			const { rows } = await pool.query(
				`select array(select place::int - 1 from unnest($1::inet[]) with ordinality as rule (range, place) where address <<= range) as holding,
					network(typed) = stored as same
				from unnest($2::inet[], $1::inet[], $3::cidr[]) as given (address, typed, stored)`,
				[typed, addresses, rules.map(rule => rule.cidr)]
			)

			const index = indexRules(rules)

			expect(addresses.map(address => ({ holding: new Set(index(address).map(rule => rule.place)), same: true }))).toEqual(
				rows.map(row => ({ holding: new Set(row.holding), same: row.same }))
			)

			matches += rows.filter(row => row.holding.length > 0).length
		}),
		{ seed: 3, numRuns: 200 }
	)

	expect(matches).toBeGreaterThan(1000)
	expect(matches).toBeLessThan(3900)
})
