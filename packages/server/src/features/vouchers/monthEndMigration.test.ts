import { randomUUID } from "node:crypto"
import pg from "pg"
import { expect, inject, onTestFinished, test } from "vitest"
import { migrations } from "@/platform/database/migrations"

async function connect(url: string) {
	const client = new pg.Client(url)

	await client.connect()

	return client
}

async function emptyDatabase() {
	const url = new URL(inject("templateUrl"))
	const name = `before_${randomUUID().replaceAll("-", "")}`

	url.pathname = "template1"

	const owner = await connect(url.href)

	await owner.query(`create database ${name} template template0`).finally(() => owner.end())
	url.pathname = name

	const client = await connect(url.href)

	onTestFinished(() => client.end())

	return client
}

test("a company from before gets Voucher readers, empty, beside its own groups of that name, and its duplicates are marked", async () => {
	const db = await emptyDatabase()
	const statements = Object.entries(migrations)
	const place = statements.findIndex(([name]) => name.endsWith("_month_end"))
	const id = (name: string) => `md5('${name}')::uuid`
	const rows = async (query: string) => (await db.query({ text: query, rowMode: "array" })).rows

	for (const [, statement] of statements.slice(0, place)) {
		await db.query(statement)
	}

	await db.query(`
		set session_replication_role = replica;
		insert into organisations (id, name, language, wrapped_key, root_folder_id, shared_folder_id, vouchers_folder_id, cards_folder_id, everyone_group_id, accounting_group_id, created_at)
		select md5(language)::uuid, language, language, '', any_id, any_id, any_id, any_id, any_id, any_id, now() from unnest(array['ja', 'en']) language, gen_random_uuid() any_id;
		insert into groups (id, org_id, name) select md5(name)::uuid, ${id("ja")}, name from unnest(array['証憑閲覧者', '証憑閲覧者 (2)']) name;
		insert into items (id, org_id, kind, parent_id, name, search_name, sort_name, updated_at, built_in)
		select md5(name)::uuid, ${id("ja")}, 'folder', ${id("root")}, name, name, name, now(), 'member_vouchers' from unnest(array['granted', 'inherits']) name;
		insert into folders (id, org_id, lineage, scope_id) select id, org_id, array[id], id from items;
		insert into folder_grants (org_id, folder_id, group_id, rank) values (${id("ja")}, ${id("granted")}, ${id("証憑閲覧者")}, 2);
		insert into vouchers (id, org_id, file_id, submitted_by, saved_at, scope_id, doc_type, source, ocr_status, type_chosen, memo, sha256, tx_date, amount_yen, search_counterparty)
		select md5(memo)::uuid, md5(company)::uuid, md5(memo)::uuid, ${id("member")}, now(), ${id("granted")}, 'other', 'scan', 'done', true, memo, file, '2026-10-01', yen, 'さくら'
		from (values ('a', 'ja', '1', 1), ('b', 'ja', '1', 2), ('c', 'ja', '2', 3), ('d', 'ja', '3', 3), ('e', 'ja', '4', null), ('f', 'ja', '5', null), ('g', 'en', '1', 1)) v (memo, company, file, yen);
		reset session_replication_role`)
	await db.query(statements[place][1])

	expect(
		await rows("select groups.name, built_in from groups join organisations on groups.id = voucher_readers_group_id order by 1")
	).toEqual([
		["Voucher readers", "voucher_readers"],
		["証憑閲覧者 (3)", "voucher_readers"]
	])
	expect(
		await rows(
			"select items.name, groups.name, rank from folder_grants join items on items.id = folder_id join groups on groups.id = group_id order by 2"
		)
	).toEqual([
		["granted", "証憑閲覧者", 2],
		["granted", "証憑閲覧者 (3)", 1]
	])
	expect((await rows("select memo from vouchers where had_duplicate order by 1")).flat()).toEqual(["a", "b", "c", "d"])
})
