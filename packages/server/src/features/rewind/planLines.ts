import type { Page } from "@bcs/shared/api/common"
import type { LeftItem, LeftReason, PlanLine, PlanLinesQuery, RewindChange, RewindPreview } from "@bcs/shared/api/rewind"
import { ApiError } from "@bcs/shared/errors"
import { rankOf } from "@bcs/shared/rules/rights"
import { foldForSearch } from "@bcs/shared/rules/text"
import { compact, partition } from "es-toolkit"
import { sql } from "kysely"
import { z } from "zod"
import { isLive, itemsOf, type Reader } from "@/core/access/access"
import { holds } from "@/core/access/accessRule"
import type { Db } from "@/platform/database/db"
import { mapPage, readCursor, toPage } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { wordPatterns } from "@/platform/database/textSearch"
import { hasEffect, type DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import { inBatches } from "./inBatches"
import { isListed } from "./planRewind"
import type { RewindNode } from "./rewindNodes"
import { mayRewind } from "./validateChanges"

type StoredLine = { position: number; line: RewindChange; reason: LeftReason | null; version: PlanLine["version"] | null }

const LISTS = { changes: sql`changes`, left: sql`left_reason <> 'purged'`, purged: sql`left_reason = 'purged'` }

function describeItem({ nodes }: DraftTree, { kind, id, name, parentId }: RewindNode): Omit<LeftItem, "reason"> {
	const folder = nodes.get(parentId ?? "")

	return { kind, id, name, folderName: folder && (folder.rank >= rankOf("view") || folder.parentId === null) ? folder.name : null }
}

function describeChange(tree: DraftTree, planned: PlannedChange): RewindChange {
	const { node } = planned
	const { parentId, version } = node.history.target
	const destination = planned.move ? tree.nodes.get(parentId ?? "") : undefined

	return Object.assign(describeItem(tree, node), {
		toVersion: planned.content ? version?.number : undefined,
		toVersionId: planned.content ? version?.id : undefined,
		toName: planned.name === node.name ? undefined : planned.name,
		toFolder: destination && { id: destination.id, name: destination.name },
		widens: (planned.move && planned.widens) || undefined,
		trash: planned.trash ? ("into" as const) : planned.restore ? ("outOf" as const) : undefined
	})
}

// A name cannot hold a slash, so no search matches across two of them.
function searchTextOf({ name, folderName, toName, toFolder }: RewindChange): string {
	return foldForSearch(compact([name, folderName, toName, toFolder?.name]).join("/"))
}

/** Stores what a plan says of each item, folders first. Returns the first `limit` of those that change, and of those that are left. */
export async function storePlanLines(
	db: Db,
	rewindId: string,
	tree: DraftTree,
	{ exceptIds, limit }: { exceptIds: string[]; limit: number }
): Promise<Pick<RewindPreview, "changes" | "left">> {
	const excepted = new Set(exceptIds)
	const changes: RewindChange[] = []
	const left: LeftItem[] = []
	let position = 0

	function toRow(planned: PlannedChange): object {
		const { node, left: reason } = planned
		const taken = mayRewind(node) && !excepted.has(node.id)

		if (!isListed(planned)) {
			return { id: node.id, taken }
		}

		const change = describeChange(tree, planned)

		if (hasEffect(planned) && changes.length < limit) {
			changes.push(change)
		}

		if (reason && left.length < limit) {
			left.push({ ...describeItem(tree, node), reason })
		}

		return { id: node.id, taken, position: position++, changes: hasEffect(planned), reason, text: searchTextOf(change), line: change }
	}

	await inBatches(partition(tree.plannedChanges, ({ node }) => node.kind === "folder").flat(), batch =>
		sql`
			insert into rewind_items (rewind_id, item_id, taken_back, position, changes, left_reason, search_text, line)
			select ${rewindId}, * from json_to_recordset(${JSON.stringify(batch.map(toRow))})
				as judged(id uuid, taken boolean, position integer, changes boolean, reason text, text text, line json)`.execute(db)
	)

	return { changes, left }
}

/** A page of a plan, before or after it is applied, for the member who previewed it. Items that they can no longer view are left out. */
export async function listPlanLines({ db, caller }: Reader, rewindId: string, query: PlanLinesQuery): Promise<Page<PlanLine>> {
	const [after] = readCursor(query.cursor, z.tuple([z.int32()])) ?? [-1]

	await db
		.selectFrom("rewinds")
		.select("id")
		.where(eb => eb.and({ id: rewindId, userId: caller.userId }))
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	const liveItem = itemsOf(db, caller.orgId, sql`item_id`)
		.select("item.id")
		.where(isLive)

	const { rows } = await sql<StoredLine>`
		select position, line, left_reason as reason, (
			select json_build_object('size', size, 'mime', mime, 'sha256', sha256, 'inTrash', not exists ${liveItem})
			from file_versions where id = (line ->> 'toVersionId')::uuid
		) as version
		from (
			select * from rewind_items
			where rewind_id = ${rewindId} and position > ${after} and ${LISTS[query.list]} and search_text like all(${wordPatterns(query.q)})
			order by position ${plannerFence}
		) listed
		where exists (select from items item where item.id = item_id and ${holds(caller, "view", { id: sql`item.rights_folder_id` })} ${plannerFence})
		order by position limit ${query.limit + 1}`.execute(db)

	return mapPage(
		toPage(rows, query.limit, row => [row.position]),
		({ line, reason, version }) => ({ ...line, reason: reason ?? undefined, version: version ?? undefined })
	)
}
