import { recogniseVoucherJob } from "@/features/vouchers/recogniseVoucher"
import type { VoucherReading } from "@/platform/decoder/results"
import { UnreadableError } from "@/platform/decoder/unreadable"
import type { startCompany } from "./server"

export const READING: VoucherReading = {
	txDate: "2026-12-24",
	amountYen: 1100,
	counterparty: "さくら商店",
	docType: "receipt",
	registrationNumber: null,
	phoneNumbers: [],
	alternatives: { txDate: [], amountYen: [], counterparty: [] }
}

/** Runs the job with a decoder whose reading the test gives, after whatever else happens meanwhile. Null cannot be read. */
export async function recognise(
	{ server: { services }, orgId }: Awaited<ReturnType<typeof startCompany>>,
	voucher: { id: string },
	reading: Partial<VoucherReading> | null = {},
	meanwhile?: () => Promise<unknown>
) {
	const decoder = {
		...services.decoder,
		inspectScan: async () => ({ bornDigital: false, lowResolution: true, colour: false }),
		readVoucher: async () => (
			await meanwhile?.(),
			reading ? { ...READING, ...reading } : Promise.reject(new UnreadableError("damaged"))
		)
	}

	await recogniseVoucherJob.run({ ...services, decoder }, { orgId, voucherId: voucher.id }, { isLast: false })
}
