import type { Colleague } from "@bcs/shared/api/members"
import { matcherFor } from "@bcs/shared/rules/text"
import { type ReactNode, useState } from "react"
import { useColleagues } from "@/features/browse/browse.queries"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { SearchBar } from "@/ui/controls/searchBar"
import { noResults } from "@/ui/feedback/emptyState"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { type Close, openOverlay } from "@/ui/overlay/overlay.store"
import { Sheet } from "@/ui/overlay/sheet"

/** `includeDisabled` is for administrators only. */
type Question = { title: string; includeMe?: boolean; includeDisabled?: boolean }

export function pickColleague(question: Question): Promise<Colleague | undefined> {
	return openOverlay<Colleague>(close => (
		<ColleaguePicker
			{...question}
			close={close}
		/>
	))
}

function ColleaguePicker({ title, includeMe, includeDisabled, close }: Question & { close: Close<Colleague> }): ReactNode {
	const { user } = useMe()
	const [search, setSearch] = useState("")
	const colleagues = useColleagues(includeDisabled)
	const matches = matcherFor(search)
	const items = colleagues.items?.filter(({ id, displayName, email }) => (includeMe || id !== user.id) && matches([displayName, email]))

	return (
		<Sheet
			tall
			title={title}
			onClose={() => close()}
		>
			<SearchBar
				label={t("files.searchColleagues")}
				onSearch={setSearch}
			/>
			<PagedList
				list={{ ...colleagues, items }}
				keyOf={colleague => colleague.id}
				renderItem={colleague => (
					<ItemRow
						icon="person-circle-outline"
						title={colleague.displayName}
						subtitle={colleague.email}
						onPress={() => close(colleague)}
					/>
				)}
				empty={
					search ? noResults() : { icon: "people-outline", title: t("files.noColleagues"), message: t("files.noColleaguesHint") }
				}
			/>
		</Sheet>
	)
}
