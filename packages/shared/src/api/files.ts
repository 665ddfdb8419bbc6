import { z } from "zod"
import { type ErrorCode, errors } from "../errors"
import { expectedValues } from "../rules/conflicts"
import { MAX_MOVES_CHECKED, MAX_PAGE_SIZE } from "../rules/limits"
import { itemName } from "../rules/names"
import { FORBIDDEN_REASONS } from "../rules/rights"
import { id, idParams, instant, level, pageOf, pageQuery, person, withReason } from "./common"
import type { RouteTable } from "./route"

export const itemKind = z.enum(["folder", "file"])

/** Folders that every organisation has. They cannot be moved or deleted. */
export const builtIn = z.enum(["root", "shared", "vouchers", "member_vouchers", "cards"])

/** The folders above an item that the caller may view, from the root down. */
export const path = z.array(z.object({ id, name: z.string() }))

const item = z.object({
	id,
	name: z.string(),
	level,
	updatedAt: instant,
	/** As its sender stated it, or else the same as `updatedAt`. */
	modifiedAt: instant,
	/** True for an item restored to the root, which keeps the rights of the folder it came from until it is moved. */
	keepsOldRights: z.boolean(),
	/** True below a folder that is for company networks only, and for an item restored out of one. */
	inMarkedFolder: z.boolean()
})

export const version = z.object({
	id,
	fileId: id,
	number: z.number(),
	size: z.number(),
	mime: z.string(),
	sha256: z.string(),
	createdBy: person,
	createdAt: instant,
	modifiedAt: instant,
	/** The number of the version whose contents this one brought back. */
	restoredFrom: z.number().nullable()
})

export const folderEntry = item.extend({
	kind: z.literal("folder"),
	builtIn: builtIn.nullable(),
	/** The folder's own mark: it and all below it open only from company networks. */
	companyNetworksOnly: z.boolean(),
	/** True where the mark keeps the caller out, who then sees only the name. */
	locked: z.boolean()
})
export const fileEntry = item.extend({
	kind: z.literal("file"),
	size: z.number(),
	mime: z.string(),
	owner: person,
	currentVersionId: id,
	voucherId: id.nullable()
})
export const entry = z.discriminatedUnion("kind", [folderEntry, fileEntry])

export const folder = folderEntry.extend({ parentId: id.nullable(), path })
export const storedFile = fileEntry.extend({ folderId: id, currentVersion: version })
export const fileDetail = storedFile.extend({ path })

/** Folders come before files in every order. */
export const childrenQuery = pageQuery.extend({
	sort: z.enum(["name", "updatedAt", "modifiedAt", "size"]).default("name"),
	direction: z.enum(["asc", "desc"]).default("asc"),
	kind: itemKind.optional()
})

export const createFolderBody = z.object({ parentId: id, name: itemName })
export const updateFolderBody = z.object({
	parentId: id.optional(),
	name: itemName.optional(),
	companyNetworksOnly: z.boolean().optional(),
	expected: expectedValues(["name"])
})
export const updateFileBody = z.object({ folderId: id.optional(), name: itemName.optional(), expected: expectedValues(["name"]) })

/** With `requireReason`, deleting a voucher or a folder that holds one is refused unless a reason is given. */
export const deleteQuery = withReason.extend({ requireReason: z.stringbool().optional() })

export const moveCheckBody = z.object({
	folderId: id,
	items: z.array(z.object({ kind: itemKind, id })).max(MAX_MOVES_CHECKED, "too_many_items")
})

/** The error that moving the item would answer. */
export const moveRefusal = z.object({ id, code: z.enum(Object.keys(errors) as ErrorCode[]), reason: z.enum(FORBIDDEN_REASONS).optional() })

export const fileRoutes = {
	checkMove: {
		method: "POST",
		path: "/moves/check",
		scope: "member",
		body: moveCheckBody,
		reply: z.object({ refusals: z.array(moveRefusal) })
	},
	/** Takes ids of folders, files and versions. One that never existed counts as withdrawn too. */
	checkAccess: {
		method: "POST",
		path: "/access/check",
		scope: "member",
		body: z.object({ ids: z.array(id).max(MAX_PAGE_SIZE, "too_many_items") }),
		reply: z.object({ withdrawn: z.array(id) })
	},
	createFolder: { method: "POST", path: "/folders", scope: "member", body: createFolderBody, reply: folder, creates: true },
	getFolder: { method: "GET", path: "/folders/:id", scope: "member", params: idParams, reply: folder },
	updateFolder: { method: "PATCH", path: "/folders/:id", scope: "member", params: idParams, body: updateFolderBody, reply: folder },
	deleteFolder: {
		method: "DELETE",
		path: "/folders/:id",
		scope: "member",
		params: idParams,
		query: deleteQuery,
		body: withReason.nullish()
	},
	listChildren: {
		method: "GET",
		path: "/folders/:id/children",
		scope: "member",
		params: idParams,
		query: childrenQuery,
		reply: pageOf(entry)
	},
	getFile: { method: "GET", path: "/files/:id", scope: "member", params: idParams, reply: fileDetail },
	updateFile: { method: "PATCH", path: "/files/:id", scope: "member", params: idParams, body: updateFileBody, reply: storedFile },
	deleteFile: { method: "DELETE", path: "/files/:id", scope: "member", params: idParams, query: deleteQuery, body: withReason.nullish() },
	listVersions: {
		method: "GET",
		path: "/files/:id/versions",
		scope: "member",
		params: idParams,
		query: pageQuery,
		reply: pageOf(version)
	},
	downloadVersion: { method: "GET", path: "/versions/:id/content", scope: "member", params: idParams, sends: "*/*" }
} as const satisfies RouteTable

export type DeleteQuery = z.infer<typeof deleteQuery>
export type ItemKind = z.infer<typeof itemKind>
export type BuiltIn = z.infer<typeof builtIn>
export type Version = z.infer<typeof version>
export type FolderEntry = z.infer<typeof folderEntry>
export type FileEntry = z.infer<typeof fileEntry>
export type Entry = z.infer<typeof entry>
export type Folder = z.infer<typeof folder>
export type StoredFile = z.infer<typeof storedFile>
export type FileDetail = z.infer<typeof fileDetail>
export type ChildrenQuery = z.infer<typeof childrenQuery>
export type MoveCheckBody = z.infer<typeof moveCheckBody>
export type MoveRefusal = z.infer<typeof moveRefusal>
