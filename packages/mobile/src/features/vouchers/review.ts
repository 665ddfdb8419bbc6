import type { Voucher, VoucherFilter } from "@bcs/shared/api/vouchers"
import { allows } from "@bcs/shared/rules/rights"
import { useOutbox } from "@/features/transfers/outbox/outbox.store"
import { countUnconfirmed, isBeingRead, unconfirmedVouchers } from "@/features/vouchers/vouchers.queries"
import { conditionsOf } from "@/features/vouchers/voucherSearch"
import { useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { goBack, openScreen, replaceScreen } from "@/lib/navigation"
import { useSession } from "@/lib/session/session.store"
import { showSnackbar } from "@/ui/feedback/snackbar.store"

// Going through the unconfirmed vouchers of the list's search, one after another.

/** The voucher that the review last opened. Moving on from any other begins a new review, in which nothing has been skipped. */
let review: { shown?: string; skipped: string[] } = { skipped: [] }

/** The latest that has been read. If all are still being read, the earliest, whose turn comes first. */
async function nextToConfirm(filter: VoucherFilter, skipped: string[]): Promise<Voucher | undefined> {
	let beingRead: Voucher | undefined

	for await (const voucher of unconfirmedVouchers(filter)) {
		if (allows(voucher.level, "edit") && !skipped.includes(voucher.id)) {
			if (!isBeingRead(voucher)) {
				return voucher
			}

			beingRead = voucher
		}
	}

	return beingRead
}

export async function startReview(filter: VoucherFilter): Promise<void> {
	const first = await nextToConfirm(filter, [])

	review = { shown: first?.id, skipped: [] }

	return first ? openScreen("Voucher", { voucherId: first.id }) : showSnackbar(t("common.needsLevel.edit"))
}

/** What is left may have been skipped, be someone else's to confirm, or not have been sent yet. */
async function endReview(): Promise<void> {
	const search = useVoucherSearch.getState()
	const unsent = useOutbox.getState().scans.filter(scan => !scan.asFile && scan.ownerId === useSession.getState().session?.userId)
	const count = unsent.length + (await countUnconfirmed(search.filter))

	goBack()

	if (count > 0) {
		showSnackbar(t("vouchers.stillUnconfirmed", { count }))
	} else {
		showToast(t(conditionsOf(search).length > 0 ? "vouchers.searchConfirmed" : "vouchers.allConfirmed"))
	}
}

export async function moveOnFrom(voucherId: string, how: "saved" | "skipped"): Promise<void> {
	const skipped = [...(review.shown === voucherId ? review.skipped : []), ...(how === "skipped" ? [voucherId] : [])]
	const next = await nextToConfirm(useVoucherSearch.getState().filter, skipped)

	review = { shown: next?.id, skipped }

	if (!next) {
		return endReview()
	}

	if (how === "saved") {
		showToast(t("common.saved"))
	}

	replaceScreen("Voucher", { voucherId: next.id })
}
