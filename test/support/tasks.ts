export const TODAY = "2027-01-07";

export function createTask(text, props = {}) {
  return { type: "checklist", props, runs: [{ insert: text }] };
}

export function listSections(client, query = {}) {
  return client.tasks.listSections({ today: TODAY, scope: "mine", isDone: false, ...query });
}

/** The list as `{section: [text]}`. A page's group reads "title (count)". */
export async function readTaskList(client, query?) {
  const formatRow = (row) =>
    row.type === "task" ? row.task.text : `${row.page.title} (${row.count})`;
  const sections = await listSections(client, query);
  return Object.fromEntries(sections.map(({ name, rows }) => [name, rows.map(formatRow)]));
}

export async function findFirstTask(client, query?) {
  const [section] = await listSections(client, query);
  return section.rows[0].task;
}
