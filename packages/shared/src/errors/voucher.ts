export const voucherErrors = {} as const

export const voucherProblems = {} as const
