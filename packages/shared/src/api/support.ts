import { z } from "zod"
import { lineOfText, linesOfText } from "../rules/text"
import { id, instant } from "./common"
import type { RouteTable } from "./route"

export const supportBody = z.object({ subject: lineOfText(200).min(1, "required"), message: linesOfText(5000).min(1, "required") })
export const supportRequest = supportBody.extend({ id, createdAt: instant })

export const supportRoutes = {
	askForSupport: { method: "POST", path: "/support", scope: "member", body: supportBody, reply: supportRequest, creates: true }
} as const satisfies RouteTable

export type SupportBody = z.infer<typeof supportBody>
export type SupportRequest = z.infer<typeof supportRequest>
