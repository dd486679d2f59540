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
