import type { Grant, GrantEffect, SetGrantBody } from "@bcs/shared/api/grants"
import { ApiError } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { allows } from "@bcs/shared/rules/rights"
import { uniqBy } from "es-toolkit"
import { writeGrants } from "@/core/access/writeGrants"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import { requireItem, type FoundItem } from "@/core/tree/items.queries"
import { requireGroup } from "@/features/members/groups"
import { requireMember } from "@/features/members/members.queries"
import type { RequestContext } from "@/platform/context"
import { activeMembers, explain, grantsOn, opensBy } from "./grants.queries"

type Plan = { folder: FoundItem; grant: Grant; before: Grant[]; after: Grant[] }

/** The grants that decide for the folder now, and those that would once this one is set. */
async function planGrant(context: RequestContext, folderId: string, wanted: SetGrantBody): Promise<Plan> {
	const { caller } = context
	const { principalType, principalId, level } = wanted
	const folder = await requireItem(context, "folder", folderId, "manage")
	const name =
		principalType === "user" ? (await requireMember(context, principalId)).displayName : (await requireGroup(context, principalId)).name
	const grant = { principalType, principalId, level, name }
	const before = await grantsOn(context, folder.scopeId)
	const isFirst = folder.scopeId !== folder.id
	const after = uniqBy([grant, ...(isFirst && !wanted.copyInherited ? [] : before)], each => each.principalId)
	const stillManages =
		caller.role === "admin" || after.some(each => each.level === "manage" && caller.principalIds.includes(each.principalId))

	// The first grant ends inheritance, which must not shut out the manager who sets it.
	if (isFirst && !stillManages) {
		const own: Grant = {
			principalType: "user",
			principalId: caller.userId,
			level: "manage",
			name: (await requireMember(context, caller.userId)).displayName
		}

		return {
			folder,
			grant: principalId === caller.userId ? own : grant,
			before,
			after: uniqBy([own, ...after], each => each.principalId)
		}
	}

	return { folder, grant, before, after }
}

export async function previewGrant(context: RequestContext, folderId: string, wanted: SetGrantBody): Promise<GrantEffect> {
	const { before, after } = await planGrant(context, folderId, wanted)
	const grantee = await activeMembers(context).where("id", "=", wanted.principalId).executeTakeFirst()

	return {
		losing: await activeMembers(context)
			.clearSelect()
			.select(["id", "displayName"])
			.where(opensBy(before))
			.where(eb => eb.not(opensBy(after)))
			.execute(),
		outrankedBy: grantee
			? explain(grantee, after).through.filter(grant => grant.principalType === "group" && !allows(wanted.level, grant.level))
			: []
	}
}

function auditGrant(
	change: TreeChange,
	folder: FoundItem,
	grant: Grant,
	levels: { before: string | null; after: string | null }
): Promise<void> {
	const { principalType, principalId, name: principal } = grant

	return recordAudit(
		change,
		"grant_change",
		{ type: "folder", id: folder.id },
		{ name: folder.name, principalType, principalId, principal, ...levels }
	)
}

export function setGrant(context: RequestContext, folderId: string, wanted: SetGrantBody): Promise<Grant> {
	return changeTree(context, "exclusive", async change => {
		const { folder, grant, before, after } = await planGrant(change, folderId, wanted)
		const own = new Map((folder.scopeId === folder.id ? before : []).map(each => [each.principalId, each.level]))

		requireNoConflict({ level: before.find(each => each.principalId === wanted.principalId)?.level ?? null }, wanted)

		for (const changed of after.filter(each => own.get(each.principalId) !== each.level)) {
			await writeGrants(change, folderId, [changed])
			await auditGrant(change, folder, changed, { before: own.get(changed.principalId) ?? null, after: changed.level })
		}

		return grant
	})
}

/** With its last grant gone, the folder inherits again. */
export function removeGrant(context: RequestContext, folderId: string, principalId: string): Promise<void> {
	return changeTree(context, "exclusive", async change => {
		const folder = await requireItem(change, "folder", folderId, "manage")
		const grant = (await grantsOn(change, folderId)).find(each => each.principalId === principalId)

		if (!grant) {
			throw new ApiError("not_found")
		}

		await change.db
			.deleteFrom("folderGrants")
			.where(eb => eb.and({ folderId, principalId }))
			.execute()
		await auditGrant(change, folder, grant, { before: grant.level, after: null })
	})
}
