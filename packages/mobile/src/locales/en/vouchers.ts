export const vouchers = { title: "Vouchers" }
