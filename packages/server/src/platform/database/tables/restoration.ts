export type RestorationTables = object
