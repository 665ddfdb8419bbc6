import type { PreviewSize } from "@bcs/shared/api/previews"

export type PreviewTables = {
	previews: {
		versionId: string
		page: number
		variant: PreviewSize
		orgId: string
		objectKey: string
		size: number
		mime: string
		pageCount: number
	}
}
