import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { retryAccess } from "@/features/accounts/signIn"
import { signOutUnlessUploading } from "@/features/accounts/signOut"
import { errorText } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"
import { liftHold, useSession } from "@/lib/session/session.store"
import { Button } from "@/ui/controls/button"
import { Notice } from "@/ui/feedback/notice"
import { endsAccess } from "@/ui/overlay/dialogs"

/** The buttons of the pending and blocked screens. `unchanged` is shown when the server still refuses. */
export function CheckAgain({ unchanged }: { unchanged: string }): ReactNode {
	const signedIn = useSession(state => state.session !== null)
	const { mutate, isPending, error } = useMutation({ mutationFn: retryAccess })

	return (
		<>
			{error && (
				<Notice
					kind="warning"
					message={endsAccess(error) ? unchanged : errorText(error)}
				/>
			)}
			<Button
				label={t("accounts.checkAgain")}
				busy={isPending}
				onPress={mutate}
			/>
			<Button
				variant="plain"
				label={t(signedIn ? "accounts.signOut" : "accounts.backToSignIn")}
				onPress={signedIn ? signOutUnlessUploading : liftHold}
			/>
		</>
	)
}
