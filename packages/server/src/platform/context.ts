import type { Role } from "@bcs/shared/api/accounts"
import type { Services } from "./services"

/** Who does something, as the audit log and the journal record it. The operator and jobs have no member, device or address. */
export type Actor = { orgId: string; userId: string | null; deviceId: string | null; ip: string | null }

/** Whose rights a query runs with. */
export type Viewer = {
	orgId: string
	userId: string
	role: Role
	/** The member's own id and the ids of their groups. */
	principalIds: string[]
	rootFolderId: string
	/** True away from company networks, if the company has folders that open only there. */
	marksLocked: boolean
	/** The items that this request has opened, and whether each is for company networks only. */
	opened?: Map<string, boolean>
}

/** A member who has passed the gate. */
export type Caller = Viewer & { deviceId: string; ip: string | null; tokenHash: Buffer; lastMarkedAt: string | null }

export type Context<Who extends Actor = Actor> = Services & { caller: Who }
export type RequestContext = Context<Caller>

/** Not a spread: in Node 20 a spread that adds a field gives each object its own hidden class, which slows every reader. */
export function withCaller<Who extends Actor>(services: Services, caller: Who): Context<Who> {
	return Object.assign({}, services, { caller })
}

export function asOperator(services: Services, orgId: string): Context {
	return withCaller(services, { orgId, userId: null, deviceId: null, ip: null })
}

/** Runs `work` with a context whose `db` is a transaction. Inside one already, it joins that one. */
export function inTransaction<Given extends Services, Result>(context: Given, work: (context: Given) => Promise<Result>): Promise<Result> {
	return context.db.isTransaction ? work(context) : context.db.transaction().execute(db => work({ ...context, db }))
}
