import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { TrashList } from "@/features/trash/components/trashList"
import { restoreEntries } from "@/features/trash/restoreItems"
import { type TrashedItem, useInsideTrashed, useTrashedItem } from "@/features/trash/trash.queries"
import { placeOf, purgedText, timeLeftOf } from "@/features/trash/trashText"
import { isApiError } from "@/lib/api/http"
import { formatDateTime, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { goBack, type ScreenProps } from "@/lib/navigation"
import { needsEdit } from "@/ui/controls/actions"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { EmptyState } from "@/ui/feedback/emptyState"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { Facts } from "@/ui/lists/facts"
import { VersionPreview } from "@/ui/preview/versionPreview"
import { PreviewScreen, ScrollScreen } from "@/ui/screen/scrollScreen"

export function TrashItemScreen({ route: { params } }: ScreenProps<"TrashItem">): ReactNode {
	const query = useTrashedItem(params)

	if (isApiError(query.error, "not_found")) {
		return (
			<EmptyState
				icon="trash-outline"
				title={t("trash.notHere")}
				message={t("trash.notHereHint")}
				action={{ label: t("common.back"), onPress: goBack }}
			/>
		)
	}

	return (
		<Loaded query={query}>
			{entry => (entry.kind === "folder" ? <DeletedFolder entry={entry} /> : <DeletedFile entry={entry} />)}
		</Loaded>
	)
}

function DeletedFolder({ entry }: { entry: TrashedItem }): ReactNode {
	const list = useInsideTrashed(entry.id)

	return (
		<TrashList
			inside
			title={entry.name}
			list={list}
			empty={{ icon: "folder-open-outline", title: t("trash.emptyFolder") }}
			header={
				<View className="w-full max-w-2xl gap-3 self-center px-4 pb-3">
					<Details entry={entry} />
				</View>
			}
		/>
	)
}

function DeletedFile({ entry }: { entry: TrashedItem }): ReactNode {
	const { content, name } = entry

	const details = (
		<>
			<Text
				role="heading"
				variant="heading"
			>
				{name}
			</Text>
			<Details entry={entry} />
		</>
	)

	if (!content) {
		return <ScrollScreen>{details}</ScrollScreen>
	}

	return (
		<PreviewScreen
			preview={
				<VersionPreview
					versionId={content.versionId}
					mime={content.mime}
					name={name}
					withoutDownload={t("trash.noPreview")}
				/>
			}
		>
			{details}
		</PreviewScreen>
	)
}

function Details({ entry }: { entry: TrashedItem }): ReactNode {
	const [busy, setBusy] = useState(false)
	const { kind, level, daysLeft, purgeAt, content, purgedFiles } = entry
	const purgeDate = purgeAt && formatDateTime(purgeAt)

	async function restore(): Promise<void> {
		setBusy(true)
		await restoreEntries([entry])
		setBusy(false)
	}

	return (
		<>
			<Facts
				facts={[
					{ label: t("trash.originalPlace"), value: placeOf(entry) },
					{ label: t("trash.deletedBy"), value: entry.deletedBy.displayName },
					{ label: t("trash.deletedAt"), value: formatDateTime(entry.deletedAt) },
					{ label: t("trash.keptUntil"), value: joinFacts(daysLeft !== null && purgeDate, timeLeftOf(entry)) },
					kind === "file" && content && { label: t("trash.size"), value: formatSize(content.size) }
				]}
			/>
			{daysLeft === null && (
				<Notice
					message={kind === "folder" && purgeDate ? t("trash.retainedFolder", { date: purgeDate }) : t("trash.retainedHint")}
				/>
			)}
			{purgedFiles && purgedFiles.count > 0 && (
				<Notice
					kind="warning"
					message={purgedText(purgedFiles)}
				/>
			)}
			<Button
				icon="arrow-undo-outline"
				label={kind === "folder" ? t("trash.restoreFolder") : t("trash.restore")}
				needs={needsEdit(level)}
				busy={busy}
				onPress={restore}
			/>
		</>
	)
}
