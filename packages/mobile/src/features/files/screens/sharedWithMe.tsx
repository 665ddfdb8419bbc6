import type { Share } from "@bcs/shared/api/shares"
import type { ReactNode } from "react"
import { attempt, inform } from "@/components/dialogs"
import { ItemIcon } from "@/components/itemIcon"
import { ItemRow } from "@/components/itemRow"
import { openMenu } from "@/components/menu"
import { PagedList } from "@/components/pagedList"
import { Text } from "@/components/text"
import { api } from "@/lib/api"
import { formatDateTime, joinFacts } from "@/lib/format"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"
import { usePagedItems } from "@/lib/queries"

export function SharedWithMeScreen(): ReactNode {
	return (
		<PagedList
			list={usePagedItems<Share>("/shares")}
			keyOf={share => share.id}
			renderItem={share => <ShareRow share={share} />}
			empty={{ icon: "people-outline", title: t("files.share.empty"), message: t("files.share.emptyHint") }}
		/>
	)
}

function ShareRow({ share }: { share: Share }): ReactNode {
	const { id, file, from, sharedAt, note } = share
	const title = file?.name ?? t("common.noAccess")

	return (
		<ItemRow
			isFileName
			title={title}
			subtitle={joinFacts(formatDateTime(sharedAt), from.displayName)}
			icon="lock-closed-outline"
			leading={
				file && (
					<ItemIcon
						kind="file"
						name={file.name}
					/>
				)
			}
			onPress={() =>
				file ? openScreen("File", { fileId: file.id }) : inform(title, t("files.share.askSender", { name: from.displayName }))
			}
			onMenu={() =>
				openMenu(title, [
					{
						label: t("files.share.remove"),
						icon: "remove-circle-outline",
						needs: { online: true },
						onPress: () => attempt(() => api.delete(`/shares/${id}`))
					}
				])
			}
		>
			{note ? <Text variant="small">{note}</Text> : null}
		</ItemRow>
	)
}
