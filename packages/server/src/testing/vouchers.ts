import { randomUUID } from "node:crypto"
import { multipart, type Client } from "./client"

type Fields = Record<string, string | undefined>

export function sendVoucher(client: Client, fields: Fields = {}, content: string | Uint8Array = randomUUID(), type = "image/jpeg") {
	return client.post("/vouchers", multipart({ name: "image.jpg", ...fields }, { content, type }))
}

export function saveVoucher(client: Client, voucher: { id: string; revision: number }, values: object) {
	return client.patch(`/vouchers/${voucher.id}`, { revision: voucher.revision, ...values })
}

/** Uploaded and then confirmed with these attributes. */
export async function fileVoucher(client: Client, values: object, fields: Fields = {}) {
	return saveVoucher(client, await sendVoucher(client, fields), values)
}

/** Oldest first, as [field, old value, new value, reason, who]. */
export async function historyOf(client: Client, voucher: { id: string }) {
	const edits = await client.list(`/vouchers/${voucher.id}/edits?limit=3`)

	return edits.reverse().map(edit => [edit.field, edit.oldValue, edit.newValue, edit.reason, edit.user.displayName])
}

export async function idsFound(client: Client, query: Fields = {}) {
	return (await client.list(`/vouchers?${new URLSearchParams(query as Record<string, string>)}`)).map(voucher => voucher.id)
}
