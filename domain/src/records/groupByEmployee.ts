export function groupByEmployee<Item extends { employeeId: string }>(
  records: Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const group = groups.get(record.employeeId);
    if (group) group.push(record);
    else groups.set(record.employeeId, [record]);
  }
  return groups;
}
