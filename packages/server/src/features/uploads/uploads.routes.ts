import type { uploadRoutes } from "@bcs/shared/api/uploads"
import type { Handlers } from "@/platform/routing"
import { uploadToFolder, uploadVersion } from "./uploadFile"

export const uploadHandlers: Handlers<typeof uploadRoutes> = {
	uploadFile: ({ request, params, query }) => uploadToFolder(request, params.id, query),
	uploadVersion: ({ request, params }) => uploadVersion(request, params.id)
}
