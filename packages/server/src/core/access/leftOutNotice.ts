import type { ZipEntry } from "@/platform/zip"

export const LEFT_OUT_TEXT = [
	"社内限定フォルダの内容は含まれていません。必要な場合は、社内ネットワークから出力してください。",
	"Folders for company networks only are left out. To include them, do this again from a company network.",
	""
].join("\r\n")

/** The last entry of a ZIP that was made away from company networks, and so lacks the marked folders. */
export function leftOutNotice(savedAt: Date): ZipEntry {
	return { name: "NOTICE-company-networks-only.txt", savedAt, body: Buffer.from(`\ufeff${LEFT_OUT_TEXT}`) }
}
