import { mapValues } from "es-toolkit/object/mapValues"
import { attempt } from "es-toolkit/util/attempt"
import { z } from "zod"
import { itemName } from "../rules/names"
import { id, idParams, withReason } from "./common"
import type { RouteTable } from "./route"
import { withModificationTime } from "./uploads"

// Resumable uploads, as https://tus.io/protocols/resumable-upload defines them.

export const TUS_VERSION = "1.0.0"
export const TUS_EXTENSIONS = "creation,termination,expiration"
export const TUS_BYTES = "application/offset+octet-stream"

export const byteCount = z
	.string("required")
	.regex(/^\d{1,15}$/, "malformed")
	.transform(Number)

const details = withReason.extend(withModificationTime.shape).extend({ filetype: z.string().optional() })

const intoFolder = details.extend({ folderId: z.string("required").pipe(id), filename: itemName })
const ontoFile = details.extend({ fileId: id, filename: z.string().optional(), folderId: z.never("malformed").optional() })

export type UploadMetadata = z.infer<typeof intoFolder> | z.infer<typeof ontoFile>

/** The schema for these values: a new version of `fileId`, or else `filename` in `folderId`. */
export function uploadMetadata(values: object): z.ZodType<UploadMetadata> {
	return "fileId" in values ? ontoFile : intoFolder
}

// Node, browsers and Hermes all have these.
declare const atob: (encoded: string) => string
declare const btoa: (bytes: string) => string

// Through percent escapes, which refuse what is not UTF-8.
function toBase64(text: string): string {
	return btoa(encodeURIComponent(text).replace(/%(..)/g, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16))))
}

function fromBase64(encoded: string): string {
	return decodeURIComponent(Array.from(atob(encoded), byte => `%${byte.charCodeAt(0).toString(16).padStart(2, "0")}`).join(""))
}

export function writeMetadata(values: Record<string, string | undefined>): string {
	return Object.entries(values)
		.flatMap(([key, value]) => (value ? `${key} ${toBase64(value)}` : []))
		.join(",")
}

/** A key with no value is left out. One whose value is not text is null, which matters only if the schema knows the key. */
export function readMetadata(header: string): Record<string, string | null> {
	const pairs = header.split(",").map(pair => pair.trim().split(" "))

	return mapValues(Object.fromEntries(pairs.filter(([, value]) => value)), (value: string) => attempt(() => fromBase64(value))[1])
}

const upload = { path: "/uploads/:id", scope: "member", params: idParams, tus: true } as const

export const tusRoutes = {
	describeTus: { method: "OPTIONS", path: "/uploads", scope: "open", tus: true },
	createUpload: { method: "POST", path: "/uploads", scope: "member", tus: true, creates: true },
	getUploadOffset: { ...upload, method: "HEAD" },
	appendToUpload: { ...upload, method: "PATCH" },
	terminateUpload: { ...upload, method: "DELETE" },
	/** Any of the three above, named by X-HTTP-Method-Override, for clients that cannot send PATCH. */
	overrideUploadMethod: { ...upload, method: "POST" }
} as const satisfies RouteTable
