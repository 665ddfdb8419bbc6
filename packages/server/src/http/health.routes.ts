import type { Routes } from "@/platform/routing"

export const healthRoutes: Routes = {
	open(app) {
		app.get("/health", { exposeHeadRoute: true, schema: { security: [] } }, () => ({ status: "ok" }))
	}
}
