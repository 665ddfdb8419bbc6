import type { RouteHandlers, RouteTable } from "@bcs/shared/api/route"
import type {
	FastifyBaseLogger,
	FastifyInstance,
	FastifyReply,
	FastifyRequest,
	RawReplyDefaultExpression,
	RawRequestDefaultExpression,
	RawServerDefault
} from "fastify"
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
}

export type Api = FastifyInstance<
	RawServerDefault,
	RawRequestDefaultExpression,
	RawReplyDefaultExpression,
	FastifyBaseLogger,
	ZodTypeProvider
>

type Exchange = { request: FastifyRequest; reply: FastifyReply }

/** A handler returns its JSON reply. One whose route `sends` bytes sends them itself. */
export type Handlers<Table extends RouteTable> = RouteHandlers<
	Table,
	{ outside: Exchange & { services: Services }; behind: Exchange & { context: RequestContext }; bytes: unknown }
>
