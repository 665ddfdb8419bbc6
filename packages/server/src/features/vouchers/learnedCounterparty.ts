import type { Reader } from "@/core/access/access"
import { liveVouchers, type VoucherQuery } from "./vouchers.queries"

const SAMPLE = 5

/** The latest name that at least half of the latest few agree on. A number that is seen beside many names, such as the company's own, gives none. */
async function usualName(query: VoucherQuery): Promise<string | undefined> {
	const rows = await query.select("voucher.counterparty").orderBy("voucher.confirmedAt", "desc").limit(SAMPLE).execute()
	const names = rows.flatMap(row => row.counterparty ?? [])

	return names.find(name => names.filter(other => other === name).length * 2 >= names.length)
}

/** A shop's name is often only a logo. Its numbers are printed, and lead to the name that someone confirmed before. */
export async function learnedCounterparty(
	reader: Reader,
	registrationNumber: string | null,
	phone: string | null
): Promise<string | undefined> {
	const confirmed = liveVouchers(reader).where("voucher.confirmed", "is", true).where("voucher.counterparty", "is not", null)
	const registered = registrationNumber
		? await usualName(confirmed.where("voucher.registrationNumber", "=", registrationNumber))
		: undefined

	if (registered || !phone) {
		return registered
	}

	const samePhone = confirmed.where("voucher.phone", "=", phone)

	// Another registration number means another issuer, whatever phone number the two share.
	return usualName(registrationNumber ? samePhone.where("voucher.registrationNumber", "is", null) : samePhone)
}
