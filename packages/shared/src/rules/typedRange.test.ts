import fc from "fast-check"
import { expect, test } from "vitest"
import { firstAddress, lastAddress, networkAround, readRange, toCidr } from "./addresses"
import { warningsFor } from "./networks"
import { parseRuleList } from "./ruleList"
import { parseRange } from "./typedRange"

function read(text: string) {
	const typed = parseRange(text)

	return "problem" in typed ? typed.problem : toCidr(typed.range)
}

function verdicts(text: string) {
	return parseRuleList(text).map(line =>
		line.verdict === "rule" ? `${toCidr(line.range)}|${line.label}` : line.verdict === "refused" ? line.problem : line.verdict
	)
}

function range(cidr: string) {
	return readRange(cidr) ?? expect.unreachable()
}

test.each([
	[" 203.0.113.0/24 ", "203.0.113.0/24"],
	["２０３．０．１１３．０／２４", "203.0.113.0/24"],
	["２０３。０。１１３。５", "203.0.113.5/32"],
	["\u200b203. 0. 113. 0 / 24\u00a0\n", "203.0.113.0/24"],
	["203.0.113.77/24", "203.0.113.0/24"],
	["203.0.113.8/255.255.255.248", "203.0.113.8/29"],
	["203.0.113.0\u3000255.255.255.0", "203.0.113.0/24"],
	["203.0.113.8 〜 203.0.113.15", "203.0.113.8/29"],
	["203.0.113.8-203.0.113.15", "203.0.113.8/29"],
	["203.0.113.*", "203.0.113.0/24"],
	["0.0.0.0/0", "0.0.0.0/0"],
	["2001:0DB8:0001::7/48", "2001:db8:1::/48"],
	["[2001:db8::5]", "2001:db8::5/128"],
	["::ffff:203.0.113.0/120", "203.0.113.0/24"],
	["::203.0.113.5", "::cb00:7105/128"],
	["203.000.113.010/32", "address_leading_zero"],
	["::ffff:203.0.113.010", "address_leading_zero"],
	["203.0.113/24", "address_incomplete"],
	["203.0.*", "address_incomplete"],
	["203.0.113.256", "address_number_too_large"],
	["203.0.11 3.5", "address_malformed"],
	["3405803781", "address_malformed"],
	["0xcb.0.113.5", "address_malformed"],
	["2001:db8::1::2", "address_malformed"],
	["203.0.113.5:443", "address_has_port"],
	["fe80::1%en0", "address_has_zone"],
	["head-office.example.co.jp", "address_is_name"],
	["https://203.0.113.5/", "address_is_name"],
	["203.0.113.5, 203.0.113.6", "address_several"],
	["203.0.113.0/33", "prefix_invalid"],
	["203.0.113.0/", "prefix_invalid"],
	["203.0.113.0 0.0.0.255", "netmask_invalid"],
	["203.0.113.0/0.0.0.0", "netmask_invalid"],
	["203.0.113.0/255.0.255.0", "netmask_invalid"],
	["203.0.113.1-203.0.113.20", "span_uneven"],
	["", "required"]
])("%j is read as %s", (typed, expected) => {
	expect(read(typed)).toBe(expected)
})

test("a range names its first and last address", () => {
	expect([firstAddress(range("203.0.113.77/24")), lastAddress(range("203.0.113.77/24"))]).toEqual(["203.0.113.0", "203.0.113.255"])
	expect(lastAddress(range("2001:db8:1::/64"))).toBe("2001:db8:1:0:ffff:ffff:ffff:ffff")
	expect([networkAround("2001:db8:1::7"), networkAround("203.0.113.5")]).toEqual(["2001:db8:1::/64", "203.0.113.5/32"])
})

test("any text is either refused or read as a range that reads back as itself", () => {
	const text = fc.oneof(
		fc.string({ unit: fc.constantFrom(..."0125af.:/ -*[]") }),
		fc.ipV4Extended(),
		fc.ipV6(),
		fc.string({ unit: "binary" })
	)

	fc.assert(
		fc.property(text, typed => {
			const result = parseRange(typed)

			parseRuleList(typed)
			expect("problem" in result || read(toCidr(result.range)) === toCidr(result.range)).toBe(true)
		}),
		{ seed: 1, numRuns: 2000 }
	)
})

test("a pasted list is read however its columns are laid out", () => {
	const pasted = [
		"\ufeff拠点一覧",
		"IPv4アドレス,拠点名",
		"203.0.113.0/24,本社（東京）",
		"",
		"大阪支店\t１９８．５１．１００．９",
		'"192.0.2.0","255.255.255.128","Warehouse, east"',
		"# retired 192.0.2.200",
		"2001:db8:1::/48 # Head office 3F",
		"サーバー：192.0.2.201",
		",,"
	]

	expect(verdicts(pasted.join("\r\n"))).toEqual([
		"skipped",
		"skipped",
		"203.0.113.0/24|本社（東京）",
		"198.51.100.9/32|大阪支店",
		"192.0.2.0/25|Warehouse, east",
		"skipped",
		"2001:db8:1::/48|Head office 3F",
		"192.0.2.201/32|サーバー"
	])
})

test.each([
	["203.0.113.010 Office", "address_leading_zero"],
	["203.0.113.0/2x Office", "prefix_invalid"],
	["203.0.113.0,24,Office", "number_after_address"],
	["203.0.113.1-20 Office", "span_uneven"],
	["203.0.113.1 203.0.113.2", "address_several"],
	["office.example.co.jp", "address_is_name"],
	[`203.0.113.1 ${"x".repeat(101)}`, "too_long"]
])("the line %j is refused as %s", (line, problem) => {
	expect(verdicts(line)).toEqual([problem])
})

test.each([
	["203.0.113.0/24", ["duplicate"]],
	["203.0.113.5/32", ["inside"]],
	["203.0.0.0/16", ["around"]],
	["198.0.0.0/8", ["wide"]],
	["0.0.0.0/0", ["everything", "around"]],
	["192.168.1.0/24", ["private"]],
	["2001:db8:1::/48", []]
])("beside 203.0.113.0/24, %s warns of %j", (cidr, kinds) => {
	expect(warningsFor(range(cidr), [{ range: range("203.0.113.0/24") }]).map(warning => warning.kind)).toEqual(kinds)
})
