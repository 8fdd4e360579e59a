/** A query must have these very words to use the index. */
export const ORIGIN = `(summary ->> '$.origin')`;

export const originIndex = `CREATE INDEX activities_by_origin ON activities (account_id, ${ORIGIN}) WHERE ${ORIGIN} IS NOT NULL`;
