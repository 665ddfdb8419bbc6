import type { Entry } from "@bcs/shared/api/files"
import { previewKindOf } from "@bcs/shared/api/previews"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { Crumb } from "@/features/browse/browse.queries"
import { t } from "@/lib/i18n/i18n"
import { Badge } from "@/ui/display/badge"
import { Icon } from "@/ui/display/icon"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Text } from "@/ui/display/text"
import { Thumbnail } from "@/ui/preview/thumbnail"

export function EntryPicture({ entry }: { entry: Entry }): ReactNode {
	return entry.kind === "file" && previewKindOf(entry.mime) === "image" ? (
		<Thumbnail
			versionId={entry.currentVersionId}
			name={entry.name}
		/>
	) : (
		<ItemIcon
			kind={entry.kind}
			name={entry.name}
		/>
	)
}

export function EntryBadge({ entry }: { entry: Entry }): ReactNode {
	if (entry.kind === "file") {
		return entry.voucherId && <Badge label={t("files.voucher")} />
	}

	return (
		entry.companyNetworksOnly && (
			<View className="flex-row items-center gap-1.5">
				{entry.locked && (
					<Icon
						name="lock-closed"
						size={16}
						tone="muted"
					/>
				)}
				<View>
					<Badge label={t("networks.marks.badge")} />
				</View>
			</View>
		)
	)
}

/** Where a result lies. When the line is too long, the folders above give way to the one that holds it. */
export function EntryPlace({ path }: { path: Crumb[] }): ReactNode {
	const names = path.slice(1).map(folder => folder.name)
	const caption = { variant: "caption", tone: "muted", numberOfLines: 1 } as const

	return (
		<View className="flex-row items-center gap-1">
			<Icon
				name="folder-outline"
				size={12}
				tone="muted"
			/>
			{names.length > 1 && (
				<>
					<Text
						{...caption}
						className="shrink"
					>
						{names.slice(0, -1).join(" › ")}
					</Text>
					<Text
						{...caption}
						className="shrink-0"
					>
						›
					</Text>
				</>
			)}
			<Text
				{...caption}
				className={names.length > 1 ? "max-w-2/3 shrink-0" : "shrink"}
			>
				{names.at(-1) ?? t("files.title")}
			</Text>
		</View>
	)
}
