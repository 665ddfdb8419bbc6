import { hash } from "@node-rs/argon2"

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
	return hash(password)
}
