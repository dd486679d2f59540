/** Lists the distinct tags of `leads`, most used first. Spellings that differ in case are one. */
export function listTagsByUsage(leads) {
  const usageByKey = new Map();

  for (const tag of leads.flatMap((lead) => lead.tags)) {
    const key = tag.toLowerCase();
    const usage = usageByKey.get(key) ?? { tag, leadCount: 0 };
    usage.leadCount += 1;
    usageByKey.set(key, usage);
  }
  return [...usageByKey.values()]
    .sort((first, second) => second.leadCount - first.leadCount)
    .map((usage) => usage.tag);
}
