import { isEqual, sortBy, union } from "es-toolkit"
import fc from "fast-check"
import { expect, test } from "vitest"
import { everydaySteps, pick, startWorld } from "@/testing/randomWork"
import { applyRewind, DAY, previewRewind, refs } from "@/testing/restoration"
import { startServer } from "@/testing/server"

const tally = { restored: 0, purged: 0, rewound: 0, left: 0, undone: 0 }

const idsOf = things => things.map(thing => thing.id).sort()
const changedSince = (model, things) =>
	idsOf(model.all().filter(thing => !thing.purged && JSON.stringify(thing) !== JSON.stringify(things.get(thing.id))))
const rankOf = ({ admin, model }, actor, id) => (actor === admin ? 3 : model.rank(actor.id, id))

async function expectServerToMatch({ admin, members, model }) {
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

/** Runs a restoration, and holds that nobody's level on anything rose and no voucher left the live tree. */
async function exposingNothing(world, restoration) {
	const { model, members } = world
	const ranks = () => model.all().flatMap(thing => members.map(person => model.rank(person.id, thing.id)))
	const [before, vouchers] = [ranks(), model.live().filter(thing => thing.voucher)]
	const result = await restoration()

	expect(ranks().filter((rank, index) => rank > before[index])).toEqual([])
	expect(vouchers.filter(thing => model.deletionOf(thing.id))).toEqual([])

	await expectServerToMatch(world)

	return result
}

/** The model does exactly what the preview lists. The server then has to match it. */
function applyAsPreviewed(world, actor, preview) {
	const { model } = world

	expect([...preview.changes, ...preview.left].filter(({ id }) => rankOf(world, actor, id) < 1)).toEqual([])
	expect(preview.changes.filter(({ id }) => rankOf(world, actor, id) < 2)).toEqual([])

	return exposingNothing(world, async () => {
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
	})
}

/** A preview does not say whose rights an item in the root keeps. The levels that follow from it are checked all the same. */
async function rightsSourceOf({ server }, id) {
	return (await server.services.db.selectFrom("items").select("rightsFromId").where("id", "=", id).executeTakeFirstOrThrow()).rightsFromId
}

/** These things stand as in `tree`, unless they are listed as left, or share the fate of a folder that is. */
function expectAsItStood({ model }, tree, ids, { left }) {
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

const restorationSteps = {
	async restore(world, actor, { first, second }) {
		const { model } = world
		const things = [first, second].flatMap(roll => pick(model.trashed(), roll) ?? [])
		const allowed = things.length > 0 && things.every(({ id }) => rankOf(world, actor, id) >= 2)

		await exposingNothing(world, async () => {
			expect((await actor.outcome("POST", "/trash/restore", refs(...things))) === "ok").toBe(allowed)

			for (const thing of allowed ? sortBy(things, [({ id }) => model.chain(id).length]) : []) {
				model.restore(thing)
				tally.restored++
			}
		})
	},

	async jumpAndPurge(world, _actor, { first }) {
		const before = world.model.trashed().length

		await world.wait(pick([1, 3, 11, 31], first) * DAY)
		await world.purge()

		world.model.purge(world.now())
		tally.purged += before - world.model.trashed().length

		await expectServerToMatch(world)
	},

	/** The administrator rewinds everything, and a member their own changes. */
	async rewind(world, actor, { first, second }) {
		const { admin, model, history } = world
		const since = history.slice(-1 - (first % history.length))
		const before = model.liveTree()
		const preview = await (actor === admin
			? previewRewind(admin, { id: admin.root }, since[0].at)
			: previewRewind(actor, world.top, since[0].at, { userId: actor.id }))

		const editable = model.all().flatMap(({ id }) => (rankOf(world, actor, id) >= 2 ? id : []))
		const things = structuredClone(model.things)
		const done = await applyAsPreviewed(world, actor, preview)
		const touched = changedSince(model, things)

		if (actor === admin) {
			expectAsItStood(world, since[0].tree, editable, preview)
		} else {
			const lastToTouch = id => since.findLast(step => step.touched.includes(id))?.actor
			const colleagues = Object.keys(before).filter(id => lastToTouch(id) && lastToTouch(id) !== actor)

			expect(preview.changes.filter(({ id }) => lastToTouch(id) !== actor && !model.deletionOf(id))).toEqual([])
			expectAsItStood(world, before, colleagues, { left: [] })
		}

		tally.rewound += preview.changes.length
		tally.left += preview.left.length

		if (second % 2 === 0) {
			const undo = await actor.post(`/rewinds/${done.id}/undo/preview`)

			await applyAsPreviewed(world, actor, undo)

			expectAsItStood(world, before, union(Object.keys(before), idsOf(model.live())), undo)
			tally.undone += undo.changes.length

			// Only the rules that bind every rewind can keep an undo from being whole.
			expect(
				undo.left.length === 0 || undo.left.some(({ reason }) => ["wider_audience", "voucher", "no_right"].includes(reason))
			).toBe(true)

			return touched
		}
	}
}

/** Whatever is not purged comes back with every version that was ever written. */
async function expectNothingLost(world) {
	const { admin, model } = world

	if (model.trashed().length > 0) {
		await admin.post("/trash/restore", refs(...model.trashed()))
	}

	for (const file of model.all().filter(thing => thing.kind === "file" && !thing.purged)) {
		const versions = (await admin.list(`/files/${file.id}/versions`)).reverse()

		expect(await Promise.all(versions.map(async version => (await admin.download(version)).toString()))).toEqual(file.contents)
	}
}

const WEIGHTS = {
	createFolder: 5,
	upload: 6,
	scan: 1,
	rename: 3,
	move: 5,
	delete: 4,
	grant: 2,
	setTrashDays: 1,
	restore: 3,
	jumpAndPurge: 1,
	rewind: 3
}
const roll = fc.noBias(fc.nat(1000))

const step = fc.record({
	name: fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
	actor: roll,
	first: roll,
	second: roll,
	third: roll
})

test("random work, restorations, purges and rewinds agree with the reference", { timeout: 0 }, async () => {
	const server = await startServer()

	const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 100 }), async steps => {
		const world = await startWorld(server)
		const { model, history } = world

		for (const { name, ...dice } of steps) {
			const actor = pick([world.admin, world.admin, ...world.members], dice.actor)
			const things = structuredClone(model.things)
			const entry = { at: await world.moment(), tree: model.liveTree(), actor, touched: [] }

			history.push(entry)

			const undone = await (everydaySteps[name] ?? restorationSteps[name])(world, actor, dice)

			entry.touched = union(undone ?? [], changedSince(model, things))
		}

		await expectServerToMatch(world)
		await expectNothingLost(world)
	})

	await fc.assert(property, {
		seed: Number(process.env.SEED ?? 4),
		numRuns: Number(process.env.RUNS ?? 5)
	})

	expect(Math.min(...Object.values(tally)), JSON.stringify(tally)).toBeGreaterThan(0)
})
