import type { StoredFile, Version } from "@bcs/shared/api/files"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RestoreButton } from "@/features/trash/components/restoreButton"
import { showVersion } from "@/features/trash/components/versionSheet"
import { useVersions } from "@/features/trash/trash.queries"
import { restoreVersion, versionFacts, versionTitle } from "@/features/trash/versions"
import { errorText } from "@/lib/api/errorText"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Touchable } from "@/ui/controls/touchable"
import { Badge } from "@/ui/display/badge"
import { LoadingState } from "@/ui/display/spinner"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { SectionTitle } from "@/ui/lists/facts"

export function VersionList({ file }: { file: StoredFile }): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = useVersions(file.id)

	return (
		<View>
			<SectionTitle title={t("trash.versions.title")} />
			{items?.map(version => (
				<VersionRow
					key={version.id}
					file={file}
					version={version}
				/>
			))}
			{!items && !error && <LoadingState />}
			{error && (!items || hasMore) && (
				<Notice
					kind="warning"
					className="mt-2"
					message={errorText(error)}
					action={{ label: t("common.retry"), onPress: refetch }}
				/>
			)}
			{hasMore && (
				<Button
					variant="plain"
					label={t("trash.versions.older")}
					onPress={loadMore}
				/>
			)}
		</View>
	)
}

function VersionRow({ file, version }: { file: StoredFile; version: Version }): ReactNode {
	return (
		<View className="min-h-13 flex-row items-center gap-2 border-b border-separator/60">
			<Touchable
				className="flex-1 justify-center gap-0.5 py-2"
				onPress={() => showVersion(file, version)}
			>
				<Text variant="label">{versionTitle(version)}</Text>
				<Text
					variant="caption"
					tone="muted"
				>
					{versionFacts(version)}
				</Text>
			</Touchable>
			{version.id === file.currentVersionId ? (
				<Badge
					label={t("trash.versions.current")}
					tone="success"
				/>
			) : (
				<RestoreButton
					label={t("trash.versions.restoreNumber", { number: version.number })}
					held={file.level}
					onPress={() => restoreVersion(file, version)}
				/>
			)}
		</View>
	)
}
