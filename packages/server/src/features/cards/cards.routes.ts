import { card, cardLink, cardLinkParams, cardsQuery, createCardBody, linkFileBody, updateCardBody } from "@bcs/shared/api/cards"
import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import type { Routes } from "@/platform/routing"
import { linkFile, listLinks, unlinkFile } from "./cardLinks"
import { listCards, requireCard } from "./cards.queries"
import { createCard, deleteCard, updateCard } from "./editCard"
import { photographCard, readCardAgain } from "./photographCard"

const oneCard = { params: idParams, response: { 200: card } }

export const cardRoutes: Routes = {
	member(app) {
		app.get("/cards", { schema: { querystring: cardsQuery, response: { 200: pageOf(card) } } }, ({ context, query }) =>
			listCards(context, query)
		)

		app.post("/cards", { schema: { body: createCardBody, response: { 201: card } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await createCard(context, body))
		)

		app.post("/cards/photo", { schema: { consumes: ["multipart/form-data"], response: { 201: card } } }, async (request, reply) =>
			reply.code(201).send(await photographCard(request))
		)

		app.get("/cards/:id", { schema: oneCard }, ({ context, params }) => requireCard(context, params.id))

		app.patch("/cards/:id", { schema: { ...oneCard, body: updateCardBody } }, ({ context, params, body }) =>
			updateCard(context, params.id, body)
		)

		app.post("/cards/:id/ocr", { schema: oneCard }, ({ context, params }) => readCardAgain(context, params.id))

		app.delete("/cards/:id", { schema: { params: idParams } }, async ({ context, params }, reply) => {
			await deleteCard(context, params.id)

			return reply.code(204).send()
		})

		app.get(
			"/cards/:id/links",
			{ schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(cardLink) } } },
			({ context, params, query }) => listLinks(context, params.id, query)
		)

		app.post(
			"/cards/:id/links",
			{ schema: { params: idParams, body: linkFileBody, response: { 201: cardLink } } },
			async ({ context, params, body }, reply) => reply.code(201).send(await linkFile(context, params.id, body))
		)

		app.delete("/cards/:id/links/:linkId", { schema: { params: cardLinkParams } }, async ({ context, params }, reply) => {
			await unlinkFile(context, params.id, params.linkId)

			return reply.code(204).send()
		})
	}
}
