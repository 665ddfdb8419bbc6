import { orderBy, uniq } from "es-toolkit"

export type Candidate<Value> = { value: Value; score: number }

export type Choice<Value> = { value: Value | null; alternatives: Value[] }

/** The score that a value needs to be proposed, the lead that it needs over the next, and the score that gets it offered at all. */
export type Bar = { propose: number; lead: number; offer: number }

const MAX_ALTERNATIVES = 3

export function choose<Value>(candidates: Candidate<Value>[], bar: Bar): Choice<Value> {
	const ranked = orderBy(candidates, ["score"], ["desc"])
	const [best] = ranked
	const rival = ranked.find(candidate => candidate.value !== best?.value)
	const value = best && best.score >= bar.propose && best.score - (rival?.score ?? -Infinity) >= bar.lead ? best.value : null
	const offered = ranked.filter(candidate => candidate.score >= bar.offer && candidate.value !== value)

	return { value, alternatives: uniq(offered.map(candidate => candidate.value)).slice(0, MAX_ALTERNATIVES) }
}

/** From several readings of one document. Where two of them propose different values, both are only offered. */
export function agreedIn<Value>(choices: Choice<Value>[]): Choice<Value> {
	const [first = null, rival] = uniq(choices.flatMap(choice => (choice.value === null ? [] : [choice.value])))
	const value = rival === undefined ? first : null
	const offered = choices.flatMap(choice => (choice.value === null ? choice.alternatives : [choice.value, ...choice.alternatives]))

	return { value, alternatives: uniq(offered.filter(other => other !== value)).slice(0, MAX_ALTERNATIVES) }
}
