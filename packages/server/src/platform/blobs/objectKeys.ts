import { v7 } from "uuid"

/** A version 7 UUID, so the key itself tells when its upload began. */
export function newObjectKey(): string {
	return v7()
}

/** Where an object lies in the store. Its key's last two digits are random, and spread the objects over 256 folders. */
export function storeKeyOf(orgId: string, objectKey: string): string {
	return `${orgId}/${objectKey.slice(-2)}/${objectKey}`
}
