import type { z } from "zod"

/**
 * Who may call a route. `member` and `admin` lie behind the gate. `open` takes no token, and `token` takes one that the gate may refuse,
 * so its handler makes its own checks.
 */
export type Scope = "open" | "token" | "member" | "admin"

export type Route = {
	method: "GET" | "HEAD" | "OPTIONS" | "POST" | "PUT" | "PATCH" | "DELETE"
	/** With `:name` for each of `params`. */
	path: string
	scope: Scope
	params?: z.ZodType
	query?: z.ZodType
	body?: z.ZodType
	/** The body is `multipart/form-data`, which the handler reads as it arrives. */
	multipart?: true
	/** It speaks the tus protocol: the handler reads headers and the raw body, and returns the reply's headers. */
	tus?: true
	/** A JSON reply. A route with neither this nor `sends` answers 204. */
	reply?: z.ZodType
	/** The reply's status is 201. */
	creates?: true
	/** The media type of a reply that has no schema, such as a download. */
	sends?: string
}

export type RouteTable = Record<string, Route>

type Part = "params" | "query" | "body"

/** A request's parts as a handler gets them: checked, tidied and with their defaults. */
export type ParsedRequest<Given extends Route> = { [Name in Part & keyof Given]: z.output<Given[Name]> }

export type ReplyOf<Given extends Route, Bytes> = Given extends { reply: z.ZodType }
	? z.output<Given["reply"]>
	: Given extends { sends: string }
		? Bytes
		: Given extends { tus: true }
			? Record<string, string>
			: unknown

/** What differs between the server and the fake: what a handler is given outside and behind the gate, and how it answers with bytes. */
export type Host = { outside: object; behind: object; bytes: unknown }

export type Handler<Given extends Route, On extends Host> = (
	call: ParsedRequest<Given> & On[Given["scope"] extends "member" | "admin" ? "behind" : "outside"]
) => ReplyOf<Given, On["bytes"]> | PromiseLike<ReplyOf<Given, On["bytes"]>>

/** A handler for every route of a table. */
export type RouteHandlers<Table extends RouteTable, On extends Host> = { [Name in keyof Table]: Handler<Table[Name], On> }

export function successStatusOf({ method, reply, sends, creates }: Route): number {
	if (creates) {
		return 201
	}

	return reply || sends || method === "HEAD" ? 200 : 204
}
