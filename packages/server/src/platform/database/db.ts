import type { Kysely } from "kysely"
import type { AccountTables } from "./tables/accounts"
import type { AlertTables } from "./tables/alerts"
import type { CardTables } from "./tables/cards"
import type { FileTables } from "./tables/files"
import type { IssuerTables } from "./tables/issuers"
import type { NetworkTables } from "./tables/networks"
import type { OperationTables } from "./tables/operation"
import type { PreviewTables } from "./tables/previews"
import type { RestorationTables } from "./tables/restoration"
import type { TransferTables } from "./tables/transfers"
import type { VoucherTables } from "./tables/vouchers"

export type Tables = AccountTables &
	AlertTables &
	FileTables &
	IssuerTables &
	NetworkTables &
	VoucherTables &
	CardTables &
	OperationTables &
	PreviewTables &
	TransferTables &
	RestorationTables

/** The pool, or a transaction on it. Names are camelCase here and snake_case in SQL. */
export type Db = Kysely<Tables>
