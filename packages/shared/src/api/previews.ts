import { z } from "zod"
import { idParams } from "./common"
import type { RouteTable } from "./route"

export const WORD_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
export const EXCEL_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
export const POWERPOINT_MIME = "application/vnd.openxmlformats-officedocument.presentationml.presentation"
export const OFFICE_MIMES = [WORD_MIME, EXCEL_MIME, POWERPOINT_MIME]

// SVG is left out on purpose: its parser is a large attack surface, and it can refer to other files.
const DRAWN = /^(image\/(jpeg|png|apng|gif|webp|tiff|avif|hei[cf](-sequence)?)|application\/pdf)$/
const WRITTEN = new Set([...OFFICE_MIMES, "application/json", "application/xml"])

/** Whether a version is shown through `/preview`, through `/text`, or not at all. */
export function previewKindOf(mime: string): "image" | "text" | null {
	if (DRAWN.test(mime)) {
		return "image"
	}

	return mime.startsWith("text/") || WRITTEN.has(mime) ? "text" : null
}

export const previewSize = z.enum(["page", "thumbnail"])

/** The reply is an image, and its `X-Page-Count` header says how many pages there are. */
export const previewQuery = z.object({
	page: z.coerce.number().int().min(1).max(100_000).default(1),
	size: previewSize.default("page")
})

/** Hidden and empty rows and columns are left out, so each keeps its number or letter. A row has a cell for each of `columns`. */
const sheet = z.object({
	name: z.string(),
	columns: z.array(z.string()),
	rows: z.array(z.object({ number: z.number(), cells: z.array(z.string()) }))
})

/** An Excel file also has `sheets`: the same values as a grid. */
export const textPreview = z.object({ text: z.string(), truncated: z.boolean(), sheets: z.array(sheet).optional() })

export const previewRoutes = {
	previewPage: { method: "GET", path: "/versions/:id/preview", scope: "member", params: idParams, query: previewQuery, sends: "image/*" },
	previewText: { method: "GET", path: "/versions/:id/text", scope: "member", params: idParams, reply: textPreview }
} as const satisfies RouteTable

export type PreviewSize = z.infer<typeof previewSize>
export type PreviewQuery = z.infer<typeof previewQuery>
export type Sheet = z.infer<typeof sheet>
export type TextPreview = z.infer<typeof textPreview>
