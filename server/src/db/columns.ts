import type { ColumnDefinitionBuilder } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

/** For the `userId` of every table that holds a user's data, so that deleting the user deletes it all. */
export const ownedByUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');
