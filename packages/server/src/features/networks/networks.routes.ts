import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import {
	addressTest,
	addressTestQuery,
	createIpRuleBody,
	createIpRulesBody,
	enforcement,
	impact,
	impactBody,
	ipRule,
	recoverNetworkBody,
	recoveryCodes,
	refusedAttempts,
	setEnforcementBody,
	updateIpRuleBody
} from "@bcs/shared/api/networks"
import { proxyTroubleOf } from "@/core/gate/callerAddress"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Routes } from "@/platform/routing"
import { describeEnforcement, setEnforcement } from "./enforcement"
import { previewImpact } from "./previewImpact"
import { recoverWithCode, renewRecoveryCodes } from "./recovery"
import { listRefusals } from "./refusedAddresses"
import { listRules, requireRule, testAddress } from "./rules.queries"
import { addRules, deleteRule, updateRule } from "./writeRules"

export const networkRoutes: Routes = {
	open(app, services) {
		app.post(
			"/auth/recover-network",
			{ schema: { security: [], body: recoverNetworkBody, response: { 201: ipRule } } },
			async ({ body, address }, reply) => reply.code(201).send(await recoverWithCode(services, body, address))
		)
	},

	admin(app) {
		app.get("/ip-rules", { schema: { querystring: pageQuery, response: { 200: pageOf(ipRule) } } }, ({ context, query }) =>
			listRules(context, query)
		)

		app.post("/ip-rules", { schema: { body: createIpRuleBody, response: { 201: ipRule } } }, async ({ context, body }, reply) => {
			const [rule] = await changeAccess(context, change => addRules(change, [body]))

			return reply.code(201).send(ipRule.parse(rule))
		})

		app.post(
			"/ip-rules/batch",
			{ schema: { body: createIpRulesBody, response: { 201: pageOf(ipRule) } } },
			async ({ context, body }, reply) => {
				const items = await changeAccess(context, change => addRules(change, body.rules, index => `rules.${index}.`))

				return reply.code(201).send({ items, nextCursor: null })
			}
		)

		app.post("/ip-rules/impact", { schema: { body: impactBody, response: { 200: impact } } }, ({ context, body }) =>
			previewImpact(context, body)
		)

		app.get("/ip-rules/test", { schema: { querystring: addressTestQuery, response: { 200: addressTest } } }, ({ context, query }) =>
			testAddress(context, query.address)
		)

		app.get("/ip-rules/:id", { schema: { params: idParams, response: { 200: ipRule } } }, ({ context, params }) =>
			requireRule(context, params.id)
		)

		app.patch(
			"/ip-rules/:id",
			{ schema: { params: idParams, body: updateIpRuleBody, response: { 200: ipRule } } },
			({ context, params, body }) => changeAccess(context, change => updateRule(change, params.id, body))
		)

		app.delete("/ip-rules/:id", { schema: { params: idParams } }, async ({ context, params }, reply) => {
			await changeAccess(context, change => deleteRule(change, params.id))

			return reply.code(204).send()
		})

		app.get("/ip-enforcement", { schema: { response: { 200: enforcement } } }, ({ context, raw }) =>
			describeEnforcement(context, proxyTroubleOf(context.config.trustedProxies, raw))
		)

		app.put("/ip-enforcement", { schema: { body: setEnforcementBody, response: { 200: enforcement } } }, ({ context, body, raw }) =>
			setEnforcement(context, body, proxyTroubleOf(context.config.trustedProxies, raw))
		)

		app.get("/ip-refusals", { schema: { querystring: pageQuery, response: { 200: pageOf(refusedAttempts) } } }, ({ context, query }) =>
			listRefusals(context, query)
		)

		app.post("/recovery-codes", { schema: { response: { 201: recoveryCodes } } }, async ({ context }, reply) =>
			reply.code(201).send(await changeAccess(context, renewRecoveryCodes))
		)
	}
}
