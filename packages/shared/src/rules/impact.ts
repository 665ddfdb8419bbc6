import { uniqBy } from "es-toolkit/array/uniqBy"
import type { CutOffMember, Impact } from "../api/networks"
import { networkAround } from "./addresses"
import { type Access, lockOutReason } from "./lockOut"
import { indexRules, onDevice, rulesAdmitting } from "./networks"

/** `deviceId` is the device that was last used there. */
export type Sighting = { ip: string; lastSeenAt: string; deviceId?: string | null }

/** `seen` is where the member worked lately, the latest first. */
export type SeenMember = { id: string; displayName: string; principalIds: string[]; seen: Sighting[] }

type Admitted = (member: SeenMember, at: Date) => Sighting[]

function admittedUnder({ enforced, rules }: Access): Admitted {
	const index = indexRules(rules)

	return ({ seen, principalIds }, at) =>
		seen.filter(({ ip, deviceId }) => !enforced || rulesAdmitting(index, onDevice(principalIds, deviceId), ip, at).length > 0)
}

function lossOf(member: SeenMember, before: Admitted, after: Admitted, at: Date): Omit<CutOffMember, "from"> | null {
	const kept = new Set(after(member, at))
	const lost = before(member, at).filter(sighting => !kept.has(sighting))
	const networks = lost.map(({ ip, lastSeenAt }) => ({ cidr: networkAround(ip), lastSeenAt: new Date(lastSeenAt).toISOString() }))

	if (lost.length === 0) {
		return null
	}

	return {
		user: { id: member.id, displayName: member.displayName },
		networks: uniqBy(networks, ({ cidr }) => cidr),
		entirely: kept.size === 0
	}
}

/** Whom a change would cut off: at once, or at `expiresAt`, when the changed rule ends. */
export function impactOf(before: Access, after: Access, members: SeenMember[], now: Date, expiresAt?: string | null): Impact {
	const [admittedBefore, admittedAfter] = [admittedUnder(before), admittedUnder(after)]
	const expiry = expiresAt ? new Date(expiresAt) : now

	const cutOff = members.flatMap((member): CutOffMember[] => {
		const atOnce = lossOf(member, admittedBefore, admittedAfter, now)
		const later = expiry > now ? lossOf(member, admittedBefore, admittedAfter, expiry) : null

		return atOnce ? [{ ...atOnce, from: null }] : later ? [{ ...later, from: expiry.toISOString() }] : []
	})

	return { lockOut: lockOutReason(before, after, now), cutOff }
}
