import { randomUUID } from "expo-crypto"
import { type Arguments, type Reply, type RoutesWith, urlOf } from "@/lib/api/client"
import type { Form } from "@/lib/transport/transportTypes"
import { sendOnce } from "./retry"

/** Sends a form that its screen waits for. It is not queued, and does not outlive the app. */
export function sendForm<Name extends RoutesWith<{ multipart: true }>>(
	form: Form,
	name: Name,
	...request: Arguments<Name>
): Promise<Reply<Name>> {
	return sendOnce({ ...form, path: urlOf(name, ...request), idempotencyKey: randomUUID() }, {})
}
