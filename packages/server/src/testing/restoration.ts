import { purgeTrash } from "@/features/trash/purgeTrash"
import { multipart, type Client } from "./client"
import { startCompany, type TestServer } from "./server"

export const DAY = 86_400_000

type Item = { kind: string; id: string }
export type Narrowing = { userId?: string; deviceId?: string; except?: string[]; limit?: number }

/** A company on a frozen clock. Tests that purge pass a server of their own, since the purge visits every company. */
export async function startFrozenCompany(given?: TestServer) {
	const company = await startCompany(given)
	const { clock, services } = company.server

	clock.frozenAt = new Date(services.now().getTime() + 1000)

	/** Moves the clock on, with everyone still signed in. */
	async function wait(milliseconds: number) {
		clock.frozenAt = new Date(services.now().getTime() + milliseconds)

		await services.db.updateTable("sessions").set({ lastUsedAt: clock.frozenAt }).where("orgId", "=", company.orgId).execute()
	}

	return {
		...company,
		wait,
		purge: () => purgeTrash(services),
		/** The present moment. Whatever is done next happens after it. */
		async moment() {
			const at = services.now().toISOString()

			await wait(1000)

			return at
		}
	}
}

export function refs(...items: Item[]) {
	return { items: items.map(({ kind, id }) => ({ kind, id })) }
}

export async function restore(client: Client, ...items: Item[]) {
	return (await client.post("/trash/restore", refs(...items))).items
}

export async function namesInTrash(client: Client, query = "") {
	return (await client.list(`/trash${query}`)).map(entry => entry.name)
}

export function rename(client: Client, item: Item, name: string) {
	return client.patch(`/${item.kind}s/${item.id}`, { name })
}

export function move(client: Client, item: Item, folder: { id: string }) {
	return client.patch(`/${item.kind}s/${item.id}`, item.kind === "file" ? { folderId: folder.id } : { parentId: folder.id })
}

export async function uploadVoucher(client: Client, folder: { id: string }, name: string) {
	const content = `%PDF-1.4\n% ${name}\n`
	const voucher = await client.post("/vouchers", multipart({ name, folderId: folder.id }, { content, name, type: "application/pdf" }))

	return client.get(`/files/${voucher.fileId}`)
}

export function previewRewind(client: Client, folder: { id: string }, at: string, narrowing: Narrowing = {}) {
	return client.post(`/folders/${folder.id}/rewind/preview`, { at, ...narrowing })
}

export async function applyRewind(client: Client, preview: { folderId: string; planId: string }) {
	return { ...preview, ...(await client.post(`/folders/${preview.folderId}/rewind`, { planId: preview.planId })) }
}

export async function rewind(client: Client, folder: { id: string }, at: string, narrowing: Narrowing = {}) {
	return applyRewind(client, await previewRewind(client, folder, at, narrowing))
}

export async function undoRewind(client: Client, done: { id: string }) {
	return applyRewind(client, await client.post(`/rewinds/${done.id}/undo/preview`))
}

/** Every path below a folder: a file's with its contents, a folder's with a closing slash. */
export async function treeOf(client: Client, folder: { id: string }, prefix = "") {
	const tree: Record<string, string> = {}

	for (const entry of await client.list(`/folders/${folder.id}/children`)) {
		if (entry.kind === "file") {
			tree[prefix + entry.name] = (await client.download(entry.currentVersionId)).toString()
		} else {
			Object.assign(tree, { [`${prefix}${entry.name}/`]: "" }, await treeOf(client, entry, `${prefix}${entry.name}/`))
		}
	}

	return tree
}

export async function startProject() {
	const company = await startFrozenCompany()

	return { ...company, project: await company.admin.createFolder("Project", company.admin.shared) }
}

/** Why each item was left, by its name. */
export function leftOf(preview: { left: { name: string; reason: string }[] }) {
	return Object.fromEntries(preview.left.map(item => [item.name, item.reason]))
}
