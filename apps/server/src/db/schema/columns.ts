import { bigint, customType, timestamp } from 'drizzle-orm/pg-core'

/** Times have no database default: the server's clock sets them, so that tests can move it. */
export const time = () => timestamp({ withTimezone: true, precision: 3 })

export const units = () => bigint({ mode: 'number' })

/** Insertion order, for paging. */
export const sequence = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity()

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
})
