import { sortBy, union } from "es-toolkit"
import fc from "fast-check"
import { expect, test } from "vitest"
import { everydaySteps, pick, startWorld } from "@/testing/randomWork"
import {
	applyAsPreviewed,
	changedSince,
	expectAsItStood,
	expectNothingLost,
	expectServerToMatch,
	exposingNothing,
	idsOf,
	rankOf
} from "@/testing/referenceChecks"
import { DAY, previewRewind, refs } from "@/testing/restoration"
import { startServer } from "@/testing/server"

const tally = { restored: 0, purged: 0, rewound: 0, left: 0, undone: 0 }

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
			const lastTouch = (id, byActor) => since.findLastIndex(step => (step.actor === actor) === byActor && step.touched.includes(id))
			const isOwn = id => lastTouch(id, true) >= 0

			// Work in a folder that was deleted afterwards, and that the member restored, goes back to the trash with it.
			const isLatest = id => model.chain(id).every(above => lastTouch(above.id, true) < lastTouch(id, false))
			const colleagues = Object.keys(before).filter(id => !isOwn(id) && isLatest(id) && since[lastTouch(id, false)].name !== "rewind")

			// What becomes of the items that both have changed is the subject of incident.property.test.ts.
			expect(preview.changes.filter(({ id }) => !isOwn(id) && !model.deletionOf(id))).toEqual([])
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
			const entry = { name, at: await world.moment(), tree: model.liveTree(), actor, touched: [] }

			history.push(entry)

			const undone = await (everydaySteps[name] ?? restorationSteps[name])(world, actor, dice)

			entry.touched = union(undone ?? [], changedSince(model, things))
		}

		await expectServerToMatch(world)
		await expectNothingLost(world)
	})

	await fc.assert(property, {
		seed: Number(process.env.SEED ?? 4),
		numRuns: Number(process.env.RUNS ?? 5),
		endOnFailure: true
	})

	expect(Math.min(...Object.values(tally)), JSON.stringify(tally)).toBeGreaterThan(0)
})
