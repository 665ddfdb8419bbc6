import type { Page } from "@bcs/shared/api/common"
import type { Voucher, VoucherDetail, VoucherFilter } from "@bcs/shared/api/vouchers"
import { allows } from "@bcs/shared/rules/rights"
import type { UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/http"
import { type PagedItems, type QueryParams, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"

const PAGE_SIZE = 50
const POLL_MS = 1500

export function isBeingRead(voucher: Voucher | undefined): boolean {
	return voucher?.ocrStatus === "queued"
}

export function useVouchers(filter: VoucherFilter): PagedItems<Voucher> {
	// Each poll reads every page that has been loaded.
	const pollEvery = (vouchers: Voucher[]): number | false =>
		vouchers.some(isBeingRead) && POLL_MS * Math.ceil(vouchers.length / PAGE_SIZE)

	return usePagedItems<Voucher>("/vouchers", { ...filter, limit: PAGE_SIZE }, { pollEvery })
}

export function useVoucher(id: string): UseQueryResult<VoucherDetail> {
	return useApiQuery<VoucherDetail>(`/vouchers/${id}`, {}, { refetchInterval: ({ state }) => isBeingRead(state.data) && POLL_MS })
}

/** Puts a voucher that the server has just sent where `useVoucher` reads it. */
export function showVoucher(voucher: VoucherDetail): void {
	queryClient.setQueryData([`/vouchers/${voucher.id}`, {}], voucher)
}

/** A list's pages, for as long as the caller asks. */
export async function* pagesOf<Item>(path: string, params: QueryParams): AsyncGenerator<Item[]> {
	let cursor: string | undefined

	do {
		const { data } = await api.get<Page<Item>>(path, { params: { ...params, cursor } })

		yield data.items
		cursor = data.nextCursor ?? undefined
	} while (cursor)
}

/** The latest match that waits for confirmation and that this member may confirm. */
export async function nextToConfirm(filter: VoucherFilter): Promise<Voucher | undefined> {
	for await (const vouchers of pagesOf<Voucher>("/vouchers", { ...filter, confirmed: false, deleted: undefined })) {
		const next = vouchers.find(voucher => allows(voucher.level, "edit"))

		if (next) {
			return next
		}
	}

	return undefined
}
