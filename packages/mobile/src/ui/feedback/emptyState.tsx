import type { ReactNode } from "react"
import { View } from "react-native"
import { errorText } from "@/lib/api/errorText"
import { isLocked, isWithdrawn, UnreachableError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { t } from "@/lib/i18n/i18n"
import type { Action } from "@/ui/controls/actions"
import { Button } from "@/ui/controls/button"
import { Icon, type IconName } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"

export type EmptyStateProps = { icon: IconName; title: string; message?: string; action?: Action }

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
	return (
		<View className="grow items-center justify-center gap-2 px-8 py-12">
			<Icon
				name={icon}
				size={64}
				tone="muted"
			/>
			<Text
				role="heading"
				variant="strong"
				className="text-center"
			>
				{title}
			</Text>
			{message && (
				<Text
					variant="caption"
					tone="muted"
					className="max-w-xs text-center"
				>
					{message}
				</Text>
			)}
			{action && (
				<Button
					{...action}
					className="mt-3 min-w-40"
				/>
			)}
		</View>
	)
}

export function noResults(): EmptyStateProps {
	return { icon: "search-outline", title: t("common.noResults"), message: t("common.noResultsHint") }
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
	if (isLocked(error)) {
		return (
			<EmptyState
				icon="lock-closed-outline"
				title={t("networks.marks.locked")}
				message={t("networks.marks.lockedHint")}
				action={{ label: t("common.retry"), onPress: refreshQueries }}
			/>
		)
	}

	if (isWithdrawn(error)) {
		return (
			<EmptyState
				icon="lock-closed-outline"
				title={t("common.noAccess")}
				message={errorText(error)}
			/>
		)
	}

	return (
		<EmptyState
			icon={error instanceof UnreachableError ? "cloud-offline-outline" : "alert-circle-outline"}
			title={t("common.loadFailed")}
			message={errorText(error)}
			action={{ label: t("common.retry"), onPress: onRetry }}
		/>
	)
}
