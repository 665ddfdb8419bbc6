import { compact } from "es-toolkit/array/compact"
import type { CounterpartiesQuery, Counterparty, OtherSpelling } from "../api/counterparties"
import type { Voucher, VoucherFilter } from "../api/vouchers"
import { parseRegistrationNumber } from "./registrationNumber"
import { foldForSearch } from "./text"

export type NamedVoucher = Pick<Voucher, "counterparty" | "registrationNumber">

/** A search's latest matches, newest first, among those that the caller may view. */
type Find = (filter: VoucherFilter) => Promise<NamedVoucher[]>

/** Each costs a search of its own. */
const MAX_NUMBERS = 10

/** Most frequent first. Of two that tie, the one seen first stays first. */
function byFrequency(values: (string | null)[]): [value: string, count: number][] {
	const counts = new Map<string, number>()

	compact(values).forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1))

	return [...counts].sort(([, first], [, second]) => second - first)
}

/** Only confirmed vouchers count, or recognition's slips would be suggested too. */
export async function namesInUse(find: Find, { q = "", registrationNumber }: CounterpartiesQuery): Promise<Counterparty[]> {
	const typed = parseRegistrationNumber(q)
	const wanted = "value" in typed ? { registrationNumber: typed.value } : { counterparty: q || undefined, registrationNumber }
	const vouchers = await find({ ...wanted, confirmed: true })

	return byFrequency(vouchers.map(voucher => voucher.counterparty)).map(([name, count]) => {
		const [usual] = byFrequency(vouchers.filter(voucher => voucher.counterparty === name).map(voucher => voucher.registrationNumber))

		return { name, count, registrationNumber: usual?.[0] ?? null }
	})
}

/** The search's other conditions still hold for what is offered. */
export async function otherSpellings(find: Find, filter: VoucherFilter): Promise<OtherSpelling[]> {
	const results = filter.counterparty ? await find(filter) : []
	const spellings: OtherSpelling[] = []

	for (const [registrationNumber] of byFrequency(results.map(voucher => voucher.registrationNumber)).slice(0, MAX_NUMBERS)) {
		const sameNumber = await find({ ...filter, counterparty: undefined, registrationNumber })
		const missed = sameNumber.filter(
			voucher => !foldForSearch(voucher.counterparty ?? "").includes(foldForSearch(filter.counterparty ?? ""))
		)

		if (missed.length > 0) {
			const names = byFrequency(missed.map(voucher => voucher.counterparty)).map(([name]) => name)

			spellings.push({ registrationNumber, names, count: missed.length })
		}
	}

	return spellings
}
