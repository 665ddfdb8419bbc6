import type { Card, CardLink, CreateCardBody, LinkFileBody, UpdateCardBody } from "@bcs/shared/api/cards"
import type { UseQueryResult } from "@tanstack/react-query"
import { sendForm } from "@/features/transfers/sendForm"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import type { LocalFile } from "@/lib/device/localFile"

const READING_POLL_MS = 1500

export function useCards(search: string): PagedItems<Card> {
	return usePagedItems(
		"listCards",
		{ query: { q: search || undefined } },
		{ pollEvery: cards => cards.some(card => card.ocrStatus === "queued") && READING_POLL_MS }
	)
}

export function useCard(id: string): UseQueryResult<Card> {
	return useApiQuery(
		"getCard",
		{ params: { id } },
		{ refetchInterval: ({ state }) => state.data?.ocrStatus === "queued" && READING_POLL_MS }
	)
}

export function createCard(body: CreateCardBody): Promise<Card> {
	return api.createCard({ body })
}

export function sendCardPhoto(photo: LocalFile): Promise<Card> {
	return sendForm({ files: [photo], fields: { draft: "true" } }, "photographCard")
}

export function updateCard(id: string, body: UpdateCardBody): Promise<Card> {
	return api.updateCard({ params: { id }, body })
}

export function readCardAgain(id: string): Promise<Card> {
	return api.readCardAgain({ params: { id } })
}

export function deleteCard(id: string): Promise<unknown> {
	return api.deleteCard({ params: { id } })
}

export function useCardLinks(id: string): PagedItems<CardLink> {
	return usePagedItems("listCardLinks", { params: { id } })
}

export function addCardLink(id: string, body: LinkFileBody): Promise<CardLink> {
	return api.linkFile({ params: { id }, body })
}

export function removeCardLink(id: string, linkId: string): Promise<unknown> {
	return api.unlinkFile({ params: { id, linkId } })
}
