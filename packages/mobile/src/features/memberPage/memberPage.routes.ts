import type { Routes } from "@/lib/navigation"
import { MemberScreen } from "./screens/member"

export type MemberPageParams = {
	Member: { userId: string }
}

/** A feature of its own, as it draws on features that themselves use `members`. */
export const memberPageRoutes: Routes<MemberPageParams> = {
	Member: { screen: MemberScreen, path: "admin/member/:userId", title: "admin.members.title" }
}
