// A browser has no keychain. Its storage is private to the server's origin, which serves no user content as a page.

export function readSecret(name: string): string | null {
	return localStorage.getItem(name)
}

export function writeSecret(name: string, value: string): void {
	localStorage.setItem(name, value)
}

export function removeSecret(name: string): void {
	localStorage.removeItem(name)
}
