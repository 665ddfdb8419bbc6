import { type ReactNode, useEffect } from "react"
import { useLinkInfo } from "@/features/accounts/accounts.queries"
import type { OneTimeLink } from "@/features/accounts/addresses"
import { LinkForm } from "@/features/accounts/components/linkForm"
import { OpenInApp } from "@/features/accounts/components/openInApp"
import { closeLink, noteSpentLink } from "@/features/accounts/link.store"
import { errorText } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { asksForServerAddress, serverAddress } from "@/lib/api/serverAddress"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { LoadingState } from "@/ui/display/spinner"
import { Facts } from "@/ui/lists/facts"
import { GateScreen } from "@/ui/screen/gateScreen"

export function LinkScreen({ link }: { link: OneTimeLink }): ReactNode {
	const { token } = link
	const server = (asksForServerAddress() && link.server) || serverAddress()
	const { data: info, error, refetch } = useLinkInfo(server, token)
	const isSpent = isApiError(error, "link_expired")

	useEffect(() => {
		if (isSpent) {
			noteSpentLink(token)
		}
	}, [isSpent, token])

	if (info) {
		return (
			<GateScreen
				title={t(`accounts.link.${info.purpose}.title`)}
				message={t(`accounts.link.${info.purpose}.message`)}
			>
				<Facts
					facts={[
						{ label: t("accounts.organisationName"), value: info.organisationName },
						{ label: t("accounts.email"), value: info.email },
						asksForServerAddress() && { label: t("accounts.server"), value: server }
					]}
				/>
				{info.purpose !== "setup" && <OpenInApp token={token} />}
				<LinkForm
					purpose={info.purpose}
					token={token}
					server={server}
				/>
				<Button
					variant="plain"
					label={t("common.cancel")}
					onPress={closeLink}
				/>
			</GateScreen>
		)
	}

	if (!error) {
		return <LoadingState />
	}

	return (
		<GateScreen
			icon="link-outline"
			title={t("accounts.link.unusable")}
			message={errorText(error)}
		>
			{!isSpent && (
				<Button
					variant="secondary"
					label={t("common.retry")}
					onPress={refetch}
				/>
			)}
			<Button
				label={t("accounts.backToSignIn")}
				onPress={closeLink}
			/>
		</GateScreen>
	)
}
