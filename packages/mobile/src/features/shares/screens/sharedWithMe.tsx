import type { Share } from "@bcs/shared/api/shares"
import { noop } from "es-toolkit/function/noop"
import { type ReactNode, useEffect } from "react"
import { dismissShare, markSharesSeen, useShares } from "@/features/shares/shares.queries"
import { useInFront } from "@/lib/api/queries"
import { refreshQueries } from "@/lib/api/queryClient"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { ItemIcon } from "@/ui/display/itemIcon"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt, inform } from "@/ui/overlay/dialogs"
import { openMenu } from "@/ui/overlay/menu"

export function SharedWithMeScreen(): ReactNode {
	const shares = useShares()
	const { newShares } = useMe()
	const inFront = useInFront()
	const newest = shares.items?.[0]?.sharedAt

	useEffect(() => {
		if (inFront && newShares > 0 && newest) {
			markSharesSeen(newest).then(refreshQueries, noop)
		}
	}, [inFront, newShares, newest])

	return (
		<PagedList
			list={shares}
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
						onPress: () => attempt(() => dismissShare(id))
					}
				])
			}
		>
			{note ? <Text variant="small">{note}</Text> : null}
		</ItemRow>
	)
}
