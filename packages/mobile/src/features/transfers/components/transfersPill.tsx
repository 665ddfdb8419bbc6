import { noop } from "es-toolkit/function/noop"
import { sumBy } from "es-toolkit/math/sumBy"
import { type ReactNode, useSyncExternalStore } from "react"
import { isActive, useTransfers } from "@/features/transfers/queue/transfers.store"
import { useInFront } from "@/lib/api/queries"
import { formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Pill } from "./pill"
import { ProgressBar } from "./progressBar"

const ignoreChanges = (): (() => void) => noop

/** Shown while anything runs, and while a failure has not been dealt with. */
export function TransfersPill(): ReactNode {
	// Each tab has a pill, and only the one in sight follows the progress.
	const { byId } = useSyncExternalStore(useInFront() ? useTransfers.subscribe : ignoreChanges, useTransfers.getState)
	const transfers = Object.values(byId)
	const active = transfers.filter(isActive)
	const failed = transfers.filter(({ status }) => status === "failed")

	if (active.length === 0 && failed.length === 0) {
		return null
	}

	const isBusy = active.length > 0
	const summary = isBusy ? t("transfers.active", { count: active.length }) : t("transfers.failedCount", { count: failed.length })
	const speed = sumBy(active, ({ status, bytesPerSecond = 0 }) => (status === "running" ? bytesPerSecond : 0))

	return (
		<Pill
			icon={isBusy ? "swap-vertical" : "alert-circle-outline"}
			tone={isBusy ? "ink" : "danger"}
			label={summary}
			detail={speed > 0 && t("transfers.perSecond", { size: formatSize(Math.round(speed)) })}
			bar={
				isBusy && (
					<ProgressBar
						label={summary}
						height={3}
						bytesDone={sumBy(active, ({ bytesDone }) => bytesDone)}
						bytesTotal={
							active.some(({ bytesTotal }) => bytesTotal === null) ? null : sumBy(active, ({ bytesTotal }) => bytesTotal ?? 0)
						}
					/>
				)
			}
			onPress={() => openScreen("Transfers")}
		/>
	)
}
