import type { ReactNode } from "react"
import { View } from "react-native"
import { RequestCard } from "@/features/networks/components/requestCard"
import { useWaitingRequests } from "@/features/networks/networks.queries"
import { t } from "@/lib/i18n/i18n"
import { PagedList } from "@/ui/lists/pagedList"

export function RequestsScreen(): ReactNode {
	const requests = useWaitingRequests()

	return (
		<View className="w-full max-w-2xl flex-1 self-center">
			<PagedList
				list={requests}
				keyOf={request => request.id}
				renderItem={request => <RequestCard request={request} />}
				empty={{ icon: "hand-right-outline", title: t("networks.requests.none"), message: t("networks.requests.noneHint") }}
			/>
		</View>
	)
}
