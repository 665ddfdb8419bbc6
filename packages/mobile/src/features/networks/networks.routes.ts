import type { Routes } from "@/lib/navigation"
import { AddressTestScreen } from "./screens/addressTest"
import { PasteRulesScreen } from "./screens/pasteRules"
import { RecoveryCodesScreen } from "./screens/recoveryCodes"
import { RefusalsScreen } from "./screens/refusals"
import { RequestsScreen } from "./screens/requests"
import { EditRuleScreen, NewRuleScreen } from "./screens/rule"
import { RulesScreen } from "./screens/rules"

export type NetworksParams = {
	IpRules: undefined
	NewIpRule: { cidr?: string } | undefined
	IpRule: { ruleId: string }
	PasteIpRules: undefined
	IpRefusals: undefined
	NetworkRequests: undefined
	AddressTest: undefined
	RecoveryCodes: undefined
}

export const networksRoutes: Routes<NetworksParams> = {
	IpRules: { screen: RulesScreen, path: "admin/ip-rules", title: "networks.title" },
	NewIpRule: { screen: NewRuleScreen, path: "admin/ip-rules/new", title: "networks.addRule" },
	IpRule: { screen: EditRuleScreen, path: "admin/ip-rule/:ruleId", title: "networks.editRule" },
	PasteIpRules: { screen: PasteRulesScreen, path: "admin/ip-rules/paste", title: "networks.paste.title" },
	IpRefusals: { screen: RefusalsScreen, path: "admin/ip-rules/refused", title: "networks.refusals.title" },
	NetworkRequests: { screen: RequestsScreen, path: "admin/ip-rules/requests", title: "networks.requests.title" },
	AddressTest: { screen: AddressTestScreen, path: "admin/ip-rules/test", title: "networks.test.title" },
	RecoveryCodes: { screen: RecoveryCodesScreen, path: "admin/ip-rules/recovery-codes", title: "networks.codes.title" }
}
