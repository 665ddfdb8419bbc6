import { linkNote, type CardLink } from "@bcs/shared/api/cards"
import type { FileEntry } from "@bcs/shared/api/files"
import type { ReactNode } from "react"
import { View } from "react-native"
import { pickFile } from "@/features/browse/pickers/pickFile"
import { addCardLink, removeCardLink, useCardLinks } from "@/features/cards/cards.queries"
import { errorText } from "@/lib/api/errorText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Button } from "@/ui/controls/button"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Text } from "@/ui/display/text"
import { Notice } from "@/ui/feedback/notice"
import { saveChanges } from "@/ui/form/saveChanges"
import { SectionTitle } from "@/ui/lists/facts"
import { ItemRow } from "@/ui/lists/itemRow"
import { askForText } from "@/ui/overlay/askForText"
import { attempt, inform } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"

function linkWithNote(cardId: string, file: FileEntry, initial?: string | null): Promise<unknown> {
	return askForText({
		title: file.name,
		label: t("cards.note"),
		initial: initial ?? "",
		confirmLabel: initial === undefined ? t("cards.confirmLink") : undefined,
		schema: linkNote,
		save: note =>
			saveChanges({
				before: { note: initial ?? "" },
				changes: { note },
				labelOf: () => t("cards.note"),
				send: body => addCardLink(cardId, { fileId: file.id, ...body })
			})
	})
}

function LinkRow({ cardId, link }: { cardId: string; link: CardLink }): ReactNode {
	const { user } = useMe()
	const { file, note, addedBy, notedBy = addedBy } = link
	const title = file?.name ?? t("cards.hiddenFile")
	const canUnlink = file !== undefined || user.role === "admin" || user.id === addedBy.id

	function openLinkMenu(): void {
		openMenu(title, [
			file && {
				label: t("cards.editNote"),
				icon: "pencil-outline",
				needs: { online: true },
				onPress: () => linkWithNote(cardId, file, note ?? null)
			},
			{
				label: t("cards.unlink"),
				icon: "unlink-outline",
				destructive: true,
				needs: { online: true },
				onPress: () => attempt(() => removeCardLink(cardId, link.id), t("cards.unlinked"))
			}
		])
	}

	return (
		<ItemRow
			title={title}
			isFileName={file !== undefined}
			icon="lock-closed-outline"
			leading={
				file && (
					<ItemIcon
						kind="file"
						name={file.name}
					/>
				)
			}
			subtitle={joinFacts(
				t("cards.linkedBy", { name: addedBy.displayName }),
				note && notedBy.id !== addedBy.id && t("cards.notedBy", { name: notedBy.displayName })
			)}
			onMenu={canUnlink ? openLinkMenu : undefined}
			onPress={() =>
				file
					? openScreen("File", { fileId: file.id })
					: inform(t("common.noAccess"), t("cards.noAccessHint", { name: addedBy.displayName }))
			}
		>
			{note && <Text variant="small">{note}</Text>}
		</ItemRow>
	)
}

export function LinkedFiles({ cardId }: { cardId: string }): ReactNode {
	const { items, error, hasMore, loadMore, refetch } = useCardLinks(cardId)

	async function linkFile(): Promise<void> {
		const file = await pickFile({ title: t("cards.link") })

		if (file) {
			await linkWithNote(cardId, file, items?.find(link => link.fileId === file.id)?.note)
		}
	}

	return (
		<>
			<SectionTitle title={t("cards.links")} />
			{error && !items && (
				<Notice
					kind="warning"
					message={errorText(error)}
					action={{ label: t("common.retry"), onPress: refetch }}
				/>
			)}
			{items?.length === 0 ? (
				<Text
					variant="small"
					tone="muted"
				>
					{t("cards.noLinks")}
				</Text>
			) : (
				<View className="-mx-4 -mt-2">
					{items?.map(link => (
						<LinkRow
							key={link.id}
							cardId={cardId}
							link={link}
						/>
					))}
				</View>
			)}
			{hasMore && (
				<Button
					variant="plain"
					label={t("cards.moreLinks")}
					onPress={loadMore}
				/>
			)}
			<Button
				variant="secondary"
				icon="link-outline"
				label={t("cards.link")}
				needs={{ online: true }}
				onPress={linkFile}
			/>
		</>
	)
}
