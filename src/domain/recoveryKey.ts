export const RECOVERY_KEY_DIGIT_COUNT = 30;
export const RECOVERY_KEY_GROUP_SIZE = 5;

const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Keeps only the digits of typed or pasted `text`, as ASCII. */
export function extractDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  const asciiText = text.replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
  return asciiText.replace(/\D/g, '');
}

export function splitIntoGroups(digits: string): string[] {
  return digits.match(new RegExp(`.{1,${RECOVERY_KEY_GROUP_SIZE}}`, 'g')) ?? [];
}

export function isRecoveryKey(digits: string): boolean {
  return digits.length === RECOVERY_KEY_DIGIT_COUNT && extractDigits(digits) === digits;
}

/** The decimal digits of random hexadecimal text are uniform, so the letters are discarded. */
export async function generateRecoveryKey(
  generateRandomHex: (byteCount: number) => Promise<string>,
): Promise<string> {
  let digits = '';
  while (digits.length < RECOVERY_KEY_DIGIT_COUNT) {
    digits += extractDigits(await generateRandomHex(RECOVERY_KEY_DIGIT_COUNT));
  }
  return digits.slice(0, RECOVERY_KEY_DIGIT_COUNT);
}
