import type { restorationErrors, restorationProblems } from "@bcs/shared/errors/restoration"
import type { trash as english } from "@/locales/en/trash"
import type { Sentences, Translation } from "@/locales/types"

export const trash: Translation<typeof english> = { title: "ゴミ箱" }

export const restorationErrorTexts: Sentences<typeof restorationErrors> = {
	being_purged: "保管期間を過ぎたため、完全に削除しています。含まれる証憑は数分後に復元できます。",
	rewind_too_large: "変更された項目が50,000件を超えています。サブフォルダまたはメンバーごとに巻き戻してください。"
}

export const restorationProblemTexts: Sentences<typeof restorationProblems> = { too_many_items: "一度に復元できるのは1,000件までです。" }
