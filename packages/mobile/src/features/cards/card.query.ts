import type { Card } from "@bcs/shared/api/cards"
import type { UseQueryResult } from "@tanstack/react-query"
import { useApiQuery } from "@/lib/api/queries"

export const READING_POLL_MS = 1500

export function useCard(cardId: string): UseQueryResult<Card> {
	return useApiQuery<Card>(
		`/cards/${cardId}`,
		{},
		{ refetchInterval: ({ state }) => state.data?.ocrStatus === "queued" && READING_POLL_MS }
	)
}
