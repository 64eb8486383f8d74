import type { TestCompany } from './company';

async function listOpenContents({ pool }: TestCompany, condition: string, recordId: string) {
  const { rows } = await pool.query(
    `select content from incidents where closed_at is null and ${condition}`,
    [recordId],
  );
  return rows.map((row) => row.content);
}

/** Returns the content of the open incidents whose key starts with `recordId`. */
export function listOpenIncidentsByKey(company: TestCompany, recordId: string) {
  return listOpenContents(company, `key like $1 || '%'`, recordId);
}

/** Returns the content of the open incidents that hold a rejected command about `recordId`. */
export function listOpenIncidentsBySubject(company: TestCompany, recordId: string) {
  return listOpenContents(company, `content #>> '{subject,id}' = $1`, recordId);
}
