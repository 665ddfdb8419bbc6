import type { previewErrors, previewProblems } from "@bcs/shared/errors/preview"
import type { Sentences } from "@/locales/types"

export const previewErrorTexts: Sentences<typeof previewErrors> = {
	preview_too_large: "サイズが大きいためプレビューできません。ダウンロードしてご確認ください。",
	no_preview: "この形式のファイルはプレビューできません。ダウンロードしてご確認ください。",
	unreadable: "ファイルを読み取れませんでした。破損しているか、パスワードで保護されている可能性があります。"
}

export const previewProblemTexts: Sentences<typeof previewProblems> = {
	date_ambiguous: "「2027/1/6」「令和9年1月6日」のように、西暦4桁または和暦の年から入力してください。",
	date_impossible: "存在しない日付です。"
}
