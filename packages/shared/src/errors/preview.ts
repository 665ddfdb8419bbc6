export const previewErrors = {} as const

export const previewProblems = {} as const
