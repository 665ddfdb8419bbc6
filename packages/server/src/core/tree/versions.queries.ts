import type { Page, PageQuery } from "@bcs/shared/api/common"
import type { Version } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import type { Level } from "@bcs/shared/rules/rights"
import { sql, type Selectable, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { openItem } from "@/core/access/markedFolders"
import { readerLookUp } from "@/core/access/readerQuery"
import type { Db, Tables } from "@/platform/database/db"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { prepared } from "@/platform/database/prepared"
import { demandItem, markOf, requireItem, selectFound, type FoundItem } from "./items.queries"

export type VersionRow = Selectable<Tables["fileVersions"]> & { authorName: string }

export function selectVersions(db: Db): SelectQueryBuilder<Tables & { version: Tables["fileVersions"] }, "version" | "users", VersionRow> {
	return db
		.selectFrom("fileVersions as version")
		.innerJoin("users", "users.id", "version.createdBy")
		.selectAll("version")
		.select("users.displayName as authorName")
		.modifyEnd(prepared)
}

export function toVersion(row: VersionRow): Version {
	const { id, fileId, number, size, mime, sha256, createdAt, restoredFrom } = row

	return {
		id,
		fileId,
		number,
		size,
		mime,
		sha256,
		createdAt,
		modifiedAt: row.modifiedAt ?? createdAt,
		restoredFrom,
		createdBy: { id: row.createdBy, displayName: row.authorName }
	}
}

export type FileVersion = { version: VersionRow; file: FoundItem }

const selectFileVersion = readerLookUp(
	{ id: "uuid" },
	(reader, { id }: { id: string }, { named, inTrash }: { named: "version" | "file"; inTrash: boolean }) =>
		selectFound(reader, named === "file" ? id : sql`(select file_id from file_versions where id = ${id})`, { inTrash })
			.innerJoin("fileVersions as version", "version.fileId", "item.id")
			.select([
				"version.id as versionId",
				"version.size as versionSize",
				"version.mime as versionMime",
				"version.modifiedAt as versionModifiedAt",
				"version.number",
				"version.sha256"
			])
			.select(["version.objectKey", "version.restoredFrom", "version.createdBy", "version.createdAt"])
			.select(sql<string>`(select display_name from users where users.id = version.created_by)`.as("authorName"))
			.where(named === "version" ? sql<boolean>`version.id = ${id}` : sql<boolean>`version.id = item.current_version_id`)
)

function demandVersion(reader: Reader, found: Awaited<ReturnType<typeof selectFileVersion>>, level: Level): FileVersion {
	const file = demandItem(reader, found, level)
	const {
		versionId: id,
		versionSize: size,
		versionMime: mime,
		versionModifiedAt: modifiedAt,
		number,
		sha256,
		objectKey,
		restoredFrom,
		createdBy,
		createdAt,
		authorName
	} = file
	const { orgId } = reader.caller

	return {
		file,
		version: {
			id,
			orgId,
			fileId: file.id,
			number,
			objectKey,
			size,
			mime,
			sha256,
			restoredFrom,
			createdBy,
			createdAt,
			modifiedAt,
			authorName
		}
	}
}

/** A version is open to whoever its file is open to today. */
export async function requireVersion(reader: Reader, id: string, level: Level, { inTrash = false } = {}): Promise<FileVersion> {
	return demandVersion(
		reader,
		await openItem(reader, viewer => selectFileVersion(viewer, { id }, { named: "version", inTrash }), markOf),
		level
	)
}

export async function requireCurrentVersion(reader: Reader, fileId: string): Promise<FileVersion> {
	return demandVersion(
		reader,
		await openItem(reader, viewer => selectFileVersion(viewer, { id: fileId }, { named: "file", inTrash: false }), markOf),
		"view"
	)
}

/** Of what is in the trash, only vouchers are still read in full, and only by administrators. */
export function refuseIfDeleted({ caller }: Reader, file: Pick<FoundItem, "live" | "voucherId">): void {
	if (!file.live && !(file.voucherId && caller.role === "admin")) {
		throw new ApiError("not_found")
	}
}

export async function listVersions(reader: Reader, fileId: string, { cursor, limit }: PageQuery): Promise<Page<Version>> {
	refuseIfDeleted(reader, await requireItem(reader, "file", fileId, "view", { inTrash: true }))

	const rows = await selectVersions(reader.db)
		.where("version.fileId", "=", fileId)
		.where(beyond(["version.number"], readCursor(cursor, z.tuple([z.int32()])), "desc"))
		.orderBy("version.number", "desc")
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.number]),
		toVersion
	)
}
