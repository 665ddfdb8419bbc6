import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { formatDate } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

type IssuerNotice = { kind: "info" | "warning"; title: string; message: string }

/** What to say when the tax agency's register lacks the voucher's number, or has ended it. */
export function issuerNoticeOf({ issuer, registrationNumber, txDate }: VoucherDetail): IssuerNotice | null {
	if (!issuer || !registrationNumber || issuer.status === "registered") {
		return null
	}

	const { status, endedOn, asOf } = issuer
	const wasStillRegistered = txDate !== null && endedOn !== null && txDate < endedOn

	const lines = [
		t(endedOn ? "vouchers.issuer.endedOn" : "vouchers.issuer.asOf", { number: registrationNumber, date: formatDate(endedOn ?? asOf) }),
		t(`vouchers.issuer.${status === "not_found" ? "checkNumber" : wasStillRegistered ? "datedBefore" : "checkCredit"}`)
	]

	return { kind: wasStillRegistered ? "info" : "warning", title: t(`vouchers.issuer.${status}`), message: lines.join("\n") }
}
