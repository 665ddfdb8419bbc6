import { create } from "zustand"
import type { VoucherSearch } from "@/features/vouchers/voucherSearch"
import { onSessionEnd } from "@/lib/session/session.store"

export const NO_SEARCH: VoucherSearch = { filter: {} }

/** The list's search. "Save and next" stays inside it. */
export const useVoucherSearch = create<VoucherSearch>(() => NO_SEARCH)

export function setVoucherSearch(search: VoucherSearch): void {
	useVoucherSearch.setState(search, true)
}

onSessionEnd(() => setVoucherSearch(NO_SEARCH))
