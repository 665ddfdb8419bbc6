import { ipRule, type networkRoutes } from "@bcs/shared/api/networks"
import { proxyTroubleOf } from "@/core/gate/callerAddress"
import { changeAccess } from "@/core/gate/changeAccess"
import type { Handlers } from "@/platform/routing"
import { describeEnforcement, setEnforcement } from "./enforcement"
import { previewImpact } from "./previewImpact"
import { recoverWithCode, renewRecoveryCodes } from "./recovery"
import { listRefusals } from "./refusedAddresses"
import { listRules, requireRule, testAddress } from "./rules.queries"
import { addRules, deleteRule, updateRule } from "./writeRules"

export const networkHandlers: Handlers<typeof networkRoutes> = {
	recoverNetwork: ({ services, body, request }) => recoverWithCode(services, body, request.address),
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
	renewRecoveryCodes: ({ context }) => changeAccess(context, renewRecoveryCodes)
}
