import { z } from "zod"
import { lineOfText } from "../rules/text"
import { typedRegistrationNumber } from "../rules/typedValues"
import { pageOf, pageQuery } from "./common"
import type { RouteTable } from "./route"
import { voucherFilter } from "./vouchers"

/** Names are counted in this many of the latest matching vouchers, so that the cost does not grow with the archive. */
export const VOUCHERS_COUNTED = 1000

export const counterpartiesQuery = pageQuery.extend({
	/** Part of a name, or a whole registration number. */
	q: lineOfText(200).optional(),
	registrationNumber: typedRegistrationNumber.optional()
})

export const counterparty = z.object({
	name: z.string(),
	/** The one most often saved with this name. */
	registrationNumber: z.string().nullable(),
	count: z.number()
})

/** Vouchers that a search by name missed, though they have the registration number of one that it found. */
export const otherSpelling = z.object({ registrationNumber: z.string(), names: z.array(z.string()), count: z.number() })

export const counterpartyRoutes = {
	listCounterparties: {
		method: "GET",
		path: "/counterparties",
		scope: "member",
		query: counterpartiesQuery,
		reply: pageOf(counterparty)
	},
	findOtherSpellings: {
		method: "GET",
		path: "/counterparties/other-spellings",
		scope: "member",
		query: voucherFilter,
		reply: z.object({ spellings: z.array(otherSpelling) })
	}
} as const satisfies RouteTable

export type CounterpartiesQuery = z.infer<typeof counterpartiesQuery>
export type Counterparty = z.infer<typeof counterparty>
export type OtherSpelling = z.infer<typeof otherSpelling>
