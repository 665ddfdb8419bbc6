import accounts from "./migrations/0001_accounts"
import files from "./migrations/0002_files"
import networks from "./migrations/0003_networks"
import vouchers from "./migrations/0004_vouchers"
import cards from "./migrations/0005_cards"
import operation from "./migrations/0006_operation"
import previews from "./migrations/0007_previews"
import restoration from "./migrations/0008_restoration"
import timeline from "./migrations/0009_timeline"
import scale from "./migrations/0010_scale"
import transfers from "./migrations/0011_transfers"
import safeDefaults from "./migrations/0012_safe_defaults"
import modifiedAt from "./migrations/0013_modified_at"
import alerts from "./migrations/0014_alerts"
import quotas from "./migrations/0015_quotas"
import rewindItems from "./migrations/0016_rewind_items"
import administration from "./migrations/0017_administration"
import companyNetworks from "./migrations/0018_company_networks"
import seenShares from "./migrations/0019_seen_shares"
import redrawPreviews from "./migrations/0020_redraw_previews"
import monthEnd from "./migrations/0021_month_end"
import finding from "./migrations/0022_finding"
import cardDrafts from "./migrations/0023_card_drafts"
import voucherReadings from "./migrations/0024_voucher_readings"
import invoiceIssuers from "./migrations/0025_invoice_issuers"

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
	"0001_accounts": accounts,
	"0002_files": files,
	"0003_networks": networks,
	"0004_vouchers": vouchers,
	"0005_cards": cards,
	"0006_operation": operation,
	"0007_previews": previews,
	"0008_restoration": restoration,
	"0009_timeline": timeline,
	"0010_scale": scale,
	"0011_transfers": transfers,
	"0012_safe_defaults": safeDefaults,
	"0013_modified_at": modifiedAt,
	"0014_alerts": alerts,
	"0015_quotas": quotas,
	"0016_rewind_items": rewindItems,
	"0017_administration": administration,
	"0018_company_networks": companyNetworks,
	"0019_seen_shares": seenShares,
	"0020_redraw_previews": redrawPreviews,
	"0021_month_end": monthEnd,
	"0022_finding": finding,
	"0023_card_drafts": cardDrafts,
	"0024_voucher_readings": voucherReadings,
	"0025_invoice_issuers": invoiceIssuers
}
