import type { Reader } from "@/core/access/access"
import { lookUpIssuer } from "@/features/issuers/issuers.queries"
import type { VoucherReading } from "@/platform/decoder/results"
import { isOwnCompany } from "@/recognition/fields/parties"
import { learnedCounterparty } from "./learnedCounterparty"

/** The name to propose, which may be null, and then others to offer. What the company has confirmed comes first, then the register. */
export async function likelyCounterparties(reader: Reader, reading: VoucherReading, ownName: string): Promise<(string | null)[]> {
	const { counterparty, counterpartyRole, registrationNumber, phoneNumbers } = reading
	const issuer = await lookUpIssuer(reader.db, registrationNumber)
	const registered = [issuer?.name, issuer?.tradeName].flatMap(name => name ?? [])

	// The numbers on such a document are the company's own, and say nothing of the other party.
	if (counterpartyRole === "addressee" || registered.some(name => isOwnCompany(name, [ownName]))) {
		return [counterparty]
	}

	const prefersRegister = registered.length > 0 && counterpartyRole !== "brand"
	const learned = await learnedCounterparty(reader, registrationNumber, prefersRegister ? null : (phoneNumbers[0] ?? null))
	const read = prefersRegister ? [...registered, counterparty] : [counterparty, ...registered]

	return learned && !isOwnCompany(learned, [ownName]) ? [learned, ...read] : read
}
