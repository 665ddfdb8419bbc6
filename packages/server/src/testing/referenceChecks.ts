import { isEqual, sortBy } from "es-toolkit"
import { expect } from "vitest"
import { applyRewind, refs } from "./restoration"

export const idsOf = things => things.map(thing => thing.id).sort()
export const changedSince = (model, things) =>
	idsOf(model.all().filter(thing => !thing.purged && JSON.stringify(thing) !== JSON.stringify(things.get(thing.id))))
export const rankOf = ({ admin, model }, actor, id) => (actor === admin ? 3 : model.rank(actor.id, id))

export async function expectServerToMatch({ admin, members, model }) {
	const places = {}

	for (const folder of [{ id: admin.root, kind: "folder" }, ...model.live()].filter(({ kind }) => kind === "folder")) {
		for (const entry of (await admin.list(`/folders/${folder.id}/children`)).filter(({ builtIn }) => !builtIn)) {
			const content = entry.kind === "file" ? (await admin.download(entry.currentVersionId)).toString() : undefined

			places[entry.id] = { parent: folder.id, name: entry.name, content }
		}
	}

	expect(places).toEqual(model.liveTree())
	expect(idsOf(await admin.list("/trash?q=n"))).toEqual(idsOf(model.trashed()))

	for (const person of members) {
		const mayView = thing => model.rank(person.id, thing.id) > 0

		expect(idsOf((await person.list("/search?q=n")).filter(({ builtIn }) => !builtIn))).toEqual(idsOf(model.live().filter(mayView)))
		expect(idsOf(await person.list("/trash?q=n"))).toEqual(idsOf(model.trashed().filter(mayView)))
	}
}

/** Runs a restoration, and asserts that no voucher left the live tree, and that levels rose only on what the `widened` items decide for. */
export async function exposingNothing(world, restoration, widened = []) {
	const { model, members } = world
	const ranks = () => model.all().flatMap(({ id }) => members.map(person => ({ id, rank: model.rank(person.id, id) })))
	const [before, vouchers] = [ranks(), model.live().filter(thing => thing.voucher)]
	const result = await restoration()
	const isWidened = id => model.things.has(id) && (widened.includes(id) || isWidened(model.get(id).rightsFrom ?? model.get(id).parent))

	expect(ranks().filter(({ id, rank }, index) => rank > before[index].rank && !isWidened(id))).toEqual([])
	expect(vouchers.filter(thing => model.deletionOf(thing.id))).toEqual([])

	await expectServerToMatch(world)

	return result
}

/** The model does exactly what the preview lists. The server then has to match it. */
export function applyAsPreviewed(world, actor, preview) {
	const { model } = world

	expect([...preview.changes, ...preview.left].filter(({ id }) => rankOf(world, actor, id) < 1)).toEqual([])
	expect(preview.changes.filter(({ id }) => rankOf(world, actor, id) < 2)).toEqual([])

	const widened = preview.changes.flatMap(({ id, widens }) => (widens ? id : []))

	expect(widened.filter(id => rankOf(world, actor, id) < 3)).toEqual([])

	return exposingNothing(
		world,
		async () => {
			const done = await applyRewind(actor, preview)

			for (const { id, toName, toFolder, toVersion, trash } of preview.changes) {
				const thing = model.get(id)
				const rightsFrom = toFolder?.id === model.root ? await rightsSourceOf(world, id) : undefined

				Object.assign(
					thing,
					toName && { name: toName },
					toFolder && { parent: toFolder.id, rightsFrom },
					trash === "outOf" && { expires: undefined }
				)
				thing.contents.push(...(toVersion ? [thing.contents[toVersion - 1]] : []))
			}

			const trashed = preview.changes.filter(change => change.trash === "into").map(({ id }) => model.get(id))

			for (const thing of sortBy(trashed, [({ id }) => model.chain(id).length])) {
				if (!model.deletionOf(thing.id)) {
					model.delete(thing, world.now())
				}
			}

			return done
		},
		widened
	)
}

/** A preview does not say whose rights an item in the root keeps. The levels that follow from it are checked all the same. */
async function rightsSourceOf({ server }, id) {
	return (await server.services.db.selectFrom("items").select("rightsFromId").where("id", "=", id).executeTakeFirstOrThrow()).rightsFromId
}

/** These things stand as in `tree`, unless they are listed as left, or share the fate of a folder that is. */
export function expectAsItStood({ model }, tree, ids, { left }) {
	const now = model.liveTree()
	const isLeft = id => left.some(item => item.id === id)
	const wasUnderLeft = id => Boolean(tree[id]) && (isLeft(tree[id].parent) || wasUnderLeft(tree[id].parent))
	const sharesFate = id => !(now[id] && tree[id]) && (wasUnderLeft(id) || model.chain(id).some(above => isLeft(above.id)))

	expect(
		ids
			.filter(id => !isEqual(now[id], tree[id]) && !isLeft(id) && !sharesFate(id))
			.map(id => ({ id, now: now[id], then: tree[id], left, chain: model.chain(id) }))
	).toEqual([])
}

/** Whatever is not purged comes back with every version that was ever written. */
export async function expectNothingLost(world) {
	const { admin, model } = world

	if (model.trashed().length > 0) {
		await admin.post("/trash/restore", refs(...model.trashed()))
	}

	for (const file of model.all().filter(thing => thing.kind === "file" && !thing.purged)) {
		const versions = (await admin.list(`/files/${file.id}/versions`)).reverse()

		expect(await Promise.all(versions.map(async version => (await admin.download(version)).toString()))).toEqual(file.contents)
	}
}
