import type { Client } from "./client"
import { ReferenceTree, type LiveTree, type Thing } from "./referenceTree"
import { move, rename, startFrozenCompany, uploadVoucher } from "./restoration"
import type { TestServer } from "./server"

export type World = Awaited<ReturnType<typeof startWorld>>

/** One random step: who acts, and numbers that choose among whatever exists by then. */
export type Dice = { actor: number; first: number; second: number; third: number }

// Few names, so that they clash often. Searching for "n" finds them all.
const NAMES = ["n1", "n2", "n3", "n4"]

export const pick = <Choice>(choices: Choice[], roll: number): Choice | undefined => choices[roll % choices.length]

export async function startWorld(server: TestServer) {
	const company = await startFrozenCompany(server)
	const { admin, member } = company
	const members = [member, await admin.addMember("Jiro")]
	const model = new ReferenceTree(admin.root)
	const top = await admin.createFolder("n0")

	model.things.set(top.id, { kind: "folder", id: top.id, name: top.name, parent: admin.root, contents: [] })

	for (const person of members) {
		await admin.grant(top, person, "edit")
		model.grant(top.id, person.id, 2)
	}

	return {
		...company,
		members,
		model,
		top,
		now: () => server.services.now().getTime(),
		/** The live tree before each step, with who took the step and which things it changed. */
		history: [] as { name: string; at: string; tree: LiveTree; actor?: Client; touched: string[] }[]
	}
}

/** Rights and clashes refuse much of what is tried at random. The model follows only what the server accepts. */
export function unlessRefused<Answer>(attempt: Promise<Answer>) {
	return attempt.catch(error => (/ answered 4\d\d/.test(error.message) ? null : Promise.reject(error)))
}

const folders = ({ model, top }: World) =>
	model.live().filter(thing => thing.kind === "folder" && model.chain(thing.id).at(-1)?.id === top.id)
const movable = ({ model, top }: World) => model.live().filter(thing => thing.id !== top.id)

async function add(world: World, dice: Dice, create: (folder: Thing, name: string) => Promise<Thing>, fields: Partial<Thing>) {
	const folder = pick(folders(world), dice.first) as Thing
	const made = await unlessRefused(create(folder, pick(NAMES, dice.second) as string))

	if (made) {
		const contents = [...(world.model.things.get(made.id)?.contents ?? []), ...(fields.contents ?? [])]

		world.model.things.set(made.id, { kind: made.kind, id: made.id, name: made.name, parent: folder.id, ...fields, contents })
	}
}

/** The everyday steps, each done on the server and then on the model. */
export const everydaySteps: Record<string, (world: World, actor: Client, dice: Dice) => Promise<unknown>> = {
	createFolder: (world, actor, dice) => add(world, dice, (folder, name) => actor.createFolder(name, folder), {}),

	upload(world, actor, dice) {
		const content = `written at ${world.now()}`

		return add(world, dice, (folder, name) => actor.upload(folder, name, content), { contents: [content] })
	},

	scan(world, actor, dice) {
		const name = `n${world.now()}`

		return add(world, dice, folder => uploadVoucher(actor, folder, name), { voucher: true, contents: [`%PDF-1.4\n% ${name}\n`] })
	},

	async rename(world, actor, { first, second }) {
		const [thing, name] = [pick(movable(world), first), pick(NAMES, second) as string]

		if (thing && (await unlessRefused(rename(actor, thing, name)))) {
			thing.name = name
		}
	},

	async move(world, actor, { first, second }) {
		const [thing, folder] = [pick(movable(world), first), pick(folders(world), second) as Thing]

		if (thing && (await unlessRefused(move(actor, thing, folder)))) {
			Object.assign(thing, { parent: folder.id, rightsFrom: undefined })
		}
	},

	async delete(world, actor, { first }) {
		const thing = pick(movable(world), first)

		if (thing && (await unlessRefused(actor.delete(thing))) !== null) {
			world.model.delete(thing, world.now())
		}
	},

	async grant(world, _actor, { first, second, third }) {
		const [folder, person] = [pick(folders(world).slice(1), first), pick(world.members, second) as Client]

		if (folder) {
			await world.admin.grant(folder, person, pick(["none", "view", "edit", "manage"], third) as string)
			world.model.grant(folder.id, person.id, third % 4)
		}
	},

	async setTrashDays({ admin, model }, _actor, { first }) {
		model.trashDays = pick([2, 10, 30], first) as number

		await admin.patch("/organisation", { trashDays: model.trashDays })
	}
}
