import type { Counterparty, OtherSpelling } from "@bcs/shared/api/counterparties"
import type { Version } from "@bcs/shared/api/files"
import type {
	CheckVouchersBody,
	MissingOriginals,
	SaveVoucherBody,
	Voucher,
	VoucherDetail,
	VoucherEdit,
	VoucherFilter,
	VoucherList,
	VoucherSource,
	VoucherTotals
} from "@bcs/shared/api/vouchers"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import type { UseQueryResult } from "@tanstack/react-query"
import { api, pathOf, urlOf } from "@/lib/api/client"
import { prefetchPicture } from "@/lib/api/previews"
import { allItems, apiQuery, findItem, itemsOf, type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"

const PAGE_SIZE = 50
const POLL_MS = 1500
const SUGGESTIONS = 5
const UNCONFIRMED = { confirmed: false, deleted: undefined }

export function isBeingRead(voucher: Voucher | undefined): boolean {
	return voucher?.ocrStatus === "queued"
}

export function useVouchers(list: VoucherList): PagedItems<Voucher> {
	// Each poll reads every page that has been loaded.
	const pollEvery = (vouchers: Voucher[]): number | false =>
		vouchers.some(isBeingRead) && POLL_MS * Math.ceil(vouchers.length / PAGE_SIZE)

	return usePagedItems("listVouchers", { query: { ...list, limit: PAGE_SIZE } }, { pollEvery })
}

export function useVoucher(id: string): UseQueryResult<VoucherDetail> {
	return useApiQuery("getVoucher", { params: { id } }, { refetchInterval: ({ state }) => isBeingRead(state.data) && POLL_MS })
}

/** The audit log shows it as viewed, so this is only for the one that the next key will show. */
export function prefetchVoucher({ id, currentVersionId, mime }: Voucher): void {
	void queryClient.prefetchQuery(apiQuery("getVoucher", { params: { id } }))
	prefetchPicture(currentVersionId, mime)
}

/** Puts a voucher that the server has just sent where `useVoucher` reads it. */
export function showVoucher(voucher: VoucherDetail): void {
	queryClient.setQueryData(apiQuery("getVoucher", { params: { id: voucher.id } }).queryKey, voucher)
}

/** The matches that wait for confirmation. */
export function unconfirmedVouchers(filter: VoucherFilter): AsyncGenerator<Voucher> {
	return itemsOf("listVouchers", { query: { ...filter, ...UNCONFIRMED } })
}

export async function countUnconfirmed(filter: VoucherFilter): Promise<number> {
	return (await fetchVoucherTotals({ ...filter, ...UNCONFIRMED })).count
}

/** Suggestions, so none are given while they load or if they fail. */
export function useCounterparties(query: { q: string } | { registrationNumber: string } | false): Counterparty[] {
	const { data } = useApiQuery("listCounterparties", { query: { ...query, limit: SUGGESTIONS } }, { enabled: query !== false })

	return (query && data?.items) || []
}

export function useOtherSpellings(filter: VoucherFilter): OtherSpelling[] {
	return useApiQuery("findOtherSpellings", { query: filter }, { enabled: Boolean(filter.counterparty) }).data?.spellings ?? []
}

export function fetchMissingOriginals(filter: VoucherFilter): Promise<MissingOriginals> {
	return api.listMissingOriginals({ query: filter })
}

export function fetchVoucher(id: string): Promise<VoucherDetail> {
	return api.getVoucher({ params: { id } })
}

export function fetchAllVouchers(list: VoucherList): Promise<Voucher[]> {
	return allItems(itemsOf("listVouchers", { query: { ...list, limit: MAX_PAGE_SIZE } }))
}

export function useVoucherTotals(filter: VoucherFilter): UseQueryResult<VoucherTotals> {
	return useApiQuery("totalVouchers", { query: filter })
}

export function refreshVoucherTotals(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [pathOf("totalVouchers")] })
}

export function fetchVoucherTotals(filter: VoucherFilter): Promise<VoucherTotals> {
	return api.totalVouchers({ query: filter })
}

export function voucherExportUrl(filter: VoucherFilter): string {
	return urlOf("exportVouchers", { query: filter })
}

export function voucherListUrl(list: VoucherList): string {
	return urlOf("exportVoucherList", { query: list })
}

export function checkVouchers(body: CheckVouchersBody): Promise<unknown> {
	return api.checkVouchers({ body })
}

export function setFiscalYearStart(fiscalYearStartMonth: number): Promise<unknown> {
	return api.updateOrganisation({ body: { fiscalYearStartMonth } })
}

export function useVoucherEdits(id: string): PagedItems<VoucherEdit> {
	return usePagedItems("listVoucherEdits", { params: { id } })
}

export function fetchAllVoucherEdits(id: string): Promise<VoucherEdit[]> {
	return allItems(itemsOf("listVoucherEdits", { params: { id }, query: { limit: MAX_PAGE_SIZE } }))
}

export function findVersion(fileId: string, number: number): Promise<Version | undefined> {
	return findItem(itemsOf("listVersions", { params: { id: fileId } }), version => version.number === number)
}

export function createVoucherFromFile(fileId: string, source: VoucherSource): Promise<VoucherDetail> {
	return api.fileAsVoucher({ params: { id: fileId }, body: { source } })
}

export function saveVoucher(id: string, body: SaveVoucherBody): Promise<VoucherDetail> {
	return api.saveVoucher({ params: { id }, body })
}

export function readVoucherAgain(id: string): Promise<VoucherDetail> {
	return api.readVoucherAgain({ params: { id } })
}

export function deleteVoucher(id: string, reason: string): Promise<unknown> {
	return api.deleteVoucher({ params: { id }, body: { reason } })
}
