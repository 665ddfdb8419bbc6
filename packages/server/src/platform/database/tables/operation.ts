export type OperationTables = object
