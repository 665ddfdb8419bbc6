import { errorText } from "@/lib/api/errorText"
import { isApiError, UnansweredError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Dialog } from "@/ui/overlay/dialog"
import { openOverlay } from "@/ui/overlay/overlay.store"

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; destructive?: boolean }

export async function confirm({ title, message, confirmLabel, cancelLabel, destructive }: Question): Promise<boolean> {
	const answer = await openOverlay<boolean>(close => (
		<Dialog
			title={title}
			message={message}
			onClose={() => close()}
			buttons={
				<>
					<Button
						variant="secondary"
						className="min-w-32 grow"
						label={cancelLabel ?? t("common.cancel")}
						onPress={() => close()}
					/>
					<Button
						className="min-w-32 grow"
						label={confirmLabel}
						destructive={destructive}
						onPress={() => close(true)}
					/>
				</>
			}
		/>
	))

	return answer === true
}

export function confirmDiscard(): Promise<boolean> {
	return confirm({
		title: t("common.discardTitle"),
		message: t("common.discardMessage"),
		confirmLabel: t("common.discard"),
		cancelLabel: t("common.keepEditing"),
		destructive: true
	})
}

export async function inform(title: string, message?: string): Promise<void> {
	await openOverlay(close => (
		<Dialog
			title={title}
			message={message}
			onClose={() => close()}
			buttons={
				<Button
					className="grow"
					label={t("common.ok")}
					onPress={() => close()}
				/>
			}
		/>
	))
}

/** These errors need no dialog: the sign-in, pending or blocked screen takes over and explains them. */
export function endsAccess(error: unknown): boolean {
	return isApiError(error) && ["unauthenticated", "user_disabled", "device_not_approved", "ip_blocked"].includes(error.code)
}

export function showError(error: unknown): void {
	if (!endsAccess(error)) {
		void inform(t(error instanceof UnansweredError ? "common.resultUnknown" : "common.notDone"), errorText(error))
	}
}

/** Makes a change outside a form: shows its failure or its toast, refreshes the lists, and says whether it worked. */
export async function attempt(change: () => Promise<unknown>, successText?: string): Promise<boolean> {
	try {
		await change()

		if (successText) {
			showToast(successText)
		}

		return true
	} catch (error) {
		showError(error)

		return false
	} finally {
		void refreshQueries()
	}
}
