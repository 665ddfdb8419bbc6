import type { ReactNode } from "react"
import { useOtherSpellings } from "@/features/vouchers/vouchers.queries"
import { setVoucherSearch, useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { someNames } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Notice } from "@/ui/feedback/notice"

/** Offers the vouchers that a search by name missed, though they have a result's registration number. */
export function OtherSpellings(): ReactNode {
	const search = useVoucherSearch()

	return useOtherSpellings(search.filter).map(({ registrationNumber, names, count }) => (
		<Notice
			key={registrationNumber}
			className="mx-4 my-1"
			message={t("vouchers.spellings.found", { count, registrationNumber, names: someNames(names, 3) })}
			action={{
				label: t("vouchers.spellings.show"),
				onPress: () => setVoucherSearch({ ...search, filter: { ...search.filter, counterparty: undefined, registrationNumber } })
			}}
		/>
	))
}
