const withTwins = (activity: string): string =>
  `json_insert(${activity}, '$.sportGuessed', json('false'), '$.twins', NULL, '$.sameAs', NULL)`;

/** A query must have these very words to use the index. */
export const IS_IN_QUESTION = `(summary ->> '$.twins.question' IS NOT NULL OR summary ->> '$.sportGuessed')`;

/** Activities hold what the duplicate rule found, and what there is to ask. */
export const twinTables = `
  UPDATE activities SET summary = ${withTwins('summary')};
  UPDATE originals SET json = ${withTwins('json')} WHERE kind = 'activity' AND json IS NOT NULL;
  UPDATE records SET json = ${withTwins('json')} WHERE kind = 'deletion';
  CREATE INDEX activities_in_question ON activities (account_id, started_at) WHERE ${IS_IN_QUESTION}
`;
