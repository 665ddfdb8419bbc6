import { ipRule, type networkRoutes } from "@bcs/shared/api/networks"
import { proxyTroubleOf } from "@/core/gate/callerAddress"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Handlers } from "@/platform/routing"
import { allowRequest, declineRequest } from "./answerRequest"
import { describeEnforcement, setEnforcement } from "./enforcement"
import { previewImpact } from "./previewImpact"
import { recoverWithCode, renewRecoveryCodes } from "./recovery"
import { listRefusals } from "./refusedAddresses"
import { requestNetwork } from "./requestNetwork"
import { listRules, requireRule, testAddress } from "./rules.queries"
import { addRules, deleteRule, updateRule } from "./writeRules"

export const networkHandlers: Handlers<typeof networkRoutes> = {
	recoverNetwork: ({ services, body, request }) => recoverWithCode(services, body, request.address),
	requestNetwork: ({ services, body, request }) => requestNetwork(services, request, body?.note || null),
	listIpRules: ({ context, query }) => listRules(context, query),
	createIpRule: async ({ context, body }) => {
		const [rule] = await changeAccess(context, change => addRules(change, [body]))

		return ipRule.parse(rule)
	},
	createIpRules: async ({ context, body }) => ({
		items: await changeAccess(context, change => addRules(change, body.rules, index => `rules.${index}.`)),
		nextCursor: null
	}),
	previewImpact: ({ context, body }) => previewImpact(context, body),
	testAddress: ({ context, query }) => testAddress(context, query.address),
	getIpRule: ({ context, params }) => requireRule(context, params.id),
	updateIpRule: ({ context, params, body }) => changeAccess(context, change => updateRule(change, params.id, body)),
	deleteIpRule: ({ context, params }) => changeAccess(context, change => deleteRule(change, params.id)),
	getEnforcement: ({ context, request }) => describeEnforcement(context, proxyTroubleOf(context.config.trustedProxies, request.raw)),
	setEnforcement: ({ context, body, request }) =>
		setEnforcement(context, body, proxyTroubleOf(context.config.trustedProxies, request.raw)),
	listRefusals: ({ context, query }) => listRefusals(context, query),
	allowRequest: ({ context, params, body }) => changeAccess(context, change => allowRequest(change, params.id, body)),
	declineRequest: ({ context, params }) => changeAccess(context, change => declineRequest(change, params.id)),
	renewRecoveryCodes: ({ context }) => changeAccess(context, renewRecoveryCodes)
}
