import { DAY } from "./restoration"

export type Thing = {
	kind: "file" | "folder"
	id: string
	name: string
	parent: string
	rightsFrom?: string
	/** Oldest first. */
	contents: string[]
	voucher?: boolean
	/** Set while it is itself deleted. */
	expires?: number
	purged?: boolean
}

export type LiveTree = Record<string, { parent: string; name: string; content?: string }>

/** The rules of restoration in their plainest form: every answer is a walk up a map. It shares no code with the server. */
export class ReferenceTree {
	things = new Map<string, Thing>()
	grants = new Map<string, Map<string, number>>()
	trashDays = 30
	root: string

	constructor(root: string) {
		this.root = root
	}

	all() {
		return [...this.things.values()]
	}

	get(id: string) {
		return this.things.get(id) as Thing
	}

	/** The thing and the folders above it, short of the root. */
	chain(id: string): Thing[] {
		const thing = this.things.get(id)

		return thing ? [thing, ...this.chain(thing.parent)] : []
	}

	deletionOf(id: string) {
		return this.chain(id).find(thing => thing.expires !== undefined)
	}

	live() {
		return this.all().filter(thing => !this.deletionOf(thing.id))
	}

	trashed() {
		return this.all().filter(thing => !thing.purged && this.deletionOf(thing.id))
	}

	liveTree(): LiveTree {
		return Object.fromEntries(this.live().map(({ id, parent, name, contents }) => [id, { parent, name, content: contents.at(-1) }]))
	}

	rank(userId: string, id: string): number {
		const thing = this.things.get(id)
		const grants = this.grants.get(id)

		return grants ? (grants.get(userId) ?? 0) : thing ? this.rank(userId, thing.rightsFrom ?? thing.parent) : 0
	}

	grant(folderId: string, userId: string, rank: number) {
		this.grants.set(folderId, (this.grants.get(folderId) ?? new Map()).set(userId, rank))
	}

	delete(thing: Thing, now: number) {
		thing.expires = now + this.trashDays * DAY
	}

	restore(thing: Thing) {
		if (!this.deletionOf(thing.id)) {
			return
		}

		const place = this.deletionOf(thing.parent) ? { parent: this.root, rightsFrom: thing.parent } : { parent: thing.parent }
		const taken = this.live().flatMap(other => (other.parent === place.parent ? other.name : []))
		let name = thing.name

		for (let number = 2; taken.includes(name); number++) {
			name = `${thing.name} (${number})`
		}

		Object.assign(thing, place, { name, expires: undefined })
	}

	purge(now: number) {
		const retained = new Set(this.all().flatMap(thing => (thing.voucher ? this.chain(thing.id) : [])))
		const expired = this.trashed().filter(thing => (this.deletionOf(thing.id)?.expires ?? Infinity) <= now && !retained.has(thing))

		for (const thing of expired) {
			Object.assign(thing, { purged: true, expires: now })
		}
	}
}
