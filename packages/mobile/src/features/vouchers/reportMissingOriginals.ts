import type { MissingOriginals, VoucherFilter } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { onTransferEnd } from "@/features/transfers/queue/queue"
import { fetchMissingOriginals } from "@/features/vouchers/vouchers.queries"
import { formatDate, formatYen, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { inform, showError } from "@/ui/overlay/dialogs"

function lineOf({ name, version, txDate, counterparty, amountYen }: MissingOriginals["originals"][number]): string {
	const facts = [txDate && formatDate(txDate), counterparty, amountYen !== null && formatYen(amountYen)]

	return joinFacts(name, t("vouchers.edits.version", { number: version }), ...facts)
}

async function reportMissingOriginals(filter: VoucherFilter): Promise<void> {
	const { count, originals } = await fetchMissingOriginals(filter)
	const more = count > originals.length && t("vouchers.missing.more", { count: count - originals.length })

	if (count > 0) {
		await inform(
			t("vouchers.missing.title", { count }),
			compact([...originals.map(lineOf), more]).join("\n") + "\n\n" + t("vouchers.missing.hint")
		)
	}
}

/** Says what each ZIP of vouchers lacks once it is saved, also after a retry or a restart, until the returned function is called. */
export function watchVoucherExports(): () => void {
	return onTransferEnd((transfer, error) => {
		if (transfer.kind === "export" && transfer.vouchers && !error) {
			reportMissingOriginals(transfer.vouchers).catch(showError)
		}
	})
}
