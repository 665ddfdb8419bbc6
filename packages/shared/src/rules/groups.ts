import type { UpdateGroupBody } from "../api/members"

/** A group's members after a change. Someone who is both added and removed is removed. */
export function membersAfter(current: string[], { memberIds = current, addMemberIds = [], removeMemberIds }: UpdateGroupBody): string[] {
	const removed = new Set(removeMemberIds)

	return [...new Set([...memberIds, ...addMemberIds])].filter(id => !removed.has(id))
}
