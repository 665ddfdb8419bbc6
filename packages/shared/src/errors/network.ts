export const networkErrors = {} as const

export const networkProblems = {} as const
