import { audit } from "@bcs/shared/audit/ja"
import type { en } from "@/locales/en"
import { accounts } from "@/locales/ja/accounts"
import { admin } from "@/locales/ja/admin"
import { alerts } from "@/locales/ja/alerts"
import { cards } from "@/locales/ja/cards"
import { common } from "@/locales/ja/common"
import { coreErrorTexts, coreProblemTexts } from "@/locales/ja/coreErrors"
import { files } from "@/locales/ja/files"
import { monthEnd } from "@/locales/ja/monthEnd"
import { moveIn } from "@/locales/ja/moveIn"
import { networkErrorTexts, networkProblemTexts, networks } from "@/locales/ja/networks"
import { previewErrorTexts, previewProblemTexts } from "@/locales/ja/previews"
import { settings } from "@/locales/ja/settings"
import { transfers } from "@/locales/ja/transfers"
import { restorationErrorTexts, restorationProblemTexts, trash } from "@/locales/ja/trash"
import { voucherErrorTexts, voucherProblemTexts, vouchers } from "@/locales/ja/vouchers"
import type { Translation } from "@/locales/types"

export const ja: Translation<typeof en> = {
	accounts,
	admin,
	alerts,
	audit,
	cards,
	common,
	files,
	monthEnd,
	moveIn,
	networks,
	settings,
	transfers,
	trash,
	vouchers,
	errors: { ...coreErrorTexts, ...networkErrorTexts, ...previewErrorTexts, ...restorationErrorTexts, ...voucherErrorTexts },
	problems: { ...coreProblemTexts, ...networkProblemTexts, ...previewProblemTexts, ...restorationProblemTexts, ...voucherProblemTexts }
}
