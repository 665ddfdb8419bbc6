import { randomUUID } from "expo-crypto"
import type { Form } from "@/lib/transport/transportTypes"
import { sendOnce } from "./retry"

/** Sends a form that its screen waits for. It is not queued, and does not outlive the app. */
export function sendForm<Reply>(path: string, form: Form): Promise<Reply> {
	return sendOnce({ ...form, path, idempotencyKey: randomUUID() }, {})
}
