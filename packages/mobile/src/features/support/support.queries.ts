import type { SupportBody, SupportRequest } from "@bcs/shared/api/support"
import { api } from "@/lib/api/client"

export function askForSupport(body: SupportBody): Promise<SupportRequest> {
	return api.askForSupport({ body })
}
