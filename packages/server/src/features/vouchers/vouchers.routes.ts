import type { voucherRoutes } from "@bcs/shared/api/vouchers"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { sendExport } from "@/core/audit/sendExport"
import { changeTree } from "@/core/tree/changeTree"
import { deleteItem } from "@/core/tree/deleteItem"
import { queueRecognition } from "@/core/tree/queueRecognition"
import type { Handlers } from "@/platform/routing"
import { zipStream } from "@/platform/zip"
import { checkVouchers } from "./checkVouchers"
import { fileAsVoucher, uploadVoucher } from "./createVoucher"
import { describeVoucher, viewVoucher } from "./describeVoucher"
import { exportList } from "./exportList"
import { exportVouchers } from "./exportVouchers"
import { listMissingOriginals } from "./missingOriginals"
import { saveVoucher } from "./saveVoucher"
import { searchVouchers, totalVouchers } from "./searchVouchers"
import { listEdits } from "./voucherHistory"
import { requireVoucher } from "./vouchers.queries"

export const voucherHandlers: Handlers<typeof voucherRoutes> = {
	uploadVoucher: ({ request }) => uploadVoucher(request),
	fileAsVoucher: ({ context, params, body }) => fileAsVoucher(context, params.id, body ?? {}),
	listVouchers: ({ context, query }) => searchVouchers(context, query),
	totalVouchers: ({ context, query }) => totalVouchers(context, query),
	exportVouchers: async ({ context, query, reply }) =>
		sendExport(
			reply,
			`vouchers-${formatInJapan(context.now(), "yyyyMMdd-HHmm")}.zip`,
			"application/zip",
			zipStream(await exportVouchers(context, query))
		),
	exportVoucherList: async ({ context, query, reply }) => {
		const { name, body } = await exportList(context, query)

		return sendExport(reply, name, "text/csv; charset=utf-8", body)
	},
	checkVouchers: ({ context, body }) => checkVouchers(context, body),
	listMissingOriginals: ({ context, query }) => listMissingOriginals(context, query),
	getVoucher: ({ context, params }) => viewVoucher(context, params.id),
	saveVoucher: ({ context, params, body }) => saveVoucher(context, params.id, body),
	deleteVoucher: async ({ context, params, query, body }) => {
		const { fileId } = await requireVoucher(context, params.id, "view")

		await deleteItem(context, "file", fileId, { ...query, ...body })
	},
	listVoucherEdits: ({ context, params, query }) => listEdits(context, params.id, query),
	readVoucherAgain: ({ context, params }) =>
		changeTree(context, "shared", async change => {
			await requireVoucher(change, params.id, "edit")
			await queueRecognition(change, params.id)

			return describeVoucher(change, params.id)
		})
}
