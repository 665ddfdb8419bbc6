import { z } from "zod"
import { expectedValues } from "../rules/conflicts"
import { lineOfText, linesOfText } from "../rules/text"
import { id, idParams, instant, pageOf, pageQuery, person } from "./common"
import { fileEntry } from "./files"
import type { RouteTable } from "./route"

const narrow = lineOfText(254).normalize("NFKC")

export const cardFields = z.object({
	personName: lineOfText(200).min(1, "required"),
	company: lineOfText(200),
	department: lineOfText(200),
	title: lineOfText(200),
	email: narrow.refine(text => text === "" || z.regexes.html5Email.test(text), "email_malformed"),
	phone: narrow.overwrite(text => text.replace(/[ー‐‑–—―−]/g, "-"))
})

const optionalFields = {
	department: cardFields.shape.department.nullish(),
	title: cardFields.shape.title.nullish(),
	email: cardFields.shape.email.nullish(),
	phone: cardFields.shape.phone.nullish()
}

export const createCardBody = cardFields.extend({ ...optionalFields, company: cardFields.shape.company.default("") })
export const updateCardBody = cardFields.partial().extend({ ...optionalFields, expected: expectedValues(cardFields.keyof().options) })

/** A draft lies in its creator's trash, where they can read it and save it. Saving shows it to the company. */
export const cardPhotoFields = z.object({ draft: z.stringbool().optional() })

export const cardsQuery = pageQuery.extend({ q: lineOfText(200).optional() })

export const card = z.object({
	id,
	/** Empty on a photographed card until recognition or a member fills it. */
	personName: z.string(),
	company: z.string(),
	department: z.string().nullable(),
	title: z.string().nullable(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	imageFileId: id.nullable(),
	imageVersionId: id.nullable(),
	ocrStatus: z.enum(["none", "queued", "done", "failed"]),
	/** The fields that recognition filled and no member has set since. */
	proposed: z.array(cardFields.keyof()),
	/** True until the first save of a photo that was sent with `draft`. */
	isDraft: z.boolean(),
	createdBy: person,
	createdAt: instant
})

export const linkNote = linesOfText(500)
export const linkFileBody = z.object({ fileId: id, note: linkNote.nullish(), expected: expectedValues(["note"]) })
export const cardLinkParams = z.object({ id, linkId: id })

/** A link to a file that the caller cannot read tells nothing about the file. */
export const cardLink = z.object({
	id,
	accessible: z.boolean(),
	addedBy: person,
	fileId: id.optional(),
	file: fileEntry.optional(),
	note: z.string().nullish(),
	/** Who wrote the note as it now stands. */
	notedBy: person.optional()
})

export const cardRoutes = {
	listCards: { method: "GET", path: "/cards", scope: "member", query: cardsQuery, reply: pageOf(card) },
	createCard: { method: "POST", path: "/cards", scope: "member", body: createCardBody, reply: card, creates: true },
	photographCard: { method: "POST", path: "/cards/photo", scope: "member", multipart: true, reply: card, creates: true },
	getCard: { method: "GET", path: "/cards/:id", scope: "member", params: idParams, reply: card },
	updateCard: { method: "PATCH", path: "/cards/:id", scope: "member", params: idParams, body: updateCardBody, reply: card },
	readCardAgain: { method: "POST", path: "/cards/:id/ocr", scope: "member", params: idParams, reply: card },
	deleteCard: { method: "DELETE", path: "/cards/:id", scope: "member", params: idParams },
	listCardLinks: {
		method: "GET",
		path: "/cards/:id/links",
		scope: "member",
		params: idParams,
		query: pageQuery,
		reply: pageOf(cardLink)
	},
	linkFile: {
		method: "POST",
		path: "/cards/:id/links",
		scope: "member",
		params: idParams,
		body: linkFileBody,
		reply: cardLink,
		creates: true
	},
	unlinkFile: { method: "DELETE", path: "/cards/:id/links/:linkId", scope: "member", params: cardLinkParams }
} as const satisfies RouteTable

export type CardFields = z.infer<typeof cardFields>
export type CreateCardBody = z.infer<typeof createCardBody>
export type UpdateCardBody = z.infer<typeof updateCardBody>
export type CardsQuery = z.infer<typeof cardsQuery>
export type Card = z.infer<typeof card>
export type LinkFileBody = z.infer<typeof linkFileBody>
export type CardLink = z.infer<typeof cardLink>
