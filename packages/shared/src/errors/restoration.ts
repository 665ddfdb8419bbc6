export const restorationErrors = {} as const

export const restorationProblems = {} as const
