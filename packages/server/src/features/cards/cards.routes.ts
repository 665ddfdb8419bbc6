import type { cardRoutes } from "@bcs/shared/api/cards"
import type { Handlers } from "@/platform/routing"
import { linkFile, listLinks, unlinkFile } from "./cardLinks"
import { listCards, requireCard } from "./cards.queries"
import { createCard, deleteCard, updateCard } from "./editCard"
import { photographCard, readCardAgain } from "./photographCard"

export const cardHandlers: Handlers<typeof cardRoutes> = {
	listCards: ({ context, query }) => listCards(context, query),
	createCard: ({ context, body }) => createCard(context, body),
	photographCard: ({ request }) => photographCard(request),
	getCard: ({ context, params }) => requireCard(context, params.id),
	updateCard: ({ context, params, body }) => updateCard(context, params.id, body),
	readCardAgain: ({ context, params }) => readCardAgain(context, params.id),
	deleteCard: ({ context, params }) => deleteCard(context, params.id),
	listCardLinks: ({ context, params, query }) => listLinks(context, params.id, query),
	linkFile: ({ context, params, body }) => linkFile(context, params.id, body),
	unlinkFile: ({ context, params }) => unlinkFile(context, params.id, params.linkId)
}
