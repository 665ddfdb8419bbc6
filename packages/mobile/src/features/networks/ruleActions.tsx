import type { ImpactBody, IpRule, UpdateIpRuleBody } from "@bcs/shared/api/networks"
import { networkAround } from "@bcs/shared/rules/addresses"
import { ExplainedError } from "@/lib/api/errorText"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { ImpactSheet } from "./components/impactSheet"
import { deleteIpRule, fetchEnforcement, fetchImpact, setEnforcement, updateIpRule } from "./networks.queries"
import { ruleName } from "./ruleText"

const needs = { online: true }

/** Explains a lock-out before the server has to refuse it, and shows who would be cut off. `ask` is for when nobody would be. */
async function review(change: ImpactBody, confirmLabel: string, ask?: () => Promise<boolean>): Promise<boolean> {
	const impact = await fetchImpact(change)

	if (impact.lockOut) {
		throw new ExplainedError(t(`networks.lockOut.${impact.lockOut}`))
	}

	if (impact.cutOff.length === 0 && change.change !== "enforce") {
		return ask?.() ?? true
	}

	const answer = await openOverlay<boolean>(close => (
		<ImpactSheet
			change={change}
			first={impact}
			confirmLabel={confirmLabel}
			close={close}
		/>
	))

	return answer === true
}

/** Returns false when the administrator cancelled. */
export async function updateRule(id: string, rule: UpdateIpRuleBody): Promise<boolean> {
	if (!(await review({ change: "update", id, rule }, t("common.save")))) {
		return false
	}

	await updateIpRule(id, rule)
	showToast(t("common.saved"))

	return true
}

async function deleteRule(rule: IpRule): Promise<void> {
	const confirmLabel = t("common.delete")
	const question = { title: t("networks.deleteTitle", { name: ruleName(rule) }), message: t("networks.deleteMessage"), destructive: true }

	if (await review({ change: "delete", id: rule.id }, confirmLabel, () => confirm({ ...question, confirmLabel }))) {
		await deleteIpRule(rule.id)
		showToast(t("networks.deleted"))
	}
}

export function openRuleMenu(rule: IpRule): void {
	openMenu(ruleName(rule), [
		{ label: t("common.edit"), icon: "create-outline", needs, onPress: () => openScreen("IpRule", { ruleId: rule.id }) },
		{
			label: t(rule.enabled ? "networks.switchOff" : "networks.switchOn"),
			icon: rule.enabled ? "pause-circle-outline" : "play-circle-outline",
			needs,
			onPress: () => attempt(() => updateRule(rule.id, { enabled: !rule.enabled }))
		},
		{ label: t("common.delete"), icon: "trash-outline", destructive: true, needs, onPress: () => attempt(() => deleteRule(rule)) }
	])
}

export function addNetworkOf(ip: string): void {
	openScreen("NewIpRule", { cidr: networkAround(ip) })
}

export async function turnOff(): Promise<void> {
	const question = { title: t("networks.turnOffTitle"), message: t("networks.turnOffMessage"), confirmLabel: t("networks.turnOff") }

	if (await confirm({ ...question, destructive: true })) {
		await setEnforcement({ enforced: false })
	}
}

export async function turnOn(): Promise<void> {
	// What the screen shows may date from another network.
	const { ip, covered, proxyTrouble, recoveryCodesLeft } = await fetchEnforcement()

	if (proxyTrouble) {
		const question = { title: t("networks.proxy.title"), message: t(`networks.proxy.${proxyTrouble}`, { ip }), destructive: true }

		if (!(await confirm({ ...question, confirmLabel: t("networks.proxy.goOn") }))) {
			return
		}
	}

	if (!covered && ip) {
		const question = { title: t("networks.addFirstTitle"), message: t("networks.addFirstMessage", { ip }) }

		return (await confirm({ ...question, confirmLabel: t("networks.addMine") })) ? addNetworkOf(ip) : undefined
	}

	if (await review({ change: "enforce" }, t("networks.turnOn"))) {
		await setEnforcement({ enforced: true, acknowledgeProxy: proxyTrouble !== null })
		showToast(t("networks.turnedOn"))

		if (recoveryCodesLeft === 0) {
			openScreen("RecoveryCodes")
		}
	}
}
