import { randomUUID } from "node:crypto"
import { cardFields, cardPhotoFields, type Card } from "@bcs/shared/api/cards"
import { ApiError } from "@bcs/shared/errors"
import { splitExtension } from "@bcs/shared/rules/names"
import type { FastifyRequest } from "fastify"
import { organisationOf } from "@/core/organisation"
import { addFile } from "@/core/tree/addFile"
import { deletionColumns } from "@/core/tree/deleteItem"
import { receiveFiles } from "@/features/uploads/receiveFiles"
import { uploadName } from "@/features/uploads/uploadFile"
import { asOperator, inTransaction, type Context, type RequestContext } from "@/platform/context"
import { MAX_DECODE_BYTES } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { enqueue, type Job } from "@/platform/jobs/job"
import { requireCard } from "./cards.queries"
import { CARD_FIELDS, insertCard, writeCard } from "./editCard"

type Reading = Partial<Record<(typeof CARD_FIELDS)[number], string | null>>

/** Fills the fields that are empty at this moment with what passes the form's own checks. Null is a failed reading. */
function applyReading(context: Context, id: string, reading: Reading | null): Promise<void> {
	return inTransaction(context, async change => {
		const card = await change.db
			.updateTable("cards")
			.set({ ocrStatus: reading ? "done" : "failed" })
			.where(eb => eb.and({ id, ocrStatus: "queued" }))
			.returning(["deletedAt", "isDraft"])
			.executeTakeFirst()

		if (reading && card && (card.isDraft || card.deletedAt === null)) {
			const before = await requireCard(change, id)
			const valueOf = (field: keyof Reading): string | undefined => cardFields.shape[field].safeParse(reading[field]).data
			const proposed = CARD_FIELDS.filter(field => !before[field] && valueOf(field))

			await writeCard(change, before, Object.fromEntries(proposed.map(field => [field, valueOf(field)])))
			await change.db.updateTable("cards").set({ proposed }).where("id", "=", id).execute()
		}
	})
}

export const readCardJob: Job<{ cardId: string }> = {
	name: "read_card",
	workerPool: "recognition",
	maxAttempts: 3,
	async run(services, { cardId }, { isLast }) {
		const image = await services.db
			.selectFrom("cards")
			.innerJoin("items", "items.id", "cards.imageFileId")
			.innerJoin("fileVersions", "fileVersions.id", "items.currentVersionId")
			.select(["cards.orgId", "objectKey", "fileVersions.size"])
			.where(eb => eb.and({ "cards.id": cardId, ocrStatus: "queued" }))
			.executeTakeFirst()

		if (!image) {
			return
		}

		const context = asOperator(services, image.orgId)

		try {
			await applyReading(context, cardId, await services.decoder.readCard(await services.contents.readAll(image.orgId, image)))
		} catch (error) {
			if (!(error instanceof UnreadableError) && !isLast) {
				throw error
			}

			await applyReading(context, cardId, null)
		}
	}
}

/** A card that is only its photo until recognition or a member fills it in. */
export async function photographCard(request: FastifyRequest): Promise<Card> {
	const id = await receiveFiles(request, {
		fields: cardPhotoFields,
		maxFileBytes: MAX_DECODE_BYTES,
		async commit(change, { fields, files: [content] }) {
			const { cardsFolderId } = await organisationOf(change)
			const name = `card-${randomUUID()}${splitExtension(uploadName(undefined, content.filename)).extension}`
			const image = await addFile(change, { folderId: cardsFolderId, name, content })
			const cardId = await insertCard(change, { personName: "", company: "" }, image.id)

			if (fields.draft) {
				await change.db
					.updateTable("cards")
					.set({ ...deletionColumns(change), isDraft: true })
					.where("id", "=", cardId)
					.execute()
			}

			await enqueue(change.db, readCardJob, { cardId })

			return cardId
		}
	})

	return requireCard(request.context, id)
}

export function readCardAgain(context: RequestContext, cardId: string): Promise<Card> {
	return inTransaction(context, async change => {
		const card = await requireCard(change, cardId, { lock: true })

		if (card.ocrStatus !== "failed") {
			throw new ApiError("wrong_state")
		}

		await change.db.updateTable("cards").set({ ocrStatus: "queued" }).where("id", "=", cardId).execute()
		await enqueue(change.db, readCardJob, { cardId })

		return { ...card, ocrStatus: "queued" }
	})
}
