import { idParams, pageOf, pageQuery, withReason } from "@bcs/shared/api/common"
import { deleteQuery } from "@bcs/shared/api/files"
import {
	fileAsVoucherBody,
	saveVoucherBody,
	voucher,
	voucherDetail,
	voucherEdit,
	voucherFilter,
	vouchersQuery,
	voucherTotals
} from "@bcs/shared/api/vouchers"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { changeTree } from "@/core/tree/changeTree"
import { deleteItem } from "@/core/tree/deleteItem"
import { queueRecognition } from "@/core/tree/queueRecognition"
import { attachmentHeaders } from "@/platform/attachment"
import type { Routes } from "@/platform/routing"
import { fileAsVoucher, uploadVoucher } from "./createVoucher"
import { describeVoucher, viewVoucher } from "./describeVoucher"
import { exportVouchers } from "./exportVouchers"
import { saveVoucher } from "./saveVoucher"
import { searchVouchers, totalVouchers } from "./searchVouchers"
import { listEdits } from "./voucherHistory"
import { requireVoucher } from "./vouchers.queries"

const one = { params: idParams, response: { 200: voucherDetail } }

export const voucherRoutes: Routes = {
	member(app) {
		app.post("/vouchers", { schema: { consumes: ["multipart/form-data"], response: { 201: voucherDetail } } }, async (request, reply) =>
			reply.code(201).send(await uploadVoucher(request))
		)

		app.post(
			"/files/:id/voucher",
			{ schema: { params: idParams, body: fileAsVoucherBody.nullish(), response: { 201: voucherDetail } } },
			async ({ context, params, body }, reply) => reply.code(201).send(await fileAsVoucher(context, params.id, body ?? {}))
		)

		app.get("/vouchers", { schema: { querystring: vouchersQuery, response: { 200: pageOf(voucher) } } }, ({ context, query }) =>
			searchVouchers(context, query)
		)

		app.get("/vouchers/totals", { schema: { querystring: voucherFilter, response: { 200: voucherTotals } } }, ({ context, query }) =>
			totalVouchers(context, query)
		)

		app.get("/vouchers/export.zip", { schema: { querystring: voucherFilter }, compress: false }, async ({ context, query }, reply) => {
			const archive = await exportVouchers(context, query)

			return reply
				.headers(attachmentHeaders(`vouchers-${formatInJapan(context.now(), "yyyyMMdd-HHmm")}.zip`, "application/zip"))
				.send(archive)
		})

		app.get("/vouchers/:id", { schema: one }, ({ context, params }) => viewVoucher(context, params.id))

		app.patch("/vouchers/:id", { schema: { ...one, body: saveVoucherBody } }, ({ context, params, body }) =>
			saveVoucher(context, params.id, body)
		)

		app.delete(
			"/vouchers/:id",
			{ schema: { params: idParams, querystring: deleteQuery, body: withReason.nullish() } },
			async ({ context, params, query, body }, reply) => {
				const { fileId } = await requireVoucher(context, params.id, "view")

				await deleteItem(context, "file", fileId, { ...query, ...body })

				return reply.code(204).send()
			}
		)

		app.get(
			"/vouchers/:id/edits",
			{ schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(voucherEdit) } } },
			({ context, params, query }) => listEdits(context, params.id, query)
		)

		app.post("/vouchers/:id/ocr", { schema: one }, ({ context, params }) =>
			changeTree(context, "shared", async change => {
				await requireVoucher(change, params.id, "edit")
				await queueRecognition(change, params.id)

				return describeVoucher(change, params.id)
			})
		)
	}
}
