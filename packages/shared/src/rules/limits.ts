export const MAX_FILE_BYTES = 2 ** 31
export const MAX_NAME_LENGTH = 255
export const MAX_FOLDER_DEPTH = 64
export const MAX_BATCH_ENTRIES = 1000
export const MAX_PAGE_SIZE = 1000
export const MIN_PASSWORD_LENGTH = 12
export const MAX_MOVES_CHECKED = 20
