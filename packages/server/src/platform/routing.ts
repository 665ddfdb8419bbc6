import type { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from "fastify"
import type { ZodTypeProvider } from "fastify-type-provider-zod"
import type { RequestContext } from "./context"
import type { Services } from "./services"

declare module "fastify" {
	// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges with Fastify's
	interface FastifyRequest {
		/** Set by the gate, so only in the `member` and `admin` scopes. */
		context: RequestContext
		/** The caller's address, or null when it cannot be read. */
		address: string | null
	}

	// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- as above
	interface FastifyContextConfig {
		/** A transfer, which gives way to other calls. */
		sendsContent?: boolean
	}
}

export type Api = FastifyInstance<
	RawServerDefault,
	RawRequestDefaultExpression,
	RawReplyDefaultExpression,
	FastifyBaseLogger,
	ZodTypeProvider
>

/** A route is guarded by the scope that it is registered in. */
export type Routes = {
	/** No gate. The route test lists each of these by name. */
	open?: (app: Api, services: Services) => void
	member?: (app: Api) => void
	admin?: (app: Api) => void
}
