import { type Transfer, useTransfers } from "@/features/transfers/queue/transfers.store"

export function useDownload(versionId: string): Transfer | undefined {
	return useTransfers(state => state.byId[versionId])
}
