import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
