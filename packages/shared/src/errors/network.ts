export const networkErrors = {
	untrusted_proxy: [409, "Requests arrive through a proxy that is not in TRUSTED_PROXIES, so everyone would appear to have its address."],
	company_network_required: [403, "This is for company networks only. Connect to your company's Wi-Fi or VPN."],
	too_many_rules: [409, "An organisation can have up to 5,000 rules. Delete some that are no longer used."]
} as const

export const networkProblems = {
	address_malformed: "Enter an address such as 203.0.113.5, or a range such as 203.0.113.0/24.",
	address_is_name: "Enter the address in numbers. A host name or a web address cannot be used.",
	address_leading_zero: "Remove the leading zeros: some systems read 010 as 8, and others as 10.",
	address_incomplete: "An IPv4 address has four numbers, such as 203.0.113.5.",
	address_number_too_large: "Each of the four numbers must be from 0 to 255.",
	address_has_port: "Remove the port, which is the colon and the number after the address.",
	address_has_zone: "Remove the % and what follows it. It has a meaning on one computer only.",
	address_several: "Enter one address or range at a time. In a list, give each its own line.",
	address_not_single: "Enter one address, not a range.",
	prefix_invalid: "The number after the slash must be from 0 to 32, or up to 128 for IPv6.",
	netmask_invalid: "This is not a netmask such as 255.255.255.0. Give the length instead, such as /24.",
	span_uneven: "These two addresses are not the ends of one range. Ask your provider for the form with a slash, such as /29.",
	number_after_address: "The number after the address could be a range's length or a label. Join it with a slash, or remove it.",
	any_needs_principal: "Any network can be allowed only for a member, a group or a device, not for everyone.",
	root_not_markable: "Mark the folders inside instead, or turn on the IP restriction for the whole company.",
	expiry_past: "Choose an end that is still to come.",
	too_many_lines: "Up to 1,000 rules can be added at once."
} as const
