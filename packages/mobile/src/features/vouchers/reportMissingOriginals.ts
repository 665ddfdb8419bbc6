import type { MissingOriginals, VoucherFilter } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { fetchMissingOriginals } from "@/features/vouchers/vouchers.queries"
import { formatDate, formatYen, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { inform } from "@/ui/overlay/dialogs"

function lineOf({ name, version, txDate, counterparty, amountYen }: MissingOriginals["originals"][number]): string {
	const facts = [txDate && formatDate(txDate), counterparty, amountYen !== null && formatYen(amountYen)]

	return joinFacts(name, t("vouchers.edits.version", { number: version }), ...facts)
}

/** Call when a search's ZIP has been saved. */
export async function reportMissingOriginals(filter: VoucherFilter): Promise<void> {
	const { count, originals } = await fetchMissingOriginals(filter)
	const more = count > originals.length && t("vouchers.missing.more", { count: count - originals.length })

	if (count > 0) {
		await inform(
			t("vouchers.missing.title", { count }),
			compact([...originals.map(lineOf), more]).join("\n") + "\n\n" + t("vouchers.missing.hint")
		)
	}
}
