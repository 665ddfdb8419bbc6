import { cardFields, type Card, type CardFields, type CreateCardBody, type UpdateCardBody } from "@bcs/shared/api/cards"
import { ApiError } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { pick } from "es-toolkit"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeTree } from "@/core/tree/changeTree"
import { deletionColumns } from "@/core/tree/deleteItem"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import { requireCard, searchTextOf } from "./cards.queries"

type CardText = Pick<Card, keyof CardFields>

export const CARD_FIELDS = cardFields.keyof().options

function asStored({ personName, company, department, title, email, phone }: CreateCardBody): CardText {
	return { personName, company, department: department || null, title: title || null, email: email || null, phone: phone || null }
}

export async function insertCard(change: RequestContext, fields: CreateCardBody, imageFileId: string | null): Promise<string> {
	const { db, caller, now } = change

	const { id } = await db
		.insertInto("cards")
		.values({
			...asStored(fields),
			orgId: caller.orgId,
			imageFileId,
			searchText: searchTextOf(fields),
			ocrStatus: imageFileId ? "queued" : "none",
			createdBy: caller.userId,
			createdAt: now()
		})
		.returning("id")
		.executeTakeFirstOrThrow()

	await recordAudit(change, "card_create", { type: "card", id }, { name: fields.personName })

	return id
}

export function createCard(context: RequestContext, fields: CreateCardBody): Promise<Card> {
	return inTransaction(context, async change => requireCard(change, await insertCard(change, fields, null)))
}

/** Writes these fields to a card whose row is locked. */
export async function writeCard(change: Context, before: Card, wanted: UpdateCardBody): Promise<Card> {
	const after = asStored({ ...before, ...wanted })
	const changed = CARD_FIELDS.filter(field => after[field] !== before[field])

	if (changed.length > 0) {
		await change.db
			.updateTable("cards")
			.set({ ...after, searchText: searchTextOf(after) })
			.where("id", "=", before.id)
			.execute()
		await recordAudit(
			change,
			"card_edit",
			{ type: "card", id: before.id },
			{ name: after.personName, before: pick(before, changed), after: pick(after, changed) }
		)
	}

	return { ...before, ...after }
}

/** Saving a draft takes it out of the trash. The tree's lock keeps a purge from taking a draft while it is saved. */
export function updateCard(context: RequestContext, id: string, wanted: UpdateCardBody): Promise<Card> {
	return changeTree(context, "shared", async change => {
		const card = await requireCard(change, id, { lock: true })

		requireNoConflict(card, wanted)

		const proposed = card.proposed.filter(field => wanted[field] === undefined)

		await change.db
			.updateTable("cards")
			.set({ proposed, isDraft: false, deletedAt: null, deletedBy: null, purgeAt: null })
			.where("id", "=", id)
			.execute()

		return writeCard(change, { ...card, proposed, isDraft: false }, wanted)
	})
}

export function deleteCard(context: RequestContext, id: string): Promise<void> {
	return changeTree(context, "shared", async change => {
		const card = await requireCard(change, id, { lock: true })

		if (change.caller.role !== "admin" && card.createdBy.id !== change.caller.userId) {
			throw new ApiError("forbidden")
		}

		await change.db
			.updateTable("cards")
			.set({ ...deletionColumns(change), isDraft: false })
			.where("id", "=", id)
			.execute()
		await recordAudit(change, "delete", { type: "card", id }, { name: card.personName })
	})
}
