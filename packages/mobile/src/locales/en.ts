import { audit } from "@bcs/shared/audit/en"
import { errors, problems } from "@bcs/shared/errors"
import { mapValues } from "es-toolkit/object/mapValues"
import { accounts } from "@/locales/en/accounts"
import { admin } from "@/locales/en/admin"
import { alerts } from "@/locales/en/alerts"
import { cards } from "@/locales/en/cards"
import { common } from "@/locales/en/common"
import { files } from "@/locales/en/files"
import { monthEnd } from "@/locales/en/monthEnd"
import { moveIn } from "@/locales/en/moveIn"
import { networks } from "@/locales/en/networks"
import { settings } from "@/locales/en/settings"
import { transfers } from "@/locales/en/transfers"
import { trash } from "@/locales/en/trash"
import { vouchers } from "@/locales/en/vouchers"

export const en = {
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
	errors: mapValues(errors, ([, sentence]): string => sentence),
	problems
}
