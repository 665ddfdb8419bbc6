import type { Me } from "@bcs/shared/api/accounts"
import type { FunctionComponent } from "react"
import { type AlertsParams, alertsRoutes } from "@/features/alerts/alerts.routes"
import { type AuditParams, auditRoutes } from "@/features/audit/audit.routes"
import { type CardsParams, cardsRoutes } from "@/features/cards/cards.routes"
import { CardsScreen } from "@/features/cards/screens/cards"
import { type DevicesParams, devicesRoutes } from "@/features/devices/devices.routes"
import { type FilesParams, filesRoutes } from "@/features/files/files.routes"
import { FolderScreen } from "@/features/files/screens/folder"
import { type MemberPageParams, memberPageRoutes } from "@/features/memberPage/memberPage.routes"
import { type MembersParams, membersRoutes } from "@/features/members/members.routes"
import { type NetworksParams, networksRoutes } from "@/features/networks/networks.routes"
import { type RightsParams, rightsRoutes } from "@/features/rights/rights.routes"
import { MoreScreen } from "@/features/settings/screens/more"
import { type SettingsParams, settingsRoutes } from "@/features/settings/settings.routes"
import { type TransfersParams, transfersRoutes } from "@/features/transfers/transfers.routes"
import { type TrashParams, trashRoutes } from "@/features/trash/trash.routes"
import { type ViewerParams, viewerRoutes } from "@/features/viewer/viewer.routes"
import { VouchersScreen } from "@/features/vouchers/screens/vouchers"
import { type VouchersParams, vouchersRoutes } from "@/features/vouchers/vouchers.routes"
import type { TextKey } from "@/lib/i18n/i18n"
import type { IconName } from "@/ui/display/icon"

type AllParams = AlertsParams &
	AuditParams &
	CardsParams &
	DevicesParams &
	FilesParams &
	MemberPageParams &
	MembersParams &
	NetworksParams &
	RightsParams &
	SettingsParams &
	TransfersParams &
	TrashParams &
	ViewerParams &
	VouchersParams

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type
		interface RootParamList extends AllParams {}
	}
}

export type Route = { screen: FunctionComponent<never>; path: string; title: TextKey }
export type Tab = { icon: IconName; activeIcon: IconName; home: Route; inner?: Record<string, Route> }

/** These open above the tabs. */
export const routes: Record<string, Route> = {
	...alertsRoutes,
	...auditRoutes,
	...cardsRoutes,
	...devicesRoutes,
	...filesRoutes,
	...memberPageRoutes,
	...membersRoutes,
	...networksRoutes,
	...rightsRoutes,
	...settingsRoutes,
	...transfersRoutes,
	...trashRoutes,
	...viewerRoutes,
	...vouchersRoutes
}

export const tabs: Record<string, Tab> = {
	Files: {
		icon: "folder-outline",
		activeIcon: "folder",
		home: { screen: FolderScreen, path: "", title: "files.title" },
		inner: { Folder: { screen: FolderScreen, path: "folder/:folderId", title: "files.title" } }
	},
	Vouchers: {
		icon: "receipt-outline",
		activeIcon: "receipt",
		home: { screen: VouchersScreen, path: "vouchers", title: "vouchers.title" }
	},
	Cards: { icon: "id-card-outline", activeIcon: "id-card", home: { screen: CardsScreen, path: "cards", title: "cards.title" } },
	More: { icon: "menu-outline", activeIcon: "menu", home: { screen: MoreScreen, path: "more", title: "settings.more" } }
}

/** How many things wait for the member behind a tab. */
export function badgeOf(tab: string, { pendingDevices, openAlerts, networkRequests, newShares }: Me): number {
	return tab === "More" ? pendingDevices + openAlerts + networkRequests + newShares : 0
}
