import type { PreviewSize, TextPreview } from "@bcs/shared/api/previews"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { chunk } from "es-toolkit/array/chunk"
import { api } from "@/lib/api/client"
import { useApiQuery } from "@/lib/api/queries"

export type PreviewImage = { uri: string; pageCount: number }

/** A version never changes, and its pictures stay in memory only. */
const PREVIEW_CACHING = { staleTime: "static", gcTime: 2 * 60_000, meta: { inMemoryOnly: true } } as const

const CHUNK_LENGTH = 8192

// Through axios, not the image component: that would hide a refusal, and keep an unencrypted copy on disk.
export async function fetchPreview(versionId: string, page: number, size: PreviewSize, signal?: AbortSignal): Promise<PreviewImage> {
	const { data, headers } = await api.previewPage({ params: { id: versionId }, query: { page, size } }, { signal })
	const binary = chunk(Array.from(new Uint8Array(data)), CHUNK_LENGTH).map(codes => String.fromCharCode(...codes))

	return { uri: `data:${headers["content-type"]};base64,${btoa(binary.join(""))}`, pageCount: Number(headers["x-page-count"] ?? 1) }
}

export function usePreviewImage(versionId: string, page = 1, size: PreviewSize = "page"): UseQueryResult<PreviewImage> {
	return useQuery({
		...PREVIEW_CACHING,
		queryKey: ["preview", versionId, page, size],
		queryFn: ({ signal }) => fetchPreview(versionId, page, size, signal)
	})
}

export function usePreviewText(versionId: string): UseQueryResult<TextPreview> {
	return useApiQuery("previewText", { params: { id: versionId } }, PREVIEW_CACHING)
}
