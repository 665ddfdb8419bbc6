/* global SHELL */

// Keeps the app's own files, and nothing of the API's. writeServiceWorker.ts puts SHELL = { version, paths } before this.

const PAGE = "/app/index.html"
const PAGE_WAIT_MS = 3000

self.addEventListener("install", event => {
	event.waitUntil(
		caches
			.open(SHELL.version)
			.then(cache => cache.addAll(SHELL.paths))
			.then(() => self.skipWaiting())
	)
})

async function dropOlder() {
	// The one before stays, for pages that are still open on it.
	const older = (await caches.keys()).filter(name => name !== SHELL.version).slice(0, -1)

	await Promise.all(older.map(name => caches.delete(name)))
	await self.clients.claim()
}

self.addEventListener("activate", event => event.waitUntil(dropOlder()))

/** The server's page, so that a new release shows at once, unless the signal is too weak for it. */
async function openPage(request) {
	const kept = await caches.match(PAGE, { cacheName: SHELL.version })

	if (!kept) {
		return fetch(request)
	}

	const fresh = fetch(request).then(
		reply => (reply.status < 500 ? reply : kept),
		() => kept
	)

	return Promise.race([fresh, new Promise(resolve => setTimeout(resolve, PAGE_WAIT_MS, kept))])
}

self.addEventListener("fetch", event => {
	const { request } = event

	if (request.mode === "navigate") {
		event.respondWith(openPage(request))
	} else if (/^\/app\/(_expo|assets)\//.test(new URL(request.url).pathname)) {
		event.respondWith(caches.match(request, { ignoreVary: true }).then(kept => kept ?? fetch(request)))
	}
})
