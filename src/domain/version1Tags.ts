// Frozen: migration 2 and the upgrade of export version 1 must always give the same result.

/** The key, emoji, Arabic name and English name of each tag that 1.0.0 created at onboarding. */
const STARTER_TAGS = [
  ['work', '💼', 'العمل', 'Work'],
  ['family', '🏡', 'العائلة', 'Family'],
  ['friends', '☕', 'الأصدقاء', 'Friends'],
  ['study', '📚', 'الدراسة', 'Study'],
  ['exercise', '🏃', 'الرياضة', 'Exercise'],
  ['sleep', '😴', 'النوم', 'Sleep'],
  ['food', '🍲', 'الطعام', 'Food'],
  ['reading', '📖', 'القراءة', 'Reading'],
  ['travel', '✈️', 'السفر', 'Travel'],
  ['health', '🌿', 'الصحة', 'Health'],
] as const;

const IGNORED_CHARACTERS =
  /[\p{Default_Ignorable_Code_Point}\u0610-\u061a\u0640\u064b-\u0652\u0656-\u065f\u0670\u06d6-\u06ed]/gu;

interface Version1Tag {
  name: string;
  emoji: string | null;
}

/** The value of `tags.normalized_name` in schema version 2. */
function normalizeName(name: string): string {
  // No valid name is this long, and normalizing a long run of diacritics takes quadratic time.
  const letters = name
    .slice(0, 1_000)
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC');
  return letters.replace(/\s+/g, ' ').trim().toLowerCase();
}

function findStarterKey({ name, emoji }: Version1Tag): string | null {
  const starterTag = STARTER_TAGS.find(
    ([, starterEmoji, ...names]) => starterEmoji === emoji && names.some((other) => other === name),
  );
  return starterTag?.[0] ?? null;
}

/**
 * Gives its key to the first unedited copy of each starter tag, and a number to a tag whose name
 * has only invisible characters, which version 1 accepted.
 */
export function upgradeVersion1Tags<Item extends Version1Tag>(tags: Item[]) {
  const assignedKeys = new Set<string | null>();
  return tags.map((tag, index) => {
    const isInvisible = tag.name.trim() !== '' && normalizeName(tag.name) === '';
    const name = isInvisible ? `#${index + 1}` : tag.name;
    const key = findStarterKey(tag);
    const starterKey = assignedKeys.has(key) ? null : key;
    assignedKeys.add(key);
    return { ...tag, name, normalizedName: normalizeName(name), starterKey };
  });
}
