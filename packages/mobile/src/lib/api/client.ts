import type { ReplyOf, Route } from "@bcs/shared/api/route"
import { type RouteName, routes, type Routes } from "@bcs/shared/api/routes"
import type { AxiosRequestConfig, AxiosResponse } from "axios"
import { mapValues } from "es-toolkit/object/mapValues"
import type { z } from "zod"
import { http } from "@/lib/api/http"
import { sendChange } from "@/lib/api/sendChange"

/** The schema reads a query from text. The app gives the values, and axios writes them as text. */
type QueryOf<Schema> = { [Key in keyof z.input<Schema>]: z.output<Schema>[Key & keyof z.output<Schema>] }

type ParamsPart<Given> = Given extends { params: infer Schema } ? { params: z.output<Schema> } : object
type QueryPart<Given> = Given extends { query: infer Schema }
	? object extends QueryOf<Schema>
		? { query?: QueryOf<Schema> }
		: { query: QueryOf<Schema> }
	: object
type BodyPart<Given> = Given extends { body: infer Schema }
	? undefined extends z.input<Schema>
		? { body?: z.input<Schema> }
		: { body: z.input<Schema> }
	: object

export type RequestOf<Name extends RouteName> = Name extends unknown
	? ParamsPart<Routes[Name]> & QueryPart<Routes[Name]> & BodyPart<Routes[Name]>
	: never

export type AnyRequest = { params?: Record<string, string>; query?: object; body?: unknown }
export type Reply<Name extends RouteName> = ReplyOf<Routes[Name], AxiosResponse<ArrayBuffer>>
export type RoutesWith<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName]

/** The request may be left out where the route needs none. */
export type Arguments<Name extends RouteName, Options = never> =
	object extends RequestOf<Name> ? [request?: RequestOf<Name>, options?: Options] : [request: RequestOf<Name>, options?: Options]

export type CallOptions = Pick<AxiosRequestConfig, "signal" | "timeout" | "baseURL" | "headers">

/** Uploads are left out, as they go through the transport. */
type Client = {
	[Name in Exclude<RouteName, RoutesWith<{ multipart: true } | { tus: true }>>]: (
		...call: Arguments<Name, CallOptions>
	) => Promise<Reply<Name>>
}

/** A route's path with its parameters filled in. */
export function pathOf(name: RouteName, { params = {} }: AnyRequest = {}): string {
	return routes[name].path.replace(/:(\w+)/g, (_match, key: string) => encodeURIComponent(params[key] ?? ""))
}

/** The path and query of an upload, download or export, to which the transport adds the server's address. */
export function urlOf<Name extends RouteName>(name: Name, ...[request]: Arguments<Name>): string {
	const parts: AnyRequest = request ?? {}

	return http.getUri({ baseURL: "", url: pathOf(name, parts), params: parts.query })
}

/** For code that is generic over routes. Everything else uses `api`, which checks the request's type. */
export async function callRoute<Name extends RouteName>(name: Name, request: AnyRequest = {}, options?: CallOptions): Promise<Reply<Name>> {
	const { method, scope, sends }: Route = routes[name]
	const send = (): Promise<AxiosResponse> =>
		http.request({
			...options,
			method,
			url: pathOf(name, request),
			params: request.query,
			data: request.body,
			headers: scope === "open" ? { Authorization: false } : options?.headers,
			responseType: sends ? "arraybuffer" : undefined
		})
	// Only a query or a transfer passes a signal, and it makes its own further tries.
	const response = await (method === "GET" || scope === "open" || options?.signal ? send() : sendChange(method, send))

	return sends ? (response as Reply<Name>) : response.data
}

/** A function for each route of the table: `api.restoreItems({ body })`. */
export const api = mapValues(
	routes,
	(_route, name) => (request?: AnyRequest, options?: CallOptions) => callRoute(name, request, options)
) as Client
