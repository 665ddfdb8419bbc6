export type PreviewTables = object
