import { previewKindOf, type PreviewSize, type TextPreview } from "@bcs/shared/api/previews"
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query"
import { chunk } from "es-toolkit/array/chunk"
import { api } from "@/lib/api/client"
import { queryClient } from "@/lib/api/queryClient"
import { fetchOrKept } from "@/lib/storage/keptPreviews"

export type PreviewImage = { uri: string; pageCount: number }

/** A version never changes, and its pictures stay in memory only, unless it is downloaded. */
const PREVIEW_CACHING = { staleTime: "static", gcTime: 2 * 60_000, meta: { inMemoryOnly: true } } as const

const CHUNK_LENGTH = 8192

// Through axios, not the image component: that would hide a refusal, and keep an unencrypted copy on disk.
export async function fetchPreview(versionId: string, page: number, size: PreviewSize, signal?: AbortSignal): Promise<PreviewImage> {
	const { data, headers } = await api.previewPage({ params: { id: versionId }, query: { page, size } }, { signal })
	const binary = chunk(Array.from(new Uint8Array(data)), CHUNK_LENGTH).map(codes => String.fromCharCode(...codes))

	return { uri: `data:${headers["content-type"]};base64,${btoa(binary.join(""))}`, pageCount: Number(headers["x-page-count"] ?? 1) }
}

function imageQuery(versionId: string, page = 1, size: PreviewSize = "page") {
	return queryOptions({
		...PREVIEW_CACHING,
		queryKey: ["preview", versionId, page, size],
		queryFn: ({ signal }) => fetchOrKept(versionId, `${size}${page}`, () => fetchPreview(versionId, page, size, signal))
	})
}

function textQuery(versionId: string) {
	return queryOptions({
		...PREVIEW_CACHING,
		queryKey: ["previewText", versionId],
		queryFn: ({ signal }) => fetchOrKept(versionId, "text", () => api.previewText({ params: { id: versionId } }, { signal }))
	})
}

export function usePreviewImage(versionId: string, page?: number, size?: PreviewSize): UseQueryResult<PreviewImage> {
	return useQuery(imageQuery(versionId, page, size))
}

export function usePreviewText(versionId: string): UseQueryResult<TextPreview> {
	return useQuery(textQuery(versionId))
}

/** Whether a `VersionPreview` on screen shows the file by now, or why it cannot. */
export function useIsPreviewSettled(versionId: string, mime: string): boolean {
	const image = useQuery({ ...imageQuery(versionId), enabled: false })
	const text = useQuery({ ...textQuery(versionId), enabled: false })
	const kind = previewKindOf(mime)

	return kind === null || !{ image, text }[kind].isPending
}

/** The audit log shows the file as viewed. */
export function prefetchPicture(versionId: string, mime: string): void {
	if (previewKindOf(mime) === "image") {
		void queryClient.prefetchQuery(imageQuery(versionId))
	}
}

/** What the hooks above read of a version, one part after another, each under the name that they look for offline. */
export async function* previewParts(versionId: string, mime: string, maxPages: number): AsyncGenerator<[part: string, preview: unknown]> {
	const kind = previewKindOf(mime)

	if (kind === "text") {
		yield ["text", await api.previewText({ params: { id: versionId } })]
	}

	for (let page = 1, last = 1; kind === "image" && page <= last; page++) {
		const image = await fetchPreview(versionId, page, "page")

		last = Math.min(image.pageCount, maxPages)

		yield [`page${page}`, image]
	}
}
