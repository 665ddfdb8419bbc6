import type { Page, PageQuery } from "@bcs/shared/api/common"
import type { Version } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import type { Level } from "@bcs/shared/rules/rights"
import type { Selectable, SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Reader } from "@/features/rights/access"
import type { Db, Tables } from "@/platform/database/db"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { prepared } from "@/platform/database/prepared"
import { requireItem, type FoundItem } from "./items.queries"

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
		restoredFrom,
		createdBy: { id: row.createdBy, displayName: row.authorName }
	}
}

/** A version is open to whoever its file is open to today. */
export async function requireVersion(
	reader: Reader,
	id: string,
	level: Level,
	options: { inTrash?: boolean } = {}
): Promise<{ version: VersionRow; file: FoundItem }> {
	const version = await selectVersions(reader.db)
		.where("version.id", "=", id)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	return { version, file: await requireItem(reader, "file", version.fileId, level, options) }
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
