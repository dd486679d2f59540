export function hasTag(tags, tag) {
  return tags.some((otherTag) => otherTag.toLowerCase() === tag.toLowerCase());
}

/** Appends the trimmed `newTags`, without blank ones and repeats that differ only in case. */
export function addTags(tags, newTags) {
  const allTags = [...tags];
  for (const tag of newTags.map((text) => text.trim())) {
    if (tag !== '' && !hasTag(allTags, tag)) {
      allTags.push(tag);
    }
  }
  return allTags;
}

/** Lists the distinct tags of `records`, most used first. Spellings that differ in case are one. */
export function listTagsByUsage(records) {
  const usageByKey = new Map();

  for (const tag of records.flatMap((record) => record.tags ?? [])) {
    const key = tag.toLowerCase();
    const usage = usageByKey.get(key) ?? { tag, recordCount: 0 };
    usage.recordCount += 1;
    usageByKey.set(key, usage);
  }
  return [...usageByKey.values()]
    .sort((first, second) => second.recordCount - first.recordCount)
    .map((usage) => usage.tag);
}
