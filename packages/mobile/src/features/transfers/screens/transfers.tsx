import type { ReactNode } from "react"
import { useShallow } from "zustand/react/shallow"
import { TransferRow } from "@/features/transfers/components/transferRow"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { removeTransfers } from "@/features/transfers/queue/queue"
import { allTransfers, type Transfer, useTransfers } from "@/features/transfers/queue/transfers.store"
import { t } from "@/lib/i18n/i18n"
import { PagedList } from "@/ui/lists/pagedList"
import { confirm } from "@/ui/overlay/dialogs"
import { ScreenHeader } from "@/ui/screen/screenHeader"

/** Transfers that need attention are listed first. */
const PLACES = { failed: 0, running: 1, queued: 2, done: 3, cancelled: 3 }

function isFinished({ status }: Transfer): boolean {
	return status === "done" || status === "cancelled"
}

function inListOrder(first: Transfer, second: Transfer): number {
	return PLACES[first.status] - PLACES[second.status] || (first.order - second.order) * (isFinished(first) ? -1 : 1)
}

async function clearFinished(): Promise<void> {
	const question = { title: t("transfers.clearFinished"), message: t("transfers.clearFinishedHint"), confirmLabel: t("transfers.clear") }

	if (await confirm(question)) {
		removeTransfers(allTransfers().filter(isFinished))
	}
}

export function TransfersScreen(): ReactNode {
	const ids = useTransfers(
		useShallow(({ byId }) =>
			Object.values(byId)
				.sort(inListOrder)
				.map(({ id }) => id)
		)
	)
	const anyFinished = useTransfers(({ byId }) => Object.values(byId).some(isFinished))

	return (
		<>
			<ScreenHeader actions={[anyFinished && { label: t("transfers.clearFinished"), onPress: clearFinished }]} />
			<PagedList
				list={{ items: ids }}
				keyOf={id => id}
				renderItem={id => (
					<TransferRow
						key={id}
						id={id}
					/>
				)}
				header={<WaitingScans />}
				empty={{ icon: "swap-vertical-outline", title: t("transfers.empty"), message: t("transfers.emptyHint") }}
			/>
		</>
	)
}
