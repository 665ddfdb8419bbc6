import { type AllowRequestBody, allowRequestBody, type RefusedAttempts } from "@bcs/shared/api/networks"
import { SPANS } from "@bcs/shared/rules/allowances"
import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { View } from "react-native"
import { allowRequest, declineRequest } from "@/features/networks/networks.queries"
import { ExplainedError } from "@/lib/api/errorText"
import { isApiError } from "@/lib/api/http"
import { showToast } from "@/lib/device/toast"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Touchable } from "@/ui/controls/touchable"
import { Text } from "@/ui/display/text"
import { attempt } from "@/ui/overlay/dialogs"

type Answer = AllowRequestBody | "decline"

const SCOPES = allowRequestBody.shape.scope.unwrap().options
const needs = { online: true }

async function send(id: string, answer: Answer): Promise<void> {
	try {
		if (answer === "decline") {
			await declineRequest(id)
			showToast(t("networks.requests.declined"))
		} else {
			const { expiresAt } = await allowRequest(id, answer)

			showToast(t("networks.requests.allowed", { time: expiresAt && formatDateTime(expiresAt) }))
		}
	} catch (error) {
		throw isApiError(error, "wrong_state") ? new ExplainedError(t("networks.requests.answeredAlready")) : error
	}
}

/** Every answer is one tap. */
export function RequestCard({ request: { id, user, device, ip, requestedAt, note } }: { request: RefusedAttempts }): ReactNode {
	const { mutate, isPending } = useMutation({ mutationFn: (answer: Answer) => attempt(() => send(id, answer)) })

	return (
		<View className="mx-4 my-2 gap-3 rounded-3xl bg-card px-4 pt-4 pb-1">
			<View className="gap-0.5">
				<Text variant="strong">{user.displayName}</Text>
				<Text
					variant="caption"
					tone="muted"
				>
					{joinFacts(device?.name, ip, requestedAt && formatDateTime(requestedAt))}
				</Text>
			</View>
			{note !== null && <Text selectable>{note}</Text>}
			{SCOPES.map(scope => (
				<View
					key={scope}
					className="gap-1.5"
				>
					<Text
						variant="caption"
						tone="muted"
					>
						{t(`networks.requests.scopes.${scope}`)}
					</Text>
					<View className="flex-row gap-2">
						{SPANS.map(span => (
							<Touchable
								key={span}
								role="button"
								aria-label={t("networks.requests.choice", {
									scope: t(`networks.requests.scopes.${scope}`),
									span: t(`networks.spans.${span}`)
								})}
								needs={needs}
								disabled={isPending}
								className="min-h-11 flex-1 items-center justify-center rounded-2xl bg-page px-2"
								onPress={() => mutate({ scope, span })}
							>
								<Text tone="action">{t(`networks.spans.${span}`)}</Text>
							</Touchable>
						))}
					</View>
				</View>
			))}
			<Button
				destructive
				variant="plain"
				label={t("networks.requests.decline")}
				needs={needs}
				disabled={isPending}
				onPress={() => mutate("decline")}
			/>
		</View>
	)
}
