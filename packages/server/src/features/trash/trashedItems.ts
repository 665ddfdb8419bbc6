import type { TrashEntry } from "@bcs/shared/api/trash"
import { daysUntilPurge } from "@bcs/shared/rules/restoration"
import { levelOf, rankOf } from "@bcs/shared/rules/rights"
import { takeRightWhile, uniq } from "es-toolkit"
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely"
import { visibleItems, type ItemId, type ItemTables, type Reader } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
import { readerQuery } from "@/core/access/readerQuery"
import { forEachItem } from "@/core/tree/candidates"
import { selectEntries, type EntryRow } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import { plannerFence } from "@/platform/database/plannerFence"
import { decidingDeletion, holdsOrdinaryFile, holdsVoucher, isBeingPurged } from "./trash.queries"

type Deletion = { id: string; deletedAt: string; deletedBy: string; purgeAt: string | null }

export type TrashedRow = EntryRow & Omit<Deletion, "id"> & { sortName: string; lineage: string[]; deleterName: string; retained: SqlBool }

type TrashedQuery = SelectQueryBuilder<
	ItemTables & { deletion: Deletion; retention: object },
	"item" | "rights" | "place" | "deletion" | "retention",
	TrashedRow
>

type FolderAbove = { id: string; name: string; rank: number; deleted: boolean; gone: boolean }

const isRetained = sql`case item.kind when 'file' then item.voucher_id is not null else ${holdsVoucher(sql`item.id`)} end`
const hasFilesToPurge = sql`(item.kind = 'folder' and ${holdsOrdinaryFile(sql`item.id`, sql`deletion.id`)})`

/** An item that the caller may view in the trash, with the deletion that put it there: its own, or a folder's above it. */
function trashedItem(reader: Reader, only: ItemId): TrashedQuery {
	const deletion = sql<Deletion>`(select id, deleted_at, deleted_by, purge_at from items where id = ${decidingDeletion} ${plannerFence})`
	const retention = sql<object>`(select ${isRetained} as retained ${plannerFence})`

	return selectEntries(visibleItems(reader, { inTrash: true, only }), reader.caller)
		.crossJoinLateral(deletion.as("deletion"))
		.crossJoinLateral(retention.as("retention"))
		.select([
			"item.sortName",
			"place.lineage",
			"deletion.deletedAt",
			"deletion.deletedBy",
			sql<string | null>`case when not retention.retained or ${hasFilesToPurge} then deletion.purge_at end`.as("purgeAt"),
			sql<string>`(select display_name from users where users.id = deletion.deleted_by)`.as("deleterName"),
			sql<SqlBool>`retention.retained`.as("retained")
		])
		.where("deletion.deletedAt", "is not", null)
		.where(sql<SqlBool>`not ${isBeingPurged(sql`deletion.id`)}`)
}

/** Which of the items in the trash count: those deleted themselves, those that went with a folder, or both. */
export type DeletedAs = "alone" | "inside" | "either"

/** The first `room` of these that the caller may view in the trash, and whose folded names fit all the `patterns`. */
export const trashedItems = readerQuery(
	(reader, { ids, room, patterns }: { ids: string[]; room: number; patterns: string[] }, deletedAs: DeletedAs) =>
		forEachItem(
			ids,
			only =>
				trashedItem(reader, only)
					.where(sql<SqlBool>`item.search_name like all(${patterns})`)
					.$if(deletedAs !== "either", query => query.where("item.deletedAt", deletedAs === "alone" ? "is not" : "is", null)),
			room
		)
)

/** Includes hidden and purged folders, since they too decide where an item would go. */
const foldersAbove = readerQuery(({ db, caller }, { ids }: { ids: string[] }) =>
	forEachItem<FolderAbove>(ids, only =>
		db
			.selectFrom("items as item")
			.innerJoin("folders as rights", "rights.id", "item.id")
			.select([
				"item.id",
				"item.name",
				rankIn(caller).as("rank"),
				sql<boolean>`item.deleted_at is not null`.as("deleted"),
				sql<boolean>`item.purged_at is not null or ${isBeingPurged(sql`item.id`)}`.as("gone")
			])
			.where(sql<SqlBool>`item.id = ${only}`)
	)
)

function whereItWas(above: FolderAbove[]): Pick<TrashEntry, "path" | "folderGone" | "foldersToRestore"> {
	const named = ({ id, name }: FolderAbove): TrashEntry["path"][number] => ({ id, name })
	const deleted = above.filter(folder => folder.deleted)

	return {
		path: [...above.slice(0, 1), ...takeRightWhile(above.slice(1), folder => folder.rank >= rankOf("view"))].map(named),
		folderGone: deleted.length > 0,
		foldersToRestore: deleted.every(folder => !folder.gone && folder.rank >= rankOf("edit")) ? deleted.map(named) : []
	}
}

export async function toTrashEntries(context: RequestContext, rows: TrashedRow[]): Promise<TrashEntry[]> {
	const above = await foldersAbove(context, { ids: uniq(rows.flatMap(row => row.lineage)) })
	const folders = new Map(above.map(folder => [folder.id, folder]))

	return rows.map(row => ({
		kind: row.kind,
		id: row.id,
		name: row.name,
		level: levelOf(row.rank),
		deletedAt: row.deletedAt,
		deletedBy: { id: row.deletedBy, displayName: row.deleterName },
		daysLeft: row.retained || !row.purgeAt ? null : daysUntilPurge(row.purgeAt, context.now()),
		purgeAt: row.purgeAt,
		...whereItWas(row.lineage.flatMap(id => folders.get(id) ?? [])),
		content: row.currentVersionId ? { versionId: row.currentVersionId, size: row.size, mime: row.mime ?? "" } : null,
		voucherId: row.voucherId
	}))
}
