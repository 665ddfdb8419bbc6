import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { create } from "zustand"
import type { VoucherSearch } from "@/features/vouchers/voucherSearch"
import { onSessionEnd } from "@/lib/session/session.store"

export const NO_SEARCH: VoucherSearch = { filter: {} }

/** The list's search. "Save and next" stays inside it. */
export const useVoucherSearch = create<VoucherSearch>(() => NO_SEARCH)

/** The order stays. */
export function setVoucherSearch(search: VoucherSearch): void {
	useVoucherSearch.setState(({ order }) => ({ ...search, order }), true)
}

export function setVoucherFilter(filter: VoucherFilter): void {
	useVoucherSearch.setState({ filter })
}

export function setVoucherOrder(order: VoucherSearch["order"]): void {
	useVoucherSearch.setState({ order })
}

onSessionEnd(() => useVoucherSearch.setState(NO_SEARCH, true))
