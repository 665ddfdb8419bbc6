import { mapValues, omit, range } from "es-toolkit"
import fc from "fast-check"
import { sql } from "kysely"
import { expect, test } from "vitest"
import { pick, unlessRefused } from "@/testing/randomWork"
import { chainIn, isLiveIn, ReferenceLog } from "@/testing/referenceRewind"
import { applyRewind, move, previewRewind, rename, restore, startProject, undoRewind } from "@/testing/restoration"

const tally = { exact: 0, obstructed: 0, shared: 0, undone: 0 }

/** Names and contents are never used twice: clashes are the subject of restoration.property.test.ts. */
const acts = {
	add: ({ actor, folder, fresh }) => actor.upload(folder, fresh),
	addFolder: ({ actor, folder, fresh }) => actor.createFolder(fresh, folder),
	overwrite: ({ actor, file, fresh }) => file && actor.upload(file.parent, file.name, fresh),
	rename: ({ actor, item, fresh }) => rename(actor, item, fresh),
	move: ({ actor, item, folder }) => move(actor, item, folder),
	delete: ({ actor, item }) => actor.delete(item),
	restore: ({ actor, trashed }) => trashed && restore(actor, trashed)
}

const WEIGHTS = { add: 2, addFolder: 2, overwrite: 6, rename: 4, move: 3, delete: 2, restore: 2, rewindAndUndo: 1 }
const roll = fc.noBias(fc.nat(1000))

const step = fc.record({
	act: fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
	who: roll,
	first: roll,
	second: roll
})

/** Every item that the test made, those in the trash too, which no one call of the API shows. */
async function readTree({ server, orgId }, prefix) {
	const { rows } = await sql`
		select id, name, parent_id as parent, deleted_at is not null as deleted, (select sha256 from file_versions where id = current_version_id) as content
		from items where org_id = ${orgId} and name like ${`${prefix}%`} order by id`.execute(server.services.db)

	return Object.fromEntries(rows.map(({ id, ...standing }) => [id, standing]))
}

const withLiveness = tree => mapValues(tree, ({ name, content, parent }, id) => ({ name, content, parent: isLiveIn(tree, id) && parent }))

/** Whether the rule asks for what no tree can be: a folder inside itself, or an item put back into a folder that stays deleted. */
function isObstructed(before, { tree, discarded }) {
	return Object.keys(omit(tree, discarded)).some(id => {
		const isPutBack = tree[id].parent !== before[id].parent || (before[id].deleted && !tree[id].deleted)

		return !chainIn(tree, id) || (isPutBack && !isLiveIn(tree, tree[id].parent))
	})
}

async function runIncident(company, people, prefix, steps) {
	const { admin, moment } = company
	const { laptop, tablet, colleague, secondAdmin } = people
	const top = await admin.createFolder(`top ${prefix}`, admin.shared)
	const log = new ReferenceLog()
	const folders = [top, await admin.createFolder(`${prefix}a`, top), await admin.createFolder(`${prefix}b`, top)]

	// One at a time, as the steps pick items in the order of their ids.
	for (const number of range(5)) {
		await admin.upload(pick(folders, number), `${prefix}file ${number}`)
	}

	let today = await readTree(company, prefix)
	let isExact = true
	const originals = Object.keys(today)
	const at = await moment()

	log.record(-1, admin.deviceId, {}, today)

	/** Where the rule can be followed to the letter, the tree is the expected one. Elsewhere names and contents still are. */
	async function expectTree(expected) {
		const after = await readTree(company, prefix)

		isExact &&= !isObstructed(today, expected)
		tally[isExact ? "exact" : "obstructed"]++

		const comparable = tree =>
			mapValues(withLiveness(tree), ({ parent, ...rest }, id) => ({
				...(!expected.discarded.includes(id) && rest),
				...(isExact && { parent })
			}))

		expect(comparable(after)).toEqual(comparable(expected.tree))

		today = after
	}

	async function rewindAndCompare(rewinder, { deviceId }) {
		const unstrike = log.strike(deviceId, 0)
		const done = await applyRewind(rewinder, await previewRewind(rewinder, { id: admin.root }, at, { deviceId }))

		await expectTree(log.replay())

		return { done, unstrike }
	}

	for (const [index, { act, who, first, second }] of steps.entries()) {
		const before = today

		if (act === "rewindAndUndo") {
			const { done, unstrike } = await rewindAndCompare(pick([admin, secondAdmin], who), laptop)

			await undoRewind(pick([admin, secondAdmin], first), done)

			unstrike()
			tally.undone += done.changeCount

			await expectTree({ tree: before, discarded: [] })

			continue
		}

		// The tablet is a second infected device, which only scrambles the files that were there.
		const actor = pick([laptop, laptop, laptop, colleague, admin, ...(["overwrite", "rename"].includes(act) ? [tablet] : [])], who)
		const items = Object.entries(today).map(([id, item]) => ({ ...item, id, kind: item.content ? "file" : "folder" }))
		const live = items.filter(({ id }) => isLiveIn(today, id) && (actor !== tablet || originals.includes(id)))

		const choices = {
			actor,
			fresh: `${prefix}${index}`,
			item: pick(live, first),
			file: pick(
				live.filter(({ kind }) => kind === "file"),
				first
			),
			folder: pick([top, ...live.filter(({ kind }) => kind === "folder")], second),
			trashed: pick(
				items.filter(({ id }) => !isLiveIn(today, id)),
				first
			)
		}

		await unlessRefused(Promise.resolve((choices.item || act.startsWith("add")) && acts[act](choices)))

		today = await readTree(company, prefix)
		log.record(index, actor.deviceId, before, today)
	}

	const touchedBy = ({ deviceId }) => log.entries.filter(entry => entry.device === deviceId).map(entry => entry.id)

	tally.shared += touchedBy(laptop).filter(id => touchedBy(colleague).includes(id)).length

	await rewindAndCompare(secondAdmin, laptop)
	await rewindAndCompare(admin, tablet)
}

test("rewinding infected devices among working colleagues follows the rule", { timeout: 0 }, async () => {
	const company = await startProject()
	const { admin, member } = company

	const people = {
		laptop: member,
		tablet: await admin.addMember("Saburo"),
		colleague: await admin.addMember("Jiro"),
		secondAdmin: await admin.addMember("Shiro", { role: "admin" })
	}

	let run = 0

	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), steps => runIncident(company, people, `r${run++}-`, steps)),
		{ seed: Number(process.env.SEED ?? 2), numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true }
	)

	expect(Math.min(...Object.values(tally)), JSON.stringify(tally)).toBeGreaterThan(0)
	expect(tally.exact).toBeGreaterThan(tally.obstructed)
})
