import { MAX_CHECKED_AT_ONCE, type Voucher } from "@bcs/shared/api/vouchers"
import { allows } from "@bcs/shared/rules/rights"
import { chunk } from "es-toolkit/array/chunk"
import { checkVouchers } from "@/features/vouchers/vouchers.queries"
import { errorText, ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { t } from "@/lib/i18n/i18n"
import { needsEdit } from "@/ui/controls/actions"
import { attempt, confirm, endsAccess, inform } from "@/ui/overlay/dialogs"
import type { MenuEntry } from "@/ui/overlay/menu"

export function isEditable({ level, deleted }: Voucher): boolean {
	return allows(level, "edit") && !deleted
}

/** Only the vouchers as they were shown are checked. */
async function send(vouchers: Voucher[], checked: boolean): Promise<void> {
	for (const some of chunk(vouchers, MAX_CHECKED_AT_ONCE)) {
		const revisions = checked ? Object.fromEntries(some.map(({ id, revision }) => [id, revision])) : undefined

		await checkVouchers({ ids: some.map(({ id }) => id), checked, revisions }).catch((error: unknown) => {
			throw isApiError(error, "stale") ? new ExplainedError(t("monthEnd.changedMeanwhile")) : error
		})
	}
}

/** Nobody waits for this, and the next voucher is on screen by the time that it fails, so the failure names its voucher. */
export function checkInBackground(voucher: Voucher): void {
	const title = t("monthEnd.notChecked", { name: voucher.counterparty ?? voucher.name })

	void send([voucher], true)
		.catch((error: unknown) => void (endsAccess(error) || inform(title, errorText(error))))
		.finally(refreshQueries)
}

async function setChecked(chosen: Voucher[], checked: boolean): Promise<boolean> {
	const vouchers = chosen.filter(voucher => voucher.checked !== checked)
	const unconfirmed = checked ? vouchers.filter(({ confirmed }) => !confirmed).length : 0
	const title = t("monthEnd.unconfirmedTitle", { count: unconfirmed })

	if (unconfirmed > 0 && !(await confirm({ title, message: t("monthEnd.unconfirmedHint"), confirmLabel: t("monthEnd.check") }))) {
		return false
	}

	return attempt(
		() => send(vouchers, checked),
		t(checked ? "monthEnd.doneChecking" : "monthEnd.doneClearing", { count: vouchers.length })
	)
}

/** "Mark as checked" and "Clear the check", each where it would change something. */
export function checkEntries(vouchers: Voucher[], onDone?: () => void): MenuEntry[] {
	const refused = vouchers.find(voucher => !isEditable(voucher))

	return [true, false]
		.filter(checked => vouchers.some(voucher => voucher.checked !== checked))
		.map(checked => ({
			label: t(checked ? "monthEnd.check" : "monthEnd.uncheck"),
			icon: checked ? "checkmark-circle-outline" : "remove-circle-outline",
			needs: needsEdit(refused?.level ?? "edit"),
			blockedBecause: refused?.deleted && t("vouchers.isDeleted"),
			onPress: async () => (await setChecked(vouchers, checked)) && onDone?.()
		}))
}
